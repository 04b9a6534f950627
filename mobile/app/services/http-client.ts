import { ERROR_STATUS_CODES } from '@hongdee/contract/errors';
import type { ErrorResponse } from '@hongdee/contract/schemas/common';
import axios, { type AxiosAdapter, AxiosError, type AxiosInstance, isAxiosError, isCancel } from 'axios';

import { AppError } from './app-error';

const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TIMEOUT_MS = 120_000;

export type HttpClient = AxiosInstance;

export interface HttpOptions {
  apiUrl: string;
  /** Replaces the network in tests. */
  httpAdapter?: AxiosAdapter;
}

/** Resolves to a valid access token other than `rejectedToken`. */
type AccessTokenSource = (rejectedToken?: string) => Promise<string>;

/** Returns undefined for a body that is not the API's, such as the error page of a proxy. */
function parseErrorBody(data: unknown): ErrorResponse | undefined {
  try {
    const body = (
      data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data
    ) as ErrorResponse;
    return typeof body.code === 'string' ? body : undefined;
  } catch {
    return undefined;
  }
}

function throwAppError(error: unknown): never {
  // A request of a screen is cancelled only by the end of its session.
  if (isCancel(error)) throw new AppError('UNAUTHORIZED', 'The request was cancelled.');
  if (!isAxiosError(error)) throw error;

  const body = parseErrorBody(error.response?.data);
  if (body) {
    // A newer server can send a code that this version has no message for.
    const code = body.code in ERROR_STATUS_CODES ? body.code : 'INTERNAL_ERROR';
    throw new AppError(code, body.message, { status: error.response?.status });
  }
  if (error.response) throw new AppError('SERVICE_UNAVAILABLE', error.message);
  throw new AppError(
    error.code === AxiosError.ETIMEDOUT ? 'REQUEST_TIMED_OUT' : 'NETWORK_FAILED',
    error.message,
  );
}

/** Every failure of the returned client is an `AppError`. */
export function createHttpClient({ apiUrl, httpAdapter }: HttpOptions): HttpClient {
  const httpClient = axios.create({
    baseURL: apiUrl,
    // The fetch adapter cannot send a file by its URI or report upload progress.
    adapter: httpAdapter ?? 'xhr',
    timeout: REQUEST_TIMEOUT_MS,
    // A 200 that is not JSON, such as a Wi-Fi login page, must fail.
    responseType: 'json',
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });
  httpClient.interceptors.response.use(undefined, throwAppError);
  return httpClient;
}

/** Sends the access token with each request, and repeats a request once with a new token after a 401. */
export function createAuthorizedHttpClient(
  options: HttpOptions,
  getAccessToken: AccessTokenSource,
): HttpClient {
  const httpClient = createHttpClient(options);
  const sendRequest = axios.getAdapter(httpClient.defaults.adapter);

  httpClient.defaults.adapter = async (config) => {
    const accessToken = await getAccessToken();
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    try {
      return await sendRequest(config);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      config.headers.setAuthorization(`Bearer ${await getAccessToken(accessToken)}`);
      return sendRequest(config);
    }
  };
  return httpClient;
}

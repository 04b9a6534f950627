import { ERROR_STATUS_CODES, type ErrorCode } from '@hongdee/contract/errors';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { buildPage, buildTokens, buildUser } from './builders';

export interface FakeRequest {
  /** For example `GET /bills`. */
  route: string;
  params: any;
  body: any;
  config: InternalAxiosRequestConfig;
}

class FakeApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(code);
    this.code = code;
  }
}

/** Call it in a handler to answer with the API's error body. */
export function throwApiError(code: ErrorCode): never {
  throw new FakeApiError(code);
}

/** Call it in a handler to lose the connection, or to time out with `AxiosError.ETIMEDOUT`. */
export function throwNetworkError(code: string = AxiosError.ERR_NETWORK): never {
  throw new AxiosError('The request got no response.', code);
}

const LIST_PATHS = ['/bills', '/repairs', '/packages', '/announcements', '/lease', '/notifications'];

/** Canned responses for screen tests. It starts as an approved tenant whose lists are all empty. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, (request: FakeRequest) => unknown>();

  constructor(responses: Record<string, unknown> = {}) {
    for (const path of LIST_PATHS) this.setResponse(`GET ${path}`, buildPage([]));
    this.setResponse('GET /me', buildUser());
    this.setResponse('POST /auth/logout', '');
    this.setResponse('PUT /devices', '');
    this.setHandler('POST /auth/refresh', () => buildTokens());
    this.setHandler('POST /media', ({ params }) => ({
      key: `${params.purpose}s/${this.listRequests('POST /media').length}.jpg`,
    }));
    this.setHandler('PATCH /me', async (request) => ({
      ...((await this.handlers.get('GET /me')?.(request)) as object),
      ...request.body,
    }));
    for (const [route, response] of Object.entries(responses)) this.setResponse(route, response);
  }

  setHandler(route: string, handler: (request: FakeRequest) => unknown) {
    this.handlers.set(route, handler);
  }

  setResponse(route: string, response: unknown) {
    this.setHandler(route, () => response);
  }

  setError(route: string, code: ErrorCode) {
    this.setHandler(route, () => throwApiError(code));
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  readonly httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request = {
      route,
      params: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      config,
    };
    const response = { status: 200, statusText: '', headers: {}, config };
    this.requests.push(request);

    try {
      const handler = this.handlers.get(route) ?? (() => throwApiError('NOT_FOUND'));
      return { ...response, data: await handler(request) };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const data = { code: error.code, message: error.message };
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        status: ERROR_STATUS_CODES[error.code],
        data,
      });
    }
  };
}

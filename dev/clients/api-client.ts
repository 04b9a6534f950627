import type { ErrorResponse } from '@hongdee/contract/schemas/common';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

export interface DownloadedFile {
  content: Buffer;
  contentType: string;
}

/** A response with a status of 400 or above. */
export class ApiResponseError extends Error {
  readonly status: number;
  readonly code: ErrorResponse['code'];
  readonly fields: ErrorResponse['fields'];

  constructor(status: number, { code, message, fields }: ErrorResponse) {
    super(`${status} ${code}: ${message}`);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** Calls the API over HTTP, for the seed, the landlord CLI and tests. */
export class ApiClient {
  private readonly baseUrl: string;
  private readonly getToken?: () => string;

  constructor(baseUrl: string, getToken?: () => string) {
    this.baseUrl = baseUrl;
    this.getToken = getToken;
  }

  /** Resolves with the whole response, whatever its status. */
  sendRequest<Body = unknown>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const authorization = this.getToken && { Authorization: `Bearer ${this.getToken()}` };
    return axios
      .create({ baseURL: this.baseUrl, headers: authorization, validateStatus: null, proxy: false })
      .request<Body>(config);
  }

  /** Resolves with the response body, or rejects with `ApiResponseError`. */
  async fetchBody<Body>(config: AxiosRequestConfig): Promise<Body> {
    const response = await this.sendRequest<Body>(config);
    if (response.status >= 400) throw new ApiResponseError(response.status, response.data as ErrorResponse);
    return response.data;
  }

  get<Body>(url: string, params?: QueryParameters): Promise<Body> {
    return this.fetchBody({ url, params });
  }

  post<Body>(url: string, data?: unknown): Promise<Body> {
    return this.fetchBody({ method: 'POST', url, data });
  }

  put<Body>(url: string, data: unknown): Promise<Body> {
    return this.fetchBody({ method: 'PUT', url, data });
  }

  patch<Body>(url: string, data: unknown): Promise<Body> {
    return this.fetchBody({ method: 'PATCH', url, data });
  }

  delete<Body>(url: string): Promise<Body> {
    return this.fetchBody({ method: 'DELETE', url });
  }

  /** Returns the media key. */
  async uploadMedia(purpose: string, content: Buffer): Promise<string> {
    const { key } = await this.fetchBody<{ key: string }>({
      method: 'POST',
      url: '/media',
      params: { purpose },
      data: axios.toFormData({ file: content }),
    });
    return key;
  }

  async downloadFile(url: string, params?: QueryParameters): Promise<DownloadedFile> {
    const { status, data, headers } = await this.sendRequest<Buffer>({
      url,
      params,
      responseType: 'arraybuffer',
    });
    if (status >= 400) throw new ApiResponseError(status, JSON.parse(data.toString()) as ErrorResponse);
    return { content: data, contentType: String(headers['content-type']) };
  }

  downloadMedia(mediaKey: string): Promise<DownloadedFile> {
    return this.downloadFile(`/media/${mediaKey}`);
  }
}

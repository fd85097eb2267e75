import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { convertAxiosError, type ErrorBody } from './apiError';
import type { ApiPath, RequestBody, ResponseBody } from './types';

const REQUEST_TIMEOUT_MS = 30_000;

/** Calls send with the caller's credentials as headers. */
export type Authorize = <TResult>(send: (headers: Record<string, string>) => Promise<TResult>) => Promise<TResult>;

/** Typed by the server's OpenAPI file. Every failure is an ApiError. */
export class ApiClient {
  constructor(
    private readonly http: AxiosInstance,
    readonly authorize: Authorize = send => send({}),
  ) {}

  getUrl(path: string): string {
    return this.http.getUri({ url: path });
  }

  get<TPath extends ApiPath<'get'>>(
    path: TPath,
    parameters: { path?: Record<string, string>; query?: Record<string, number> } = {},
  ): Promise<ResponseBody<'get', TPath>> {
    const url = path.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
      encodeURIComponent(parameters.path?.[name] ?? ''),
    );
    return this.sendRequest({ method: 'get', url, params: parameters.query });
  }

  post<TPath extends ApiPath<'post'>>(
    path: TPath,
    body: RequestBody<TPath>,
    idempotencyKey?: string,
  ): Promise<ResponseBody<'post', TPath>> {
    return this.sendRequest({ method: 'post', url: path, data: body }, idempotencyKey);
  }

  delete(path: ApiPath<'delete'>): Promise<void> {
    return this.sendRequest({ method: 'delete', url: path });
  }

  private sendRequest<TBody>(config: AxiosRequestConfig, idempotencyKey?: string): Promise<TBody> {
    return this.authorize(async credentialHeaders => {
      const headers = { ...credentialHeaders, 'Idempotency-Key': idempotencyKey };
      try {
        return (await this.http.request<TBody>({ ...config, headers, timeout: REQUEST_TIMEOUT_MS })).data;
      } catch (error) {
        throw isAxiosError<ErrorBody>(error) ? convertAxiosError(error) : error;
      }
    });
  }
}

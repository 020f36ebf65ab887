import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { paths, Schemas } from './schemas';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathsWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonContent<T> = T extends { content: { 'application/json': infer Json } } ? Json : never;

type RequestBody<Operation> = Operation extends { requestBody: infer Body }
  ? { body: [JsonContent<Body>] extends [never] ? FormData : JsonContent<Body> }
  : { body?: never };

type RequestOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'> & RequestBody<Operation> & { config?: AxiosRequestConfig }
  : never;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? 204 extends keyof Responses
    ? undefined
    : JsonContent<Responses[keyof Responses & (200 | 201 | 202)]>
  : never;

type RequestFunction<M extends Method> = <P extends PathsWith<M>>(
  path: P,
  ...options: object extends RequestOptions<paths[P][M]>
    ? [RequestOptions<paths[P][M]>?]
    : [RequestOptions<paths[P][M]>]
) => Promise<ResponseBody<paths[P][M]>>;

export type ApiClient = { [M in Method]: RequestFunction<M> };

type UntypedOptions = {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  config?: AxiosRequestConfig;
};

/**
 * Wraps an axios instance in the contract's types. Each function resolves to the response body:
 * `api.patch('/sites/{id}', { path: { id }, body: { name } })`.
 */
export function createApiClient(http: AxiosInstance): ApiClient {
  function createRequestFunction(method: Method) {
    return async (template: string, { path = {}, query, body, config }: UntypedOptions = {}) => {
      const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(path[name] ?? ''),
      );
      const response = await http.request({ ...config, method, url, params: query, data: body });
      return response.data;
    };
  }
  return {
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
  } as ApiClient;
}

export type ApiError = Schemas['Error'] & { status: number };

/** Returns the server's error in `error`, or null when no reply of this API arrived. */
export function getApiError(error: unknown): ApiError | null {
  if (!isAxiosError<Schemas['Error'] | undefined>(error) || !error.response) return null;
  const { data, status } = error.response;
  return typeof data?.code === 'string' ? { ...data, status } : null;
}

import { createApiClient, getApiError, type Schemas } from '@klarzeit/common';
import axios, { isAxiosError } from 'axios';
import type { Network } from '../device/Device';
import type { DateRange } from '../domain/types';

const requestTimeoutMs = 15_000;

/** "unreachable" covers timeouts and replies that are not the API's, such as a captive portal's. */
export type ApiFailure = 'unreachable' | 'server' | 'unauthorized' | 'revoked' | 'rate_limited';

/** Unlike an axios error, it holds neither the token nor the request body. */
export class ApiRequestError extends Error {
  constructor(
    readonly failure: ApiFailure,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed: ${failure}`);
  }
}

function toApiRequestError(error: unknown): ApiRequestError {
  const apiError = getApiError(error);
  if (apiError?.status === 401) return new ApiRequestError('unauthorized');
  if (apiError?.code === 'revoked') return new ApiRequestError('revoked');
  if (apiError?.status === 429) {
    const seconds = apiError.details?.retryAfterSeconds;
    return new ApiRequestError('rate_limited', typeof seconds === 'number' ? seconds : undefined);
  }
  const isServerError = isAxiosError(error) && (error.response?.status ?? 0) >= 500;
  return new ApiRequestError(apiError || isServerError ? 'server' : 'unreachable');
}

/** Returns `body` if it has the fields `keys`: a captive portal also answers with status 200. */
function requireFields<Body>(body: Body, keys: (keyof Body)[]): Body {
  if (typeof body === 'object' && body !== null && keys.every(key => key in body)) return body;
  throw new ApiRequestError('unreachable');
}

export type PlanReply = { plan: Schemas['Plan']; etag: string | null };

export type PhoneApi = ReturnType<typeof createPhoneApi>;

/** Every method rejects with an ApiRequestError. */
export function createPhoneApi(network: Network, token?: string) {
  const http = axios.create({
    baseURL: network.apiBaseUrl,
    adapter: network.httpAdapter,
    timeout: requestTimeoutMs,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  http.interceptors.response.use(undefined, error => Promise.reject(toApiRequestError(error)));
  const client = createApiClient(http);

  return {
    async signInWithCode(body: Schemas['CodeCredentials']): Promise<Schemas['PhoneSession']> {
      const session = await client.post('/auth/code', { body });
      return requireFields(session, ['token', 'employee', 'company']);
    },

    async pushSyncOps(body: Schemas['SyncRequest']): Promise<Schemas['SyncResponse']> {
      return requireFields(await client.post('/sync', { body }), ['results', 'accessRevoked']);
    },

    /** Returns null when the plan still matches `etag`. */
    async getPlan(range: DateRange, etag: string | null): Promise<PlanReply | null> {
      const response = await http.get<Schemas['Plan']>('/plan', {
        params: range,
        headers: etag ? { 'If-None-Match': etag } : {},
        validateStatus: status => status === 200 || status === 304,
      });
      if (response.status === 304) return null;
      const plan = requireFields(response.data, ['assignments', 'sites', 'timeEntries']);
      return { plan, etag: response.headers.etag ?? null };
    },
  };
}

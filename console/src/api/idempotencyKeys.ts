import { getApiError } from '@klarzeit/common';
import { isAxiosError, type AxiosInstance } from 'axios';

const keyHeader = 'Idempotency-Key';

/** `crypto.randomUUID` is missing on a page that is served over plain HTTP. */
function createKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/**
 * Sends each POST with an idempotency key. A failed request may still have been stored, so the
 * next POST to its URL takes over its key, even with an edited body: the server then refuses with
 * `idempotency_key_used` instead of creating a second record.
 */
export function attachIdempotencyKeys(http: AxiosInstance) {
  const failedKeysByUrl = new Map<string | undefined, string>();

  http.interceptors.request.use(config => {
    if (config.method === 'post') {
      config.headers.set(keyHeader, failedKeysByUrl.get(config.url) ?? createKey());
      failedKeysByUrl.delete(config.url);
    }
    return config;
  });

  http.interceptors.response.use(null, (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    const key = config?.headers.get(keyHeader);
    if (typeof key === 'string' && getApiError(error)?.code !== 'idempotency_key_used') {
      failedKeysByUrl.set(config?.url, key);
    }
    throw error;
  });
}

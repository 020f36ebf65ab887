import axios, { AxiosError } from 'axios';
import { expect, test } from 'vitest';
import { attachIdempotencyKeys } from './idempotencyKeys';

type Outcome = 'created' | 'timeout' | 'unauthenticated' | 'idempotency_key_used';

/** Returns a function that posts to `url`, ends with `outcome`, and resolves to the key sent. */
function createPost() {
  const http = axios.create();
  attachIdempotencyKeys(http);
  return async (outcome: Outcome, url = '/employees') => {
    let key: unknown;
    await Promise.allSettled([
      http.post(url, null, {
        async adapter(config) {
          key = config.headers.get('Idempotency-Key');
          const response = { data: {}, status: 201, statusText: '', headers: {}, config };
          if (outcome === 'created') return response;
          if (outcome === 'timeout') throw new AxiosError(outcome, 'ECONNABORTED', config);
          const refusal = { ...response, status: 400, data: { code: outcome } };
          throw new AxiosError(outcome, 'ERR_BAD_REQUEST', config, null, refusal);
        },
      }),
    ]);
    expect(key).toMatch(/^[\w-]{1,64}$/);
    return key;
  };
}

test('a retry after a timeout repeats the key', async () => {
  const post = createPost();
  const expectedKey = await post('timeout');

  expect(await post('created')).toBe(expectedKey);
});

test('a refusal between two attempts keeps the key', async () => {
  const post = createPost();
  const expectedKey = await post('timeout');
  await post('unauthenticated');

  expect(await post('created')).toBe(expectedKey);
});

test.each(['created', 'idempotency_key_used'] as const)(
  'the request after the outcome %s has a new key',
  async outcome => {
    const post = createPost();
    const usedKey = await post('timeout');
    await post(outcome);

    expect(await post('created')).not.toBe(usedKey);
  },
);

test('a request to another URL has a key of its own', async () => {
  const post = createPost();
  const failedKey = await post('timeout');

  expect(await post('created', '/sites')).not.toBe(failedKey);
});

test('two concurrent requests never share a key', async () => {
  const post = createPost();
  await post('timeout');

  const [firstKey, secondKey] = await Promise.all([post('created'), post('created')]);

  expect(firstKey).not.toBe(secondKey);
});

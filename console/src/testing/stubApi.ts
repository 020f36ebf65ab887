import type { Schemas } from '@klarzeit/common';
import { AxiosError } from 'axios';
import { http } from '../api/client';

export type StubRequest = { route: string; query: unknown; body: unknown };

/** A reply with an error status. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly error: Omit<Schemas['Error'], 'message'>,
  ) {}
}

/**
 * Answers the console's requests from `replies`, keyed like `'POST /sites'`. A reply is a body, a
 * Refusal, or a function of the request that returns one. Any other route is a network error.
 * Returns the growing list of requests.
 */
export function stubApi(replies: Record<string, unknown>): StubRequest[] {
  const requests: StubRequest[] = [];
  http.defaults.adapter = async config => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, query: config.params, body };
    requests.push(request);
    if (!(route in replies)) throw new AxiosError(`no stub for ${route}`, 'ERR_NETWORK', config);

    const stub = replies[route];
    const reply: unknown = typeof stub === 'function' ? await stub(request) : stub;
    const response = { data: reply, status: 200, statusText: '', headers: {}, config };
    if (!(reply instanceof Refusal)) return response;
    const errorResponse = { ...response, status: reply.status, data: reply.error };
    throw new AxiosError(reply.error.code, 'ERR_BAD_RESPONSE', config, null, errorResponse);
  };
  return requests;
}

import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback, type RunningServer } from '../stack/listen';
import type { FakeApi, FakeResponse } from './createFakeApi';

type Controls = { delayMs?: number; failureStatus?: number | null; isRevoked?: boolean };

function applyControls(api: FakeApi, { delayMs, failureStatus, isRevoked }: Controls): void {
  if (delayMs !== undefined) api.delayBy(delayMs);
  if (failureStatus !== undefined) api.failWith(failureStatus);
  if (isRevoked !== undefined) api.revoke(isRevoked);
}

async function handleRequest(api: FakeApi, request: IncomingMessage): Promise<FakeResponse> {
  const url = new URL(request.url ?? '', 'http://localhost');
  const body = JSON.parse((await text(request)) || '{}');
  if (request.method === 'POST' && url.pathname === '/controls') {
    applyControls(api, body);
    return { status: 204 };
  }
  return api.handleRequest({
    route: `${request.method} ${url.pathname.replace(/^\/api/, '')}`,
    query: Object.fromEntries(url.searchParams),
    authorization: request.headers.authorization,
    ifNoneMatch: request.headers['if-none-match'],
    body,
  });
}

/** Serves `api` under /api, and takes `Controls` as JSON at POST /controls. */
export function serveFakeApi(api: FakeApi, port: number): Promise<RunningServer> {
  const server = createServer(async (request, response) => {
    const { status, body, etag } = await handleRequest(api, request).catch(
      (error): FakeResponse => ({ status: 400, body: { code: 'invalid', message: String(error) } }),
    );
    response.writeHead(status, { 'Content-Type': 'application/json', ...(etag && { ETag: etag }) });
    response.end(JSON.stringify(body));
  });
  return listenOnLoopback(server, port);
}

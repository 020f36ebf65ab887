import { AxiosError, type AxiosAdapter } from 'axios';
import type { SocketListener } from '../../mobile/src/device/Device';
import type { FakeApi } from './createFakeApi';

/** Connects a fake device to `api` without a network. A test drives the listeners in `sockets`. */
export function createFakeTransport(api: Pick<FakeApi, 'handleRequest'>) {
  const sockets = new Set<SocketListener>();

  const httpAdapter: AxiosAdapter = async config => {
    const { status, body, etag } = await api.handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      authorization: config.headers.get('Authorization')?.toString(),
      ifNoneMatch: config.headers.get('If-None-Match')?.toString(),
      body: config.data && JSON.parse(config.data),
    });
    const data = JSON.stringify(body);
    const response = { status, statusText: '', headers: { etag }, data, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  function openSocket(_url: string, _protocols: string[], listener: SocketListener) {
    sockets.add(listener);
    return () => void sockets.delete(listener);
  }

  return { httpAdapter, openSocket, sockets };
}

import { AxiosError, getAdapter } from 'axios';
import type { Network } from '../../mobile/src/device/Device';
import { openWebSocket } from '../../mobile/src/device/openWebSocket';
import type { FakeStateStore } from './fakeState';

export type Transport = Pick<Network, 'httpAdapter' | 'openSocket'>;

export const realTransport: Transport = { httpAdapter: ['xhr', 'http'], openSocket: openWebSocket };

/** Uses `transport` while the state is online, and lists each attempt in `requests`. */
export function createFakeNetwork(
  store: FakeStateStore,
  apiBaseUrl: string,
  transport: Transport,
  requests: string[],
): Network {
  return {
    apiBaseUrl,
    async httpAdapter(config) {
      requests.push(`${config.method?.toUpperCase()} ${config.url}`);
      if (!store.getState().isOnline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return getAdapter(transport.httpAdapter)(config);
    },
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribeToField('isOnline', listener);
    },
    openSocket(url, protocols, listener) {
      requests.push(`SOCKET ${new URL(url).pathname}`);
      return transport.openSocket(url, protocols, listener);
    },
  };
}

import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../Device';
import { openWebSocket } from '../openWebSocket';

export function createNetwork(apiUrl: string | undefined): Network {
  if (!apiUrl) throw new Error('API_URL is not set: copy mobile/.env.example to mobile/.env');

  // NetInfo's probe polls Google by default. No probe is needed: a failed sync shows that the
  // server is unreachable, and the demo must make no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiBaseUrl: `${apiUrl.replace(/\/+$/, '')}/api`,
    httpAdapter: 'xhr',
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    openSocket: openWebSocket,
  };
}

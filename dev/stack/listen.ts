import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export type RunningServer = { port: number; close: () => Promise<void> };

/** Listens on the loopback interface. A `port` of 0 picks a free one. */
export async function listenOnLoopback(server: Server, port: number): Promise<RunningServer> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

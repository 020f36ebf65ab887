import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from './settings';

const connectTimeoutMs = 5000;
const pollIntervalMs = 200;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(connectTimeoutMs) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitUntilListening(port: number, signal?: AbortSignal): Promise<void> {
  while (!(await isListening('localhost', port)))
    await sleep(pollIntervalMs, undefined, { signal });
}

export function assertGoInstalled(): void {
  if (spawnSync('go', ['version']).error) {
    throw new SetupError('Go is not on PATH: install it from https://go.dev/dl/.');
  }
}

export async function assertRedisReachable(redisUrl: string): Promise<void> {
  const { host, hostname, port } = new URL(redisUrl);
  const unbracketedHostname = hostname.replace(/^\[|\]$/g, '');
  if (!(await isListening(unbracketedHostname, Number(port || 6379)))) {
    throw new SetupError(`Redis is not reachable at ${host}: start it, or set REDIS_URL.`);
  }
}

export async function assertPortsFree(ports: number[], variableName: string): Promise<void> {
  for (const port of ports) {
    if (await isListening('localhost', port)) {
      throw new SetupError(
        `Port ${port} is taken: stop the program that uses it, or move all ports with ${variableName}.`,
      );
    }
  }
}

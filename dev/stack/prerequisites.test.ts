import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabaseIfMissing } from './database';
import { listenOnLoopback } from './listen';
import { assertGoInstalled, assertPortsFree, assertRedisReachable } from './prerequisites';
import { parsePorts, readStackSettings } from './settings';

async function getClosedPort() {
  const server = await listenOnLoopback(createServer(), 0);
  await server.close();
  return server.port;
}

test('a taken port is named, with the setting that moves it', async () => {
  const server = await listenOnLoopback(createServer(), 0);
  onTestFinished(server.close);

  await expect(assertPortsFree([server.port], 'DEV_BASE_PORT')).rejects.toThrow(
    new RegExp(`^Port ${server.port} is taken.*DEV_BASE_PORT\\.$`),
  );
});

test('an unreachable Redis is named without its password', async () => {
  const port = await getClosedPort();

  await expect(assertRedisReachable(`redis://:secret@127.0.0.1:${port}`)).rejects.toThrow(
    `Redis is not reachable at 127.0.0.1:${port}: start it, or set REDIS_URL.`,
  );
});

test('an unreachable PostgreSQL is named without its password', async () => {
  const port = await getClosedPort();
  const environment = { DATABASE_URL: `postgres://ana:secret@127.0.0.1:${port}/klarzeit` };
  const settings = readStackSettings(environment, parsePorts('DEV_BASE_PORT', '8080'));

  await expect(createDatabaseIfMissing(settings)).rejects.toThrow(
    `PostgreSQL is not reachable at 127.0.0.1:${port}: start it, or set DATABASE_URL.`,
  );
});

test('a missing Go is named', () => {
  vi.stubEnv('PATH', '');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(assertGoInstalled).toThrow('Go is not on PATH');
});

import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createDatabaseIfMissing, dropDatabase } from './database';
import {
  assertGoInstalled,
  assertPortsFree,
  assertRedisReachable,
  waitUntilListening,
} from './prerequisites';
import { getServerEnvironment } from './serverEnvironment';
import { rootDirectory, type StackSettings } from './settings';

export type TestServer = {
  url: string;
  pid: number;
  /** Stops the server and drops its database. */
  stop: () => Promise<void>;
};

/** Runs the binary at `binaryPath` on `port`. The database of `settings` is emptied first. */
export async function startServerBinary(
  binaryPath: string,
  settings: StackSettings,
  port: number,
  extraEnvironment: Record<string, string> = {},
): Promise<TestServer> {
  const env = { ...getServerEnvironment(settings, `127.0.0.1:${port}`), ...extraEnvironment };

  await assertRedisReachable(settings.redisUrl);
  await assertPortsFree([port], "the tests' base port setting");
  await dropDatabase(settings);
  await createDatabaseIfMissing(settings);
  await rm(env.DATA_DIR, { recursive: true, force: true });
  await mkdir(env.DATA_DIR, { recursive: true });

  const server = spawn(binaryPath, { cwd: tmpdir(), env });
  for (const stream of [server.stdout, server.stderr]) {
    createInterface(stream).on('line', line => {
      if (!line.includes('"level":"INFO"')) console.error(line);
    });
  }
  const exit = once(server, 'exit');
  const exitController = new AbortController();
  server.once('exit', code => exitController.abort(new Error(`The server exited with ${code}`)));
  await waitUntilListening(port, exitController.signal);

  return {
    url: `http://127.0.0.1:${port}`,
    // A process that listens has been spawned, so it has an id.
    pid: server.pid as number,
    async stop() {
      server.kill();
      await exit;
      await dropDatabase(settings);
    },
  };
}

/** Builds the server from the checkout, and runs it as `startServerBinary` does. */
export function startTestServer(
  settings: StackSettings,
  port: number,
  extraEnvironment: Record<string, string> = {},
): Promise<TestServer> {
  const binaryPath = path.join(settings.dataDirectory, 'server');
  assertGoInstalled();
  execFileSync('go', ['build', '-o', binaryPath, './cmd/server'], {
    cwd: path.join(rootDirectory, 'server'),
    stdio: 'inherit',
  });
  return startServerBinary(binaryPath, settings, port, extraEnvironment);
}

/** Runs the server binary with the built console and the stand-ins, until Playwright stops it. */
import { once } from 'node:events';
import path from 'node:path';
import { build } from 'vite';
import { rootDirectory } from '../../dev/stack/settings';
import { startStandIns } from '../../dev/stack/standIns';
import { startTestServer } from '../../dev/stack/startTestServer';
import { isAppEnabled, settings } from './settings';

const extraEnvironment: Record<string, string> = {};
if (isAppEnabled('console')) {
  extraEnvironment.CONSOLE_DIR = path.join(settings.dataDirectory, 'console');
  await build({
    root: path.join(rootDirectory, 'console'),
    logLevel: 'warn',
    build: { outDir: extraEnvironment.CONSOLE_DIR, emptyOutDir: true },
  });
}

const termination = once(process, 'SIGTERM');
const stopStandIns = await startStandIns(settings.ports);
const server = await startTestServer(settings, settings.ports.console, extraEnvironment);
await termination;
await server.stop();
await stopStandIns();

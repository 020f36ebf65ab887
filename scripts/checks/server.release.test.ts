import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { managerCredentials } from '../../dev/seed/sampleCompany';
import { parsePorts, readStackSettings } from '../../dev/stack/settings';
import { startServerBinary } from '../../dev/stack/startTestServer';
import { isDevToolingPath, readText, resolvePath, runCommand } from '../checkout';
import { createTemporaryDirectory } from './temporaryDirectory';

const installDirectory = createTemporaryDirectory();
const consoleBuildDirectory = createTemporaryDirectory();
const binaryPath = path.join(installDirectory, 'klarzeit-server');

beforeAll(async () => {
  await runCommand('.', ['npm', 'run', 'build']);
  cpSync(resolvePath('dist'), installDirectory, { recursive: true });
});

test('dist/ serves the API and the console from outside the checkout', async () => {
  const ports = parsePorts('RELEASE_BASE_PORT', process.env.RELEASE_BASE_PORT ?? '8380');
  const settings = readStackSettings(process.env, ports, `klarzeit_release_${ports.server}`);
  const { url, stop } = await startServerBinary(binaryPath, settings, ports.server);
  onTestFinished(stop);

  const healthResponse = await fetch(`${url}/api/health`);
  const pageResponse = await fetch(`${url}/time-entries`);

  expect(healthResponse.status).toBe(200);
  expect(await pageResponse.text()).toBe(readText(installDirectory, 'console/index.html'));
});

test('the server binary links no test package', async () => {
  const output = await runCommand('server', ['go', 'list', '-deps', './cmd/server']);

  const packageNames = output.trim().split('\n');
  expect(packageNames).toContain('github.com/gin-gonic/gin');
  expect(packageNames.filter(name => /^testing$|testify|^klarzeit\/.*test$/.test(name))).toEqual(
    [],
  );
});

test('the console bundles no dev tooling', async () => {
  await runCommand('console', [
    'npx',
    'vite',
    'build',
    '--sourcemap',
    '--outDir',
    consoleBuildDirectory,
  ]);

  const sources = readdirSync(consoleBuildDirectory, { recursive: true })
    .filter(filePath => filePath.endsWith('.js.map'))
    .map(filePath => path.join(consoleBuildDirectory, filePath))
    .flatMap(mapPath =>
      JSON.parse(readText(mapPath)).sources.map(source => path.resolve(mapPath, '..', source)),
    );
  expect(sources).toContain(resolvePath('common/src/api/client.ts'));
  expect(sources.filter(isDevToolingPath)).toEqual([]);
});

test('no file in dist/ contains a test login', () => {
  const filePaths = readdirSync(installDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

  const secrets = [managerCredentials.email, managerCredentials.password];
  expect(filePaths).toContain(binaryPath);
  expect(
    filePaths.filter(filePath => secrets.some(secret => readText(filePath).includes(secret))),
  ).toEqual([]);
});

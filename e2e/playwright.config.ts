import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { consoleUrl, findChromium, isAppEnabled, previewUrl, settings } from './stack/settings';

const isCi = Boolean(process.env.CI);
const previewDirectory = JSON.stringify(path.join(settings.dataDirectory, 'preview'));

const webServerDefaults = {
  reuseExistingServer: !isCi,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

const apiServer = {
  ...webServerDefaults,
  name: 'server',
  command: 'node --import tsx stack/startServer.ts',
  url: `${consoleUrl}/api/health`,
};

const previewServer = {
  ...webServerDefaults,
  name: 'preview',
  cwd: '../dev/preview',
  command: [
    `vite build --outDir ${previewDirectory} --emptyOutDir --logLevel error`,
    `vite preview --outDir ${previewDirectory} --port ${settings.ports.preview} --strictPort`,
  ].join(' && '),
  env: { API_PROXY_TARGET: `http://127.0.0.1:${settings.ports.console}` },
  url: previewUrl,
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: isCi,
  workers: isCi ? 2 : 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'console',
      testDir: 'console',
      use: { baseURL: consoleUrl, viewport: { width: 1440, height: 900 } },
    },
    {
      name: 'phone',
      testDir: 'phone',
      use: { baseURL: previewUrl, viewport: { width: 390, height: 844 }, hasTouch: true },
    },
  ],
  webServer: isAppEnabled('preview') ? [apiServer, previewServer] : [apiServer],
});

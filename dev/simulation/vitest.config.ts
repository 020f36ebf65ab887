import { defineConfig } from 'vitest/config';
import { sqlImportPlugin } from '../fake-device/sqlImportPlugin.ts';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [sqlImportPlugin],
  // The first hook builds the server.
  test: { hookTimeout: 600_000, testTimeout: 300_000, maxConcurrency: 4 },
});

import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

/** `npm run screenshots`: the tests' stack, with the script that writes docs/images/. */
export default defineConfig({
  ...testConfig,
  timeout: 300_000,
  projects: [{ name: 'screenshots', testDir: 'screenshots', testMatch: 'writeImages.ts' }],
});

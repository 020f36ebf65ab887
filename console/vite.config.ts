import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  plugins: [react()],
  server: {
    proxy: {
      '/api': { target: process.env.API_PROXY_TARGET ?? 'http://127.0.0.1:8080', ws: true },
    },
  },
  build: {
    // The server's Content-Security-Policy refuses fonts in data: URLs.
    assetsInlineLimit: 0,
    // In minified kB. A browser test enforces the first page's gzipped budget.
    chunkSizeWarningLimit: 700,
  },
  test: {
    environment: 'jsdom',
    setupFiles: 'src/testing/setup.ts',
    testTimeout: 30_000,
  },
});

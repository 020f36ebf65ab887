import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { sqlImportPlugin } from '../fake-device/sqlImportPlugin.ts';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** React Native libraries ship their browser implementations as `.web.*` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** react-native-toast-message ships JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

const proxy = {
  '/api': { target: process.env.API_PROXY_TARGET ?? 'http://127.0.0.1:8080', ws: true },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite/preview'),
  plugins: [react(), sqlImportPlugin],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('phone.html')], moduleTypes },
  },
  server: { proxy },
  preview: { proxy },
}));

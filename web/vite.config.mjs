import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const webPort = Number(process.env.WEB_PORT ?? 5174);
const apiPort = Number(process.env.API_PORT ?? 8000);

export default defineConfig(({ command }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/app/',
  cacheDir: `../node_modules/.vite/web-${webPort}`,
  plugins: [react()],
  html: {
    // The API server replaces this placeholder with a fresh nonce in each response.
    cspNonce: command === 'build' ? '__CSP_NONCE__' : undefined,
  },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
  },
  server: {
    port: webPort,
    strictPort: true,
    // The session cookie is SameSite=Strict, so the API shares the page's origin.
    proxy: { '^/(?!app(/|$)|$)': { target: `http://127.0.0.1:${apiPort}` } },
  },
}));

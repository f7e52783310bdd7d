import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';

import { ROOT_DIRECTORY } from '../../dev/environment.mjs';

async function buildApp(configPath, outDir) {
  const config = {
    configFile: path.join(ROOT_DIRECTORY, configPath),
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
  };
  await build(config);
  return config;
}

/** Builds both apps once. E2E_APPS=phone or E2E_APPS=web builds one, for a faster partial run. */
export default async function setUpApps() {
  const appNames = (process.env.E2E_APPS ?? 'phone,web').split(',');
  const buildDirectory = await mkdtemp(path.join(os.tmpdir(), 'stillnote-e2e-'));
  let previewServer = null;

  if (appNames.includes('web')) {
    process.env.WEB_APP_DIRECTORY = path.join(buildDirectory, 'web');
    await buildApp('web/vite.config.mjs', process.env.WEB_APP_DIRECTORY);
  }
  if (appNames.includes('phone')) {
    const config = await buildApp(
      'dev/preview/vite.config.mjs',
      path.join(buildDirectory, 'phone'),
    );
    previewServer = await preview({ ...config, preview: { port: 0 } });
    process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];
  }

  return async () => {
    await previewServer?.close();
    await rm(buildDirectory, { recursive: true });
  };
}

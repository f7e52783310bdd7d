import { execFile, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';

import { DATABASE_URL, PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/environment.mjs';
import { isApiReady } from '../../dev/health.mjs';

// Below the ephemeral range, where an outgoing connection could take a port before the server binds.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;
const STARTUP_TIMEOUT_MS = 120_000;
const QUERY_SCRIPT = path.join(import.meta.dirname, 'run_query.py');

async function findFreePort() {
  const port = randomInt(MIN_PORT, MAX_PORT);
  const listener = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      return findFreePort();
    }
    throw error;
  }
  await once(listener.close(), 'close');
  return port;
}

function getDatabaseUrl(databaseName) {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href;
}

/** Starts the dev server on free ports with an empty database of its own. */
export async function startApiServer() {
  const apiPort = await findFreePort();
  const url = `http://localhost:${apiPort}`;
  const databaseName = `stillnote_e2e_${apiPort}`;
  const env = {
    ...process.env,
    API_PORT: apiPort,
    MODEL_PORT: await findFreePort(),
    PUBLIC_URL: url,
    // Keeps a developer's own model, set in .env, out of the tests.
    MODEL_BASE_URL: '',
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATA_DIRECTORY: await mkdtemp(path.join(os.tmpdir(), 'stillnote-data-')),
  };
  const options = { cwd: ROOT_DIRECTORY, env };

  async function runPython(args) {
    const { stdout } = await promisify(execFile)(PYTHON_PATH, args, { ...options, maxBuffer: 1e8 });
    return stdout;
  }

  let log = '';
  const child = spawn(PYTHON_PATH, ['-m', 'dev.server', '--reset', '--no-seed'], options);
  const exit = once(child, 'exit');
  [child.stdout, child.stderr].forEach(stream => stream.on('data', data => (log += data)));

  await Promise.race([
    expect
      .poll(() => isApiReady(url), { timeout: STARTUP_TIMEOUT_MS, intervals: [250] })
      .toBe(true),
    exit.then(() => Promise.reject(new Error(`dev.server exited during startup:\n${log}`))),
  ]);

  async function callDevRoute(method, routePath, body) {
    const response = await fetch(`${url}/dev${routePath}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, `${method} /dev${routePath}: ${text}\n${log.slice(-4000)}`).toBe(true);
    return text ? JSON.parse(text) : null;
  }

  return {
    url,
    env,
    runPython,
    callDevRoute,
    getLog: () => log,
    setModelBehaviour: behaviour => callDevRoute('PUT', '/model', { behaviour }),
    async queryDatabase(sql, parameters = []) {
      return JSON.parse(await runPython([QUERY_SCRIPT, env.DATABASE_URL, sql, ...parameters]));
    },
    async stop() {
      child.kill();
      await exit;
      const dropStatement = `DROP DATABASE ${databaseName} WITH (FORCE)`;
      await runPython([QUERY_SCRIPT, getDatabaseUrl('postgres'), dropStatement]);
      await rm(env.DATA_DIRECTORY, { recursive: true });
    },
  };
}

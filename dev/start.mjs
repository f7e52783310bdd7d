import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import concurrently from 'concurrently';

import { DATABASE_URL, PYTHON_PATH, ROOT_DIRECTORY } from './environment.mjs';
import { isApiReady } from './health.mjs';

const API_URL = 'http://localhost:8000';
const WEB_ORIGIN = 'http://localhost:5174';
const POLL_INTERVAL_MS = 300;

async function waitForApi() {
  while (!(await isApiReady(API_URL))) {
    await delay(POLL_INTERVAL_MS, null, { ref: false });
  }
}

function printAddresses() {
  const logins = JSON.parse(readFileSync(new URL('testLogins.json', import.meta.url), 'utf8'));
  console.log(`
  Stillnote is running. Press Ctrl-C to stop.

  Phone preview   http://localhost:5173
  Web app         ${WEB_ORIGIN}/app/
  API             ${API_URL}
  Metro           http://localhost:8081

${logins.users.map(({ email, description }) => `  ${email.padEnd(22)}${description}`).join('\n')}
  Password              ${logins.password}
  Authenticator code    ${logins.code}
  API token             ${logins.token}
`);
}

if (!existsSync(PYTHON_PATH)) {
  console.error(
    "server/.venv is missing: install the server's packages with the command in README.md.",
  );
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `"${PYTHON_PATH}" -m dev.server ${process.argv.slice(2).join(' ')}`,
      env: { DATABASE_URL, PUBLIC_URL: WEB_ORIGIN },
    },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mjs --logLevel warn' },
    { name: 'web', command: 'vite --config web/vite.config.mjs --logLevel warn' },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

waitForApi().then(printAddresses);
result.catch(() => {
  process.exitCode = 1;
});

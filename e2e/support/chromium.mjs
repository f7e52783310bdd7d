import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromiumPath() {
  const pathCandidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? [...pathCandidates, ...MACOS_PATHS].find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium was not found on PATH: install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

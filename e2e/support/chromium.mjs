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

// This flag replaces Playwright's own list, so it repeats the entries that stop background requests
// and stale frames. The omnibox features start two more renderer processes for every test.
const DISABLED_FEATURES = [
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
  ],
};

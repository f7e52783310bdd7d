import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/environment.mjs';
import { PHONE_VIEWPORT } from './phone.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const NARROW_VIEWPORT = { width: 320, height: 640 };
const LARGE_TEXT_SCALE = 2;
const LAYOUT_DELAY_MS = 250;

export async function saveScreenshot(page, name, options = {}) {
  // Lists measure their rows over several frames after a change of size or theme.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), ...options });
}

/** Saves `<name>-light.png` and `<name>-dark.png`. */
export async function captureColorSchemes(page, name, options) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`, options);
  }
}

/** Gives the page a phone's status bar and home bar insets. Call it before the app opens. */
export async function emulateSafeAreas(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Runs in the page. A browser ignores the system text size, so this applies it as a phone does. */
function setTextScale(scale) {
  function findMaxMultiplier(element) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')];
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.unscaledSizes ??= { fontSize, lineHeight };
  }
  for (const element of elements) {
    const multiplier = Math.min(scale, findMaxMultiplier(element));
    for (const [property, size] of Object.entries(element.unscaledSizes)) {
      element.style[property] = `${parseFloat(size) * multiplier}px`;
    }
  }
}

/** Saves a phone state in both themes and, for a main screen, narrow and with large text. */
export async function capturePhoneState(page, name, { isMainScreen = false } = {}) {
  await captureColorSchemes(page, `phone/${name}`);
  if (isMainScreen) {
    await page.setViewportSize(NARROW_VIEWPORT);
    await saveScreenshot(page, `phone/${name}-narrow`);
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.evaluate(setTextScale, LARGE_TEXT_SCALE);
    await saveScreenshot(page, `phone/${name}-large-text`);
    await page.evaluate(setTextScale, 1);
  }
}

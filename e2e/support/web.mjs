import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { TOTP } from 'otpauth';

import { captureColorSchemes } from './screenshots.mjs';

export const WEB_VIEWPORTS = {
  desktop: { width: 1440, height: 900 },
  phone: { width: 390, height: 844 },
};

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}

export async function submitPassword(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Continue').click();
}

export async function enterCode(page, code) {
  await expect(page.getByLabel('Digit 1')).toBeFocused();
  await page.keyboard.type(code);
}

/** Signs in through the page at `/app/<path>`. */
export async function signInOnWeb(page, server, login, path = '') {
  await page.goto(`${server.url}/app/${path}`);
  await submitPassword(page, login);
  await enterCode(page, login.code);
  await expect(page.locator('main#content')).toBeVisible();
}

/** From the page that an ended session shows. */
export async function signInAgain(page, practice) {
  await page.getByLabel('Password', { exact: true }).fill(practice.password);
  await getButton(page, 'Continue').click();
  await enterCode(page, practice.code);
}

/** Starts a phone session through the API, and returns its bearer token. */
export async function signInPhone(server, { email, password, code }) {
  const device = { kind: 'phone', deviceId: 'phone-1', deviceName: 'iPhone 17' };
  const { challengeId } = await postJson(server, '/auth/login', { email, password, ...device });
  const { token } = await postJson(server, '/auth/mfa', { challengeId, code });
  return token;
}

export async function postJson(server, path, body) {
  const response = await fetch(`${server.url}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Completes both steps of an invitation, and returns the enrolled authenticator. */
export async function acceptInvitation(page, url, password) {
  await page.goto(url);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat new password').fill(password);
  await getButton(page, 'Continue').click();
  const secret = await page.getByRole('code').textContent();
  const authenticator = new TOTP({ secret: secret.replaceAll(' ', '') });
  await enterCode(page, authenticator.generate());
  await expect(getButton(page, 'New appointment')).toBeVisible();
  return authenticator;
}

export function openSidebarLink(page, name) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

export async function chooseClient(scope, fullName) {
  const field = scope.getByRole('combobox', { name: 'Client' });
  await field.fill(fullName);
  await field.page().getByRole('option', { name: fullName }).click();
}

/** Fills and submits New appointment from the calendar. `date` is 'yyyy-MM-dd', `time` 'HH:mm'. */
export async function submitBooking(page, { fullName, date, time, repeats, sessionCount }) {
  await getButton(page, 'New appointment').click();
  const dialog = page.getByRole('dialog');
  await chooseClient(dialog, fullName);
  await dialog.getByLabel('Date').fill(date);
  await dialog.getByLabel('Start time').fill(time);
  if (repeats) {
    await dialog.getByLabel('Repeats').selectOption(repeats);
    await dialog.getByLabel('Number of sessions').fill(String(sessionCount));
  }
  await getButton(dialog, 'Book appointment').click();
}

/** Gives `page` Chromium's virtual authenticator, which approves every prompt. */
export async function addVirtualAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** From the account page. */
export async function addPasskey(page, { password }, name = 'Work laptop') {
  await getButton(page, 'Add a passkey').click();
  await page.getByLabel('Passkey name').fill(name);
  await page.getByLabel('Current password').fill(password);
  await getButton(page, 'Create passkey').click();
  await expect(getButton(page, `Remove ${name}`)).toBeVisible();
}

function waitForTransitions(page) {
  return page.waitForFunction(() =>
    document.getAnimations().every(animation => !(animation instanceof CSSTransition)),
  );
}

export async function expectAccessible(page) {
  await waitForTransitions(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings).toEqual([]);
}

export async function expectNoHorizontalOverflow(page) {
  await expect
    .poll(() => page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth))
    .toBeLessThanOrEqual(0);
}

async function visitViewports(page, visit) {
  for (const name of ['phone', 'desktop']) {
    await page.setViewportSize(WEB_VIEWPORTS[name]);
    await visit(name);
  }
}

/** Checks the current state for axe findings and overflow at both widths, in both themes. */
export async function expectAccessibleInEveryVariant(page) {
  await visitViewports(page, async () => {
    await expectNoHorizontalOverflow(page);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
      await expectAccessible(page);
    }
  });
}

/** Saves `web/<name>-<desktop|phone>-<light|dark>.png`. */
export async function captureWebState(page, name, options) {
  await visitViewports(page, viewport =>
    captureColorSchemes(page, `web/${name}-${viewport}`, options),
  );
}

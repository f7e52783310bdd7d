import { expect, test } from '../support/fixtures.mjs';
import {
  enterCode,
  getButton,
  getHeading,
  signInAgain,
  signInOnWeb,
  submitPassword,
} from '../support/web.mjs';

test.use({ scenario: 'empty' });

const SIGNED_OUT_HEADING = 'You’ve been signed out';

async function startTypingInvitation(page, server, practice) {
  await signInOnWeb(page, server, practice, 'practice');
  await getButton(page, 'Invite a colleague').click();
  await page.getByLabel('Full name').fill('Mei Tana');
}

test('both factors can be entered by keyboard alone', async ({ page, server, practice }) => {
  await page.goto(`${server.url}/app/account`);
  await expect(page.getByLabel('Email')).toBeFocused();

  await page.keyboard.type(practice.email);
  await page.keyboard.press('Tab');
  await page.keyboard.type(practice.password);
  await page.keyboard.press('Enter');
  await enterCode(page, practice.code);

  await expect(getHeading(page, 'Account')).toBeVisible();
});

test('a password alone does not sign in', async ({ page, server, practice }) => {
  await page.goto(`${server.url}/app/`);
  await submitPassword(page, practice);
  await expect(getHeading(page, 'Enter your 6-digit code')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('Email')).toBeVisible();
});

test('a wrong code can be corrected', async ({ page, server, practice }) => {
  await page.goto(`${server.url}/app/`);
  await submitPassword(page, practice);
  await enterCode(page, '999999');
  await expect(page.getByRole('alert')).toContainText('That code didn’t work');

  await enterCode(page, practice.code);

  await expect(getButton(page, 'New appointment')).toBeVisible();
});

test('a locked account says when to try again', async ({ page, server, practice }) => {
  await server.callDevRoute('POST', '/users/lock', { email: practice.email });
  await page.goto(`${server.url}/app/`);

  await submitPassword(page, practice);

  await expect(page.getByRole('alert')).toContainText(/Try again at \d+:\d\d [ap]m/);
});

test('sign-in says that it needs a connection', async ({ page, context, server, practice }) => {
  await page.goto(`${server.url}/app/`);
  await expect(page.getByLabel('Email')).toBeVisible();
  await context.setOffline(true);

  await submitPassword(page, practice);

  await expect(page.getByText('Sign-in needs a connection')).toBeVisible();
});

test('signing out ends the session', async ({ page, server, practice }) => {
  await signInOnWeb(page, server, practice, 'account');

  await getButton(page, 'Sign out').click();

  await expect(page.getByLabel('Email')).toBeVisible();
  expect((await page.request.get(`${server.url}/practice`)).status()).toBe(401);
});

test('15 idle minutes hide the page and end the session', async ({ page, server, practice }) => {
  await page.clock.install();
  await startTypingInvitation(page, server, practice);
  const logout = page.waitForResponse('**/auth/logout');

  await page.clock.fastForward('15:01');

  await expect(getHeading(page, SIGNED_OUT_HEADING)).toBeVisible();
  await expect(page.getByLabel('Full name')).toBeHidden();
  await expect(page.getByText('Crisis lines').filter({ visible: true })).toHaveCount(1);
  expect((await logout).status()).toBe(204);
});

test('typed text survives the idle timeout', async ({ page, server, practice }) => {
  await page.clock.install();
  await startTypingInvitation(page, server, practice);
  await page.clock.fastForward('15:01');

  await signInAgain(page, practice);

  await expect(page.getByLabel('Full name')).toBeVisible();
  await expect(page.getByLabel('Full name')).toHaveValue('Mei Tana');
});

test('typing keeps the session open', async ({ page, server, practice }) => {
  await page.clock.install();
  await startTypingInvitation(page, server, practice);
  await page.clock.fastForward('10:00');
  await page.getByLabel('Full name').pressSequentially('ka');
  const keepAlive = page.waitForResponse('**/auth/session');

  await page.clock.fastForward('10:00');

  expect((await keepAlive).status()).toBe(200);
  await expect(page.getByLabel('Full name')).toBeVisible();
});

test('a form refused for an ended session is saved after signing in', async ({
  page,
  server,
  practice,
}) => {
  await startTypingInvitation(page, server, practice);
  await page.getByLabel('Email').fill(`mei.${practice.email}`);
  await server.callDevRoute('POST', '/users/expire-sessions', { email: practice.email });
  await getButton(page, 'Create invitation link').click();

  await signInAgain(page, practice);
  await getButton(page, 'Create invitation link').click();

  await expect(getHeading(page, 'Send this link to Mei Tana')).toBeVisible();
});

test('the calendar works after signing in again', async ({ page, server, practice }) => {
  await page.clock.install();
  await signInOnWeb(page, server, practice);
  await expect(page.getByText('No appointments this week')).toBeVisible();
  await page.clock.fastForward('15:01');

  await signInAgain(page, practice);
  await page.locator('.fc-timegrid-slot-lane[data-time="10:00:00"]').click();

  await expect(page.getByLabel('Start time')).toHaveValue('10:00');
});

test('a tab follows another tab’s change of user', async ({ page, context, server, practice }) => {
  const otherLogin = await server.callDevRoute('POST', '/practices', { scenario: 'full' });
  await signInOnWeb(page, server, practice);
  await expect(page.getByText('All up to date')).toBeVisible();
  await expect(page.getByText('No appointments this week')).toBeVisible();
  const otherTab = await context.newPage();
  // Keeps the first tab from finding the session ended before the second one has begun.
  await page.route('**/auth/session', route => route.abort());
  await context.clearCookies();
  await signInOnWeb(otherTab, server, otherLogin);
  await page.unroute('**/auth/session');

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('link', { name: 'Hannah Lee Account' })).toBeVisible();
});

test('the menu at phone width leads to each page', async ({ page, server, practice }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await signInOnWeb(page, server, practice);

  await getButton(page, 'Open menu').press('Enter');
  await page.getByRole('link', { name: 'Audit log' }).press('Enter');

  await expect(getHeading(page, 'Audit log')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

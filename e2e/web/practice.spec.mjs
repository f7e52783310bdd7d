import { expect, test } from '../support/fixtures.mjs';
import {
  acceptInvitation,
  getButton,
  getHeading,
  openSidebarLink,
  postJson,
  signInOnWeb,
  signInPhone,
} from '../support/web.mjs';

const NEW_PASSWORD = 'paperbark river stone';

async function chooseMemberAction(page, displayName, action) {
  await getButton(page, `Manage ${displayName}`).press('Enter');
  await page.getByRole('menuitem', { name: action }).press('Enter');
}

async function submitInvitation(page, email) {
  await getButton(page, 'Invite a colleague').click();
  await page.getByLabel('Full name').fill('Mei Tanaka');
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
}

function getColleagueLogin(practice) {
  return { ...practice, email: practice.colleagueEmail };
}

test.beforeEach(({ page, server, practice }) => signInOnWeb(page, server, practice, 'practice'));

test('an invited colleague sets up an account without admin pages', async ({ page, practice }) => {
  await submitInvitation(page, `mei.${practice.email}`);

  await acceptInvitation(page, await page.getByLabel('Invitation link').inputValue(), NEW_PASSWORD);

  await expect(page.getByRole('link', { name: 'Mei Tanaka Account' })).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Calendar',
    'Clients',
    'Intake forms',
  ]);
});

test('an invitation’s token is in no requested URL', async ({ page, practice }) => {
  await submitInvitation(page, `mei.${practice.email}`);
  const link = await page.getByLabel('Invitation link').inputValue();
  const requestedText = [];
  page.on('request', request => requestedText.push(request.url(), request.headers().referer));

  await acceptInvitation(page, link, NEW_PASSWORD);

  expect(requestedText.join(' ')).toContain('/invitations/accept');
  expect(requestedText.join(' ')).not.toContain(new URL(link).hash.slice(1));
});

test('an email that has an account is refused beside the field', async ({ page, practice }) => {
  await submitInvitation(page, practice.colleagueEmail);

  await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/already has an account/);
});

test('a colleague who lost their password is invited again', async ({ page }) => {
  await chooseMemberAction(page, 'Sarah Whitford', 'Invite again');
  await getButton(page, 'Create new link').click();

  await acceptInvitation(page, await page.getByLabel('Invitation link').inputValue(), NEW_PASSWORD);

  await expect(page.getByRole('link', { name: 'Sarah Whitford Account' })).toBeVisible();
});

test('a locked colleague can be unlocked', async ({ page, server, practice }) => {
  await server.callDevRoute('POST', '/users/lock', { email: practice.colleagueEmail });

  await chooseMemberAction(page, 'Sarah Whitford', 'Unlock');

  await expect(page.getByText('Sarah Whitford can sign in again.')).toBeVisible();
  expect(await signInPhone(server, getColleagueLogin(practice))).toEqual(expect.any(String));
});

test('a deactivated colleague cannot sign in', async ({ page, server, practice }) => {
  await chooseMemberAction(page, 'Sarah Whitford', 'Deactivate');
  await getButton(page.getByRole('dialog'), 'Deactivate').click();
  await expect(page.getByText('Deactivated', { exact: true })).toBeVisible();

  const { email, password } = getColleagueLogin(practice);
  const device = { kind: 'web', deviceId: 'browser', deviceName: 'Browser' };
  const response = await postJson(server, '/auth/login', { email, password, ...device });

  expect(response.code).toBe('invalid_credentials');
});

test('a deactivated colleague’s appointments are one click away', async ({ page }) => {
  await chooseMemberAction(page, 'Sarah Whitford', 'Deactivate');
  await getButton(page.getByRole('dialog'), 'Deactivate').click();

  await page.getByRole('link', { name: /upcoming appointments to cancel or hand over/ }).click();

  await expect(page.getByLabel('Counsellor').locator(':checked')).toHaveText(
    'Sarah Whitford (deactivated)',
  );
});

test('deactivation warns of unapproved notes', async ({ page, context, server, practice }) => {
  await chooseMemberAction(page, 'Sarah Whitford', 'Make an admin');
  await expect(page.getByText('Sarah Whitford is now an admin.')).toBeVisible();
  await context.clearCookies();
  await signInOnWeb(page, server, getColleagueLogin(practice), 'practice');

  await chooseMemberAction(page, 'Hannah Lee', 'Deactivate');

  await expect(page.getByRole('dialog')).toContainText('They have 2 unapproved notes.');
});

test('an added crisis line can be dialled from the sidebar', async ({ page }) => {
  await getButton(page, 'Add a line').press('Enter');
  await page.keyboard.type('After hours');
  await page.keyboard.press('Tab');
  await page.keyboard.type('(02) 5550 1234');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Crisis lines saved.')).toBeVisible();

  await getButton(page, 'Crisis lines').click();

  await expect(page.getByRole('link', { name: 'After hours' })).toHaveAttribute(
    'href',
    'tel:0255501234',
  );
});

test('saved crisis lines keep their order, and leaving does not ask', async ({ page }) => {
  await getButton(page, 'Move 13YARN up').click();
  await getButton(page, 'Remove Lifeline').click();
  await getButton(page, 'Save crisis lines').click();
  await expect(page.getByText('Crisis lines saved.')).toBeVisible();

  await openSidebarLink(page, 'Calendar');
  await expect(getButton(page, 'New appointment')).toBeVisible();
  await openSidebarLink(page, 'Practice');

  await expect(page.getByLabel('Name of line 2')).toHaveValue('13YARN');
});

test('a crisis line without a number is refused beside the field', async ({ page }) => {
  await page.getByLabel('Phone number of line 2').fill('call us');

  await getButton(page, 'Save crisis lines').click();

  await expect(page.getByLabel('Phone number of line 2')).toHaveAccessibleDescription(
    /Enter a number/,
  );
});

test('leaving with unsaved crisis lines asks first', async ({ page }) => {
  await page.getByLabel('Name of line 2').fill('Lifeline Australia');

  await openSidebarLink(page, 'Calendar');
  await expect(getHeading(page, 'Leave without saving?')).toBeVisible();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Name of line 2')).toHaveValue('Lifeline Australia');
});

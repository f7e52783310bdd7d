import { expect, test } from '../support/fixtures.mjs';
import { getButton, signInOnWeb, signInPhone } from '../support/web.mjs';

test.use({ scenario: 'empty' });

const NEW_PASSWORD = 'paperbark river stone';

async function submitPasswordChange(page, currentPassword) {
  await getButton(page, 'Change password').press('Enter');
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByLabel('Repeat new password').fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
}

test('a changed password signs in', async ({ page, server, practice }) => {
  await signInOnWeb(page, server, practice, 'account');

  await submitPasswordChange(page, practice.password);

  await expect(page.getByText('Password changed.')).toBeVisible();
  const token = await signInPhone(server, { ...practice, password: NEW_PASSWORD });
  expect(token).toEqual(expect.any(String));
});

test('a wrong current password is refused beside its field', async ({ page, server, practice }) => {
  await signInOnWeb(page, server, practice, 'account');

  await submitPasswordChange(page, 'not the password');

  await expect(page.getByLabel('Current password')).toHaveAccessibleDescription(
    'That isn’t your current password.',
  );
});

test('a lost phone can be signed out', async ({ page, request, server, practice }) => {
  const headers = { Authorization: `Bearer ${await signInPhone(server, practice)}` };
  await signInOnWeb(page, server, practice, 'account');

  await getButton(page, 'Sign out iPhone 17').click();
  await getButton(page, 'Sign it out').click();

  await expect(getButton(page, 'Sign out iPhone 17')).toBeHidden();
  expect((await request.get(`${server.url}/practice`, { headers })).status()).toBe(401);
});

test('the chosen appearance outlasts a reload', async ({ page, server, practice }) => {
  await signInOnWeb(page, server, practice, 'account');

  await page.getByText('Dark', { exact: true }).click();
  await page.reload();

  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', 'dark');
});

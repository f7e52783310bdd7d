import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { chooseFile, exportRecord } from '../support/clients.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { getButton, getHeading, openSidebarLink, signInOnWeb } from '../support/web.mjs';

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

test.beforeEach(async ({ page, server, practice }) => {
  await signInOnWeb(page, server, practice, `clients/${practice.clientIds['Maya Okafor']}`);
  await expect(getHeading(page, 'Maya Okafor')).toBeVisible();
});

test('the browser history holds no name', async ({ page }) => {
  await expect(page).toHaveTitle('Client · Stillnote');
});

test('arrow keys move between the tabs', async ({ page }) => {
  await page.getByRole('tab', { name: 'Profile' }).focus();

  await page.keyboard.press('ArrowRight');

  await expect(getHeading(page, 'History')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Consents' })).toBeFocused();
});

test('an edited name shows in the client list', async ({ page }) => {
  await getButton(page, 'Edit details').click();
  await page.getByLabel('Full name').fill('Maya Okafor-Reid');
  await getButton(page, 'Save').click();

  await openSidebarLink(page, 'Clients');

  await expect(page.getByRole('link', { name: 'Maya Okafor-Reid' })).toBeVisible();
});

test('a closed file can be reopened', async ({ page }) => {
  await getButton(page, 'Close file').click();
  await getButton(page.getByRole('dialog'), 'Close file').click();
  await expect(page.getByText('This file is closed.')).toBeVisible();

  await getButton(page, 'Reopen file').click();

  await expect(page.getByRole('link', { name: 'Book a session' })).toBeVisible();
});

test('a renewed consent shows its new expiry and keeps its history', async ({ page }) => {
  await openTab(page, 'Consents');
  const consent = page.getByRole('group', { name: 'Recording consent' });
  await getButton(consent, 'Renew').click();
  await page.getByLabel('Valid until').fill('2099-06-30');

  await getButton(page, 'Record consent').click();

  await expect(consent).toContainText('Expires 30 Jun 2099');
  await expect(page.getByRole('region', { name: 'History' })).toContainText('Renewed');
});

test('a revoked consent shows as revoked', async ({ page }) => {
  await openTab(page, 'Consents');
  const consent = page.getByRole('group', { name: 'AI drafting consent' });
  await getButton(consent, 'Revoke').click();

  await getButton(page, 'Revoke consent').click();

  await expect(consent).toContainText('Revoked');
});

test('an uploaded image opens in a new tab', async ({ page }) => {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 120, height: 80 } });
  await openTab(page, 'Documents');
  await chooseFile(page, { name: 'Thư của Maya.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Add document').click();

  const popup = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Open Thư của Maya in a new tab' }).click();

  await expect((await popup).locator('img')).toHaveJSProperty('naturalWidth', 120);
});

test('a file over 25 MB is refused before it is sent', async ({ page }) => {
  await openTab(page, 'Documents');
  const buffer = Buffer.alloc(25 * 1024 * 1024 + 1);

  await chooseFile(page, { name: 'Scan.pdf', mimeType: 'application/pdf', buffer });

  await expect(page.getByRole('alert')).toContainText('larger than 25 MB');
});

test('an earlier summary opens with the keyboard', async ({ page }) => {
  await openTab(page, 'Summaries');
  await page.getByRole('button', { name: /Risk:/ }).last().focus();

  await page.keyboard.press('Enter');

  await expect(getHeading(page, 'Presenting concerns')).toHaveCount(2);
});

for (const [format, signature] of [
  ['PDF', '%PDF'],
  ['ZIP', 'PK\x03\x04'],
]) {
  test(`the record downloads as ${format}`, async ({ page }) => {
    const content = await readFile(await exportRecord(page, { format }));

    expect(content.toString('latin1', 0, signature.length)).toBe(signature);
  });
}

test('an export range that ends before it starts is refused', async ({ page }) => {
  await getButton(page, 'Export').click();
  await page.getByLabel('First day').fill('2026-03-02');
  await page.getByLabel('Last day').fill('2026-03-01');

  await getButton(page, 'Download').click();

  await expect(page.getByText('This is before the first day.')).toBeVisible();
});

test('a ZIP export names a document whose file is missing', async ({ page, server, practice }) => {
  await rm(path.join(server.env.DATA_DIRECTORY, 'documents', practice.practiceId), {
    recursive: true,
  });
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: 'ZIP', exact: true }).check();

  await getButton(page, 'Download').click();

  await expect(page.getByRole('alert')).toContainText('“GP referral” is missing or damaged');
});

test('an export after the session has ended asks for a sign-in', async ({
  page,
  server,
  practice,
}) => {
  await getButton(page, 'Export').click();
  await server.callDevRoute('POST', '/users/expire-sessions', { email: practice.email });

  await getButton(page, 'Download').click();

  await expect(getHeading(page, 'You’ve been signed out')).toBeVisible();
});

test('Enter in a new intake link does not replace it', async ({ page, server, practice }) => {
  await getButton(page, 'New intake link').click();
  await getButton(page, 'Create link').click();

  await page.getByRole('textbox', { name: 'Intake link' }).press('Enter');
  await getButton(page, 'Done').click();

  const forms = await server.queryDatabase('SELECT id FROM intake_forms WHERE practice_id = %s', [
    practice.practiceId,
  ]);
  expect(forms).toHaveLength(1);
});

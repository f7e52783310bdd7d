import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures.mjs';
import { chooseClient, getButton, signInOnWeb } from '../support/web.mjs';

const PAGE_SIZE = 50;

function getRows(page) {
  return page.getByRole('table').locator('tbody').getByRole('row');
}

test.beforeEach(({ page, server, practice }) => signInOnWeb(page, server, practice, 'audit-log'));

test('the client and action filters combine', async ({ page }) => {
  await chooseClient(page, 'Maya Okafor');
  await page.getByLabel('Action').selectOption('Approve');

  await expect(getRows(page)).toHaveText(Array(6).fill(/Approved a summary.*Maya Okafor/));
});

test('the person filter works by keyboard', async ({ page }) => {
  await page.getByLabel('Action').selectOption('Sign-in');
  await expect(getRows(page)).toHaveText([/Hannah Lee.*Signed in/]);

  await page.getByLabel('Person').press('End');

  await expect(page.getByText('No events match')).toBeVisible();
});

test('a date can be typed digit by digit', async ({ page }) => {
  await page.getByLabel('To', { exact: true }).pressSequentially('02022020');

  await expect(page.getByLabel('To', { exact: true })).toHaveValue('2020-02-02');
  await expect(page.getByText('No events match')).toBeVisible();
});

test('the date range includes its last day', async ({ page }) => {
  const today = await page.evaluate(() => new Date().toLocaleDateString('en-CA'));

  await page.getByLabel('Action').selectOption('Sign-in');
  await page.getByLabel('From', { exact: true }).fill(today);
  await page.getByLabel('To', { exact: true }).fill(today);

  await expect(getRows(page)).toHaveText([/Signed in/]);
});

test('older events load below the first page', async ({ page, server }) => {
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await page.request.get(`${server.url}/clients`);
  }
  await page.reload();
  await expect(getRows(page)).toHaveCount(PAGE_SIZE);

  await getButton(page, 'Show older events').click();

  await expect(getRows(page).filter({ hasText: 'Signed in' })).toHaveCount(1);
});

test('the CSV holds the filtered events', async ({ page }) => {
  await page.getByLabel('Action').selectOption('Sign-in');
  const download = page.waitForEvent('download');

  await getButton(page, 'Export CSV').click();

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toEqual([
    expect.stringMatching(/^Sequence,Time/),
    expect.stringMatching(/Hannah Lee,.*,signIn,session,/),
  ]);
});

test('Retry loads the log after a failure', async ({ page, server }) => {
  const isApiRequest = url => url.pathname === '/audit-log';
  await page.route(isApiRequest, route => route.abort());
  await page.goto(`${server.url}/app/audit-log?action=signIn`);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.unroute(isApiRequest);

  await getButton(page, 'Retry').click();

  await expect(getRows(page)).toHaveCount(1);
});

test('an event names its device', async ({ page }) => {
  await expect(getRows(page).filter({ hasText: 'Signed in' })).toContainText(/Chrome on \w+/);
});

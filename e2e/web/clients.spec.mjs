import { chooseFile, createCsvFile } from '../support/clients.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  getButton,
  getHeading,
  openSidebarLink,
  signInAgain,
  signInOnWeb,
} from '../support/web.mjs';

function getClientLinks(page) {
  return page.getByRole('main').getByRole('link', { name: /Next:|Nothing booked/ });
}

test.beforeEach(({ page, server, practice }) => signInOnWeb(page, server, practice, 'clients'));

test('search ignores accents and word order', async ({ page }) => {
  await page.getByLabel('Search by name').fill("o'neill siobhan");

  await expect(getClientLinks(page)).toHaveText([/Siobhán O’Neill/]);
});

test('search finds a closed file', async ({ page }) => {
  await page.getByLabel('Search by name').fill('Victor');

  await expect(getClientLinks(page)).toHaveText([/Victor Novak.*Closed/]);
});

test('a client is added with the keyboard alone', async ({ page }) => {
  await getButton(page, 'New client').focus();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Full name')).toBeFocused();
  await page.keyboard.type('Ruth <b>Adler</b>');
  await page.keyboard.press('Enter');

  await expect(getHeading(page, 'Ruth <b>Adler</b>')).toBeVisible();
});

test('closing the form returns focus to its button', async ({ page }) => {
  await getButton(page, 'New client').click();
  await expect(page.getByLabel('Full name')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'New client')).toBeFocused();
});

test('a failed save keeps what was typed', async ({ page, context }) => {
  await getButton(page, 'New client').click();
  await page.getByLabel('Full name').fill('Ruth Adler');
  await context.setOffline(true);

  await getButton(page, 'Add client').click();

  await expect(page.getByRole('dialog').getByText('can’t be reached')).toBeVisible();
  await expect(page.getByLabel('Full name')).toHaveValue('Ruth Adler');
});

test('an email address that only the server refuses is marked on its field', async ({ page }) => {
  await getButton(page, 'New client').click();
  await page.getByLabel('Full name').fill('Ruth Adler');
  await page.getByLabel('Email').fill('ruth..adler@example.com');

  await getButton(page, 'Add client').click();

  await expect(page.getByLabel('Email')).toHaveAttribute('aria-invalid', 'true');
});

test('a long list is paged', async ({ page }) => {
  const rows = Array.from({ length: 20 }, (_, index) => `Zed Young,1 Jan ${1950 + index}`);
  await page.getByRole('link', { name: 'Import' }).click();
  await chooseFile(page, createCsvFile(['Name,DOB', ...rows].join('\n')));
  await getButton(page, 'Import 20 clients').click();
  await expect(page.getByText('20 clients imported')).toBeVisible();
  await openSidebarLink(page, 'Clients');

  await getButton(page, 'Next page').click();

  await expect(getClientLinks(page)).toHaveCount(10);
});

test('Back from a record restores the search', async ({ page }) => {
  await page.getByLabel('Search by name').fill('Victor');
  await getClientLinks(page).click();
  await expect(getHeading(page, 'Victor Novak')).toBeVisible();

  await page.goBack();

  await expect(page.getByLabel('Search by name')).toHaveValue('Victor');
});

test('Back asks before discarding a changed form', async ({ page }) => {
  await openSidebarLink(page, 'Intake forms');
  await expect(getHeading(page, 'Intake forms')).toBeVisible();
  await openSidebarLink(page, 'Clients');
  await getButton(page, 'New client').click();
  await page.getByLabel('Full name').pressSequentially('Ruth Adler');

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Full name')).toHaveValue('Ruth Adler');
});

test('a failed save raises no uncaught error', async ({ page, context }) => {
  await getButton(page, 'New client').click();
  await page.getByLabel('Full name').fill('Ruth Adler');
  await context.setOffline(true);

  await getButton(page, 'Add client').click();

  await expect(page.getByRole('alert')).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});

test('a client typed before the session ended opens once added', async ({
  page,
  server,
  practice,
}) => {
  await getButton(page, 'New client').click();
  await page.getByLabel('Full name').fill('Ruth Adler');
  await server.callDevRoute('POST', '/users/expire-sessions', { email: practice.email });
  await getButton(page, 'Add client').click();
  await signInAgain(page, practice);

  await getButton(page, 'Add client').click();

  await expect(getHeading(page, 'Ruth Adler')).toBeVisible();
});

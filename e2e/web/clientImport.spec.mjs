import { chooseFile, CLIENT_CSV, createCsvFile } from '../support/clients.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { getButton, signInOnWeb } from '../support/web.mjs';

async function previewWithDayFirst(page) {
  await chooseFile(page, createCsvFile(CLIENT_CSV));
  await page.getByLabel('9 March (day first)').check();
}

test.beforeEach(({ page, server, practice }) =>
  signInOnWeb(page, server, practice, 'clients/import'),
);

test('ambiguous dates block the import until the question is answered', async ({ page }) => {
  await chooseFile(page, createCsvFile(CLIENT_CSV));
  await expect(getButton(page, 'Import clients')).toBeDisabled();

  await page.getByLabel('3 September (month first)').check();

  await expect(page.getByRole('row', { name: 'Phượng Nguyễn' })).toContainText('3 Sep 1984');
});

test('the preview says why each row is left out', async ({ page }) => {
  await previewWithDayFirst(page);

  await expect(page.getByRole('row', { name: 'Maya' })).toContainText(
    'Already one of your clients',
  );
  await expect(page.getByRole('row', { name: 'Omar' })).toContainText('isn’t an email address');
});

test('the preview is filtered with the keyboard', async ({ page }) => {
  await previewWithDayFirst(page);
  await page.getByRole('radio', { name: 'All (4)' }).focus();

  await page.keyboard.press('ArrowLeft');

  await expect(page.getByRole('row')).toHaveText([/^Row/, /Omar Farouk/]);
});

test('imported clients appear in the client list', async ({ page }) => {
  await previewWithDayFirst(page);

  await getButton(page, 'Import 2 clients').click();
  await page.getByRole('link', { name: 'Go to clients' }).click();

  await expect(page.getByRole('link', { name: 'Zoë Lindqvist' })).toBeVisible();
});

test('unknown column names are mapped by the user', async ({ page }) => {
  await chooseFile(page, createCsvFile('Mã,Họ tên\n17,Trần Văn Đức'));

  await page.getByLabel('Row with the column names').selectOption('Row 1: Mã, Họ tên');
  await page.getByLabel('Full name').selectOption('Họ tên');

  await expect(page.getByRole('row', { name: 'Trần Văn Đức' })).toContainText('Ready');
});

test('a file that is not UTF-8 gets instructions for saving it', async ({ page }) => {
  await chooseFile(page, createCsvFile('Name\nZoë', 'latin1'));

  await expect(page.getByRole('alert')).toContainText('Save As, then “CSV UTF-8”');
});

import { expect } from '@playwright/test';

import {
  chooseFile,
  CLIENT_CSV,
  completeIntakeForm,
  createCsvFile,
  createIntakeLink,
  openIntakeReview,
} from './clients.mjs';
import { getButton, getHeading, openSidebarLink } from './web.mjs';

const LONG_NAME = 'Alexandria Catherine Wijesinghe-Montgomery de Albuquerque Sá';

function getRecordPath(fullName, tab = 'profile') {
  return practice => `clients/${practice.clientIds[fullName]}/${tab}`;
}

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Visits the loading and error states of the API request that matches `pattern`. */
async function visitRequestStates(page, pattern, name, visit) {
  const isMatch = url => pattern.test(url.pathname);
  const pendingRoute = new Promise(resolve => page.route(isMatch, resolve));
  await page.reload();
  const route = await pendingRoute;
  await expect(page.getByRole('status', { name: 'Loading', exact: true })).toBeVisible();
  await visit(`${name}-loading`);
  await route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await visit(`${name}-error`);
  await page.unroute(isMatch);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Retry')).toBeHidden();
}

async function visitDialog(page, button, name, visit) {
  await button.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await visit(name);
  await page.keyboard.press('Escape');
}

/**
 * Every state of the client, import and intake pages, for the accessibility and screenshot specs.
 * Each walk starts signed in at `getPath(practice)` and calls `visit(name, options?)` in each state.
 */
export const CLIENT_PAGE_WALKS = [
  {
    title: 'client list',
    getPath: () => 'clients',
    async walk(page, visit) {
      await expectText(page, 'Maya Okafor');
      await visit('clients');
      await page.getByLabel('Search by name').fill('zzz');
      await visit('clients-no-match');
      await getButton(page, 'New client').click();
      await page.getByLabel('Full name').fill('maya okafor');
      await page.getByLabel('Email').fill('maya@');
      await getButton(page, 'Add client').click();
      await visit('client-new');
      await visitRequestStates(page, /^\/clients$/, 'clients', visit);
    },
  },
  {
    title: 'empty practice',
    scenario: 'empty',
    getPath: () => 'clients',
    async walk(page, visit) {
      await expectText(page, 'No clients yet');
      await visit('clients-empty');
      await openSidebarLink(page, 'Intake forms');
      await expectText(page, 'No intake forms yet');
      await visit('intake-forms-empty');
      await visitRequestStates(page, /^\/intake-forms$/, 'intake-forms', visit);
    },
  },
  {
    title: 'client profile',
    getPath: getRecordPath('Maya Okafor'),
    async walk(page, visit) {
      await expectText(page, 'Not sent yet');
      await visit('client-profile', { fullPage: true });
      await visitDialog(page, getButton(page, 'Export'), 'client-export', visit);
      await visitDialog(page, getButton(page, 'Close file'), 'client-close', visit);
      await visitRequestStates(page, /^\/clients\/[^/]+$/, 'client', visit);
    },
  },
  {
    title: 'client tabs',
    getPath: getRecordPath('Maya Okafor', 'consents'),
    async walk(page, visit) {
      await expect(getHeading(page, 'History')).toBeVisible();
      await visit('client-consents', { fullPage: true });
      await visitDialog(page, getButton(page, 'Renew').first(), 'client-consent-grant', visit);
      await page.getByRole('tab', { name: 'Documents' }).click();
      await expectText(page, 'GP referral');
      await visit('client-documents');
      await chooseFile(page, {
        name: 'Letter.pdf',
        mimeType: 'text/plain',
        buffer: Buffer.from('x'),
      });
      await getButton(page, 'Add document').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await visit('client-upload-refused');
      await getButton(page, 'Cancel').click();
      await page.getByRole('tab', { name: 'Summaries' }).click();
      await expect(getHeading(page, 'Presenting concerns')).toBeVisible();
      await visit('client-summaries', { fullPage: true });
    },
  },
  {
    title: 'empty client tabs',
    scenario: 'empty',
    getPath: () => 'clients',
    async walk(page, visit) {
      await getButton(page, 'New client').click();
      await page.getByLabel('Full name').fill(LONG_NAME);
      await getButton(page, 'Add client').click();
      await expectText(page, 'Not sent yet');
      await visit('client-profile-empty');
      for (const tab of ['consents', 'documents', 'summaries']) {
        await page.getByRole('tab', { name: tab }).click();
        await expectText(page, `No ${tab} yet`);
        await visit(`client-${tab}-empty`);
      }
    },
  },
  {
    title: 'import',
    getPath: () => 'clients/import',
    async walk(page, visit) {
      await expectText(page, 'Drop a CSV file here');
      await visit('import');
      await chooseFile(page, createCsvFile('Name\nZoë', 'latin1'));
      await expectText(page, 'This file can’t be imported');
      await visit('import-refused');
      await getButton(page, 'Choose another file').click();
      await chooseFile(page, createCsvFile(CLIENT_CSV));
      await expectText(page, 'Choose how the dates are written.');
      await visit('import-date-question');
      await page.getByLabel('9 March (day first)').check();
      await expect(getButton(page, 'Import 2 clients')).toBeEnabled();
      await visit('import-preview', { fullPage: true });
      await getButton(page, 'Import 2 clients').click();
      await expectText(page, '2 clients imported');
      await visit('import-done');
    },
  },
  {
    title: 'intake form',
    getPath: getRecordPath('Maya Okafor'),
    async walk(page, visit) {
      const url = await createIntakeLink(page);
      await page.goto(url);
      await expect(getButton(page, 'Send form')).toBeVisible();
      await visit('intake', { fullPage: true });
      await getButton(page, 'Send form').click();
      await visit('intake-incomplete', { fullPage: true });
      await visitRequestStates(page, /^\/intake\/open$/, 'intake', visit);
      await completeIntakeForm(page, url, { fullName: 'Maya Okafor' });
      await visit('intake-sent');
      await page.reload();
      await expectText(page, 'This form has been sent');
      await visit('intake-used');
    },
  },
  {
    title: 'intake review',
    getPath: getRecordPath('Maya Okafor'),
    async walk(page, visit) {
      const clientPage = await page.context().newPage();
      const answers = { fullName: 'Maya Okafor', agreesToRecording: false };
      await completeIntakeForm(clientPage, await createIntakeLink(page), answers);
      await clientPage.close();
      await openSidebarLink(page, 'Intake forms');
      await expect(getHeading(page, 'To review')).toBeVisible();
      await getButton(page, 'New intake link').click();
      await page.getByRole('combobox', { name: 'Client' }).fill('Daniel');
      await page.getByRole('option', { name: 'Daniel Costa' }).click();
      await getButton(page, 'Create link').click();
      await expect(getButton(page, 'Copy link')).toBeFocused();
      await visit('intake-link');
      await getButton(page, 'Done').click();
      await visit('intake-forms');
      await openIntakeReview(page, 'Maya Okafor');
      await visit('intake-review', { fullPage: true });
      await visitRequestStates(page, /^\/intake-forms\/[^/]+$/, 'intake-review', visit);
    },
  },
];

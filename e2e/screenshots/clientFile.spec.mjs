import { editResponses, failRequests, holdRequests } from '../support/apiOverrides.mjs';
import { captureWhenShown } from '../support/captureWhenShown.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { capturePhoneState, emulateSafeAreas } from '../support/screenshots.mjs';

// Chromium's PDF viewer reports no event when it has drawn a page.
const VIEWER_RENDER_DELAY_MS = 3000;
const MAIN_SCREEN = { isMainScreen: true };

test.beforeEach(({ page }) => emulateSafeAreas(page));

function searchClients(phone, query) {
  return phone.page.getByRole('textbox', { name: 'Search by name' }).fill(query);
}

async function openClientFile(phone, name, tab) {
  await phone.tapTab('Clients');
  await searchClients(phone, name);
  await phone.tapButton(new RegExp(`^${name}`));
  if (tab) {
    await phone.tapTab(tab);
  }
}

test('clients', async ({ phone }) => {
  await phone.signIn();
  await phone.tapTab('Clients');
  await captureWhenShown(phone, ' active', 'clients-list', MAIN_SCREEN);

  await searchClients(phone, 'no');
  await captureWhenShown(phone, 'Closed', 'clients-search');

  await searchClients(phone, 'zzz');
  await captureWhenShown(phone, 'No matching clients', 'clients-no-match');
});

test('clients that are loading, failed and offline', async ({ page, phone }) => {
  const abortRequests = await holdRequests(page, '/clients');
  await phone.signIn();
  await phone.tapTab('Clients');
  await capturePhoneState(page, 'clients-loading');

  await abortRequests();
  await captureWhenShown(phone, 'isn’t saved on this phone', 'clients-offline');

  await failRequests(page, '/clients');
  await phone.tapButton('Retry');
  await captureWhenShown(phone, 'didn’t load', 'clients-failed');
});

test('full file', async ({ phone }) => {
  await phone.signIn();
  await openClientFile(phone, 'Maya Okafor');
  await captureWhenShown(phone, 'Emergency contact', 'client-profile', MAIN_SCREEN);

  await phone.tapTab('Consents');
  await captureWhenShown(phone, 'AI drafting', 'client-consents-valid');

  await phone.tapTab('Documents');
  await captureWhenShown(phone, 'GP referral', 'client-documents', MAIN_SCREEN);

  await phone.tapTab('Summaries');
  await captureWhenShown(phone, 'risk ratings', 'client-summaries', MAIN_SCREEN);

  await phone.control('setConnected', false);
  await captureWhenShown(phone, 'Last updated', 'client-cached');
});

test('empty file', async ({ page, phone }) => {
  await editResponses(page, '/clients/[^/]+', file => ({
    ...file,
    dateOfBirth: null,
    emergencyContact: '',
    email: '',
    phone: '',
    consents: [],
    documents: [],
    summaries: [],
  }));
  await phone.signIn();
  await openClientFile(phone, 'Alexandria');
  await captureWhenShown(phone, 'Not recorded', 'client-profile-empty', MAIN_SCREEN);

  await phone.tapTab('Consents');
  await captureWhenShown(phone, 'Not given', 'client-consents-missing', MAIN_SCREEN);

  await phone.tapTab('Documents');
  await captureWhenShown(phone, 'No documents', 'client-documents-empty');

  await phone.tapTab('Summaries');
  await captureWhenShown(phone, 'No summaries yet', 'client-summaries-empty');
});

test('consent states and a high rating', async ({ phone }) => {
  const states = [
    ['Grace Kim', 'Consents', 'Expires soon', 'client-consents-expiring'],
    ['Jo Russo', 'Consents', 'Expired', 'client-consents-expired'],
    ['Noah Papadopoulos', 'Consents', 'Revoked', 'client-consents-revoked'],
    ['Siobhán', 'Summaries', 'Risk: high', 'client-summaries-high'],
  ];
  await phone.signIn();
  for (const [clientName, tab, text, name] of states) {
    await openClientFile(phone, clientName, tab);
    await captureWhenShown(phone, text, name);
    await phone.tapButton('Back');
  }
});

test('file that was never cached', async ({ page, phone }) => {
  await phone.signIn();
  await expect(phone.getText('Can record')).toBeVisible();
  const abortRequests = await holdRequests(page, '/clients/[^/]+');
  await openClientFile(phone, 'Wendy Clarke');
  await capturePhoneState(page, 'client-loading');

  await abortRequests();
  await captureWhenShown(phone, 'isn’t saved on this phone', 'client-never-cached');

  await failRequests(page, '/clients/[^/]+');
  await phone.tapButton('Retry');
  await captureWhenShown(phone, 'This file didn’t load', 'client-failed');
});

test('documents', async ({ page, phone }) => {
  await editResponses(page, '/clients/[^/]+', file => ({
    ...file,
    documents: file.documents.flatMap(document => [
      document,
      { ...document, id: `${document.id}-copy`, title: 'Court letter', mimeType: 'image/tiff' },
    ]),
  }));
  await phone.signIn();
  await openClientFile(phone, 'Maya Okafor', 'Documents');

  for (const [title, name] of [
    [/^GP referral/, 'document-pdf'],
    [/^Sleep diary/, 'document-image'],
    [/^Court letter/, 'document-unsupported'],
  ]) {
    await phone.getButton(title).first().click();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await page.waitForTimeout(VIEWER_RENDER_DELAY_MS);
    await capturePhoneState(page, name);
    await phone.tapButton('Back');
  }

  await failRequests(page, '/documents/[^/]+/content');
  await phone.tapButton(/^GP referral/);
  await captureWhenShown(phone, 'This document didn’t open', 'document-failed');

  await phone.control('setConnected', false);
  await captureWhenShown(phone, 'Documents need a connection', 'document-offline');

  await phone.control('setConnected', true);
  await holdRequests(page, '/documents/[^/]+/content');
  await phone.tapButton('Retry');
  await capturePhoneState(page, 'document-loading');
});

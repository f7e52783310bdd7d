import { failRequests, holdRequests } from '../support/apiOverrides.mjs';
import { captureWhenShown } from '../support/captureWhenShown.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { capturePhoneState, emulateSafeAreas } from '../support/screenshots.mjs';
import { openLatestSummary, openSession } from '../support/sessionFlow.mjs';

const NOTE_PATH = '/notes/[^/]+';

test.beforeEach(({ page }) => emulateSafeAreas(page));

test('a note that is loading', async ({ page, phone }) => {
  await holdRequests(page, NOTE_PATH);
  await phone.signIn();
  await openSession(phone, 'Liam Walsh');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capturePhoneState(page, 'note-loading');
});

test('a note that failed to load, and offline', async ({ page, phone }) => {
  await failRequests(page, NOTE_PATH);
  await phone.signIn();
  await openSession(phone, 'Liam Walsh');
  await captureWhenShown(phone, 'This note didn’t load', 'note-failed');

  await phone.control('setConnected', false);
  await captureWhenShown(phone, 'This note needs a connection', 'note-offline');
});

test('consent that cannot be checked', async ({ page, phone }) => {
  await failRequests(page, '/clients/[^/]+');
  await phone.signIn();
  await openSession(phone);
  await captureWhenShown(phone, 'Consent can’t be checked', 'capture-consent-unknown');
});

test('a cached summary', async ({ page, phone }) => {
  await failRequests(page, NOTE_PATH);
  await phone.signIn();
  await openLatestSummary(phone, 'Maya Okafor');
  await captureWhenShown(phone, 'This is the copy on your phone', 'summary-cached');
});

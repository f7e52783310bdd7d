import { failRequests } from '../support/apiOverrides.mjs';
import { captureWhenShown } from '../support/captureWhenShown.mjs';
import {
  DRAFTED_CLIENT,
  editDraft,
  killAndReopen,
  NEXT_CLIENT,
  reconnectAndOpenConflict,
  recordAndRate,
  revokeRecordingConsent,
  showOtherVersion,
  syncDay,
  test,
} from '../support/offlineFlow.mjs';
import { emulateSafeAreas } from '../support/screenshots.mjs';
import { openSession } from '../support/sessionFlow.mjs';

const MAIN_SCREEN = { isMainScreen: true };

test.beforeEach(async ({ page, phone }) => {
  await emulateSafeAreas(page);
  await syncDay(phone);
  await phone.control('setConnected', false);
});

test('consent refused', async ({ phone, server, practice }) => {
  await revokeRecordingConsent(server, practice.clientIds[NEXT_CLIENT]);
  await recordAndRate(phone, NEXT_CLIENT);
  await reconnectAndOpenConflict(phone, NEXT_CLIENT);
  await captureWhenShown(phone, 'can’t be kept', 'conflict-consent', MAIN_SCREEN);
  await phone.tapButton('Write it yourself');
  await captureWhenShown(phone, 'Erase the recorded words?', 'conflict-confirm');
});

test('second note, with a long name', async ({ phone, otherPhone }) => {
  const otherText = 'Started typing here before the other phone was charged.';
  await recordAndRate(phone, 'Alexandria');
  await otherPhone.createNote('Alexandria', otherText);
  await reconnectAndOpenConflict(phone, 'Alexandria');
  await showOtherVersion(phone);
  await captureWhenShown(phone, otherText, 'conflict-second-note');
});

test('edited elsewhere, then offline', async ({ phone, otherPhone }) => {
  await editDraft(phone);
  await otherPhone.editPlan(DRAFTED_CLIENT, 'Two short walks this week. Review in a fortnight.');
  await reconnectAndOpenConflict(phone, DRAFTED_CLIENT);
  await captureWhenShown(phone, 'Differs', 'conflict-edited', MAIN_SCREEN);
  await phone.control('setConnected', false);
  await killAndReopen(phone);
  await openSession(phone, DRAFTED_CLIENT);
  await captureWhenShown(phone, 'Connect to see the other version', 'conflict-offline');
});

test('approved elsewhere', async ({ phone, otherPhone }) => {
  await editDraft(phone);
  await otherPhone.approveNote(DRAFTED_CLIENT);
  await reconnectAndOpenConflict(phone, DRAFTED_CLIENT);
  await captureWhenShown(phone, 'already approved', 'conflict-approved');
});

test('discarded elsewhere', async ({ phone, otherPhone }) => {
  await editDraft(phone);
  await otherPhone.discardNote(DRAFTED_CLIENT);
  await reconnectAndOpenConflict(phone, DRAFTED_CLIENT);
  await captureWhenShown(phone, 'discarded on another phone', 'conflict-discarded');
});

test('another refusal', async ({ page, phone }) => {
  await recordAndRate(phone, NEXT_CLIENT);
  await failRequests(page, '/notes', { status: 422, code: 'invalid_request' });
  await reconnectAndOpenConflict(phone, NEXT_CLIENT);
  await captureWhenShown(phone, 'couldn’t be sent', 'conflict-refused');
});

test('storage failure', async ({ page, phone }) => {
  await page.evaluate(() => {
    window.phoneServices.storage.setItem = () => Promise.reject(new Error('The disk is full'));
  });
  await editDraft(phone);
  await captureWhenShown(phone, 'This phone can’t save', 'today-storage-failure');
});

import { editResponses, failRequests, holdRequests } from '../support/apiOverrides.mjs';
import { captureWhenShown } from '../support/captureWhenShown.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { capturePhoneState, emulateSafeAreas } from '../support/screenshots.mjs';
import { openSession, recordSession, startRecording } from '../support/sessionFlow.mjs';

const HOUR_MS = 60 * 60 * 1000;

test.beforeEach(({ page }) => emulateSafeAreas(page));

async function finishSessionOffline(phone) {
  await expect(phone.getText('Can record')).toBeVisible();
  await phone.control('setConnected', false);
  await recordSession(phone);
  await phone.tapButton('Finish later');
}

/** Runs in the page. Holds the speech model's download at 40%. */
function stallModelDownload() {
  const { recognizer } = window.phoneServices;
  recognizer.onDownloadProgress = reportProgress => {
    recognizer.downloadModel = () => new Promise(() => reportProgress(0.4));
    return () => {};
  };
}

test('full day', async ({ page, phone }) => {
  await phone.signIn();
  await captureWhenShown(phone, 'Can record', 'today-full', { isMainScreen: true });

  await phone.tapButton(/^Last session/);
  await captureWhenShown(phone, 'Risk: ', 'today-last-session');

  await page.mouse.wheel(0, 900);
  await capturePhoneState(page, 'today-schedule', { isMainScreen: true });
});

test('long name', async ({ page, phone }) => {
  await editResponses(page, '/today', today => ({
    ...today,
    appointments: today.appointments.filter(({ client }) => client.fullName.length > 50),
  }));
  await phone.signIn();
  await captureWhenShown(phone, 'Can record', 'today-long-name', { isMainScreen: true });
});

test('day finished', async ({ page, phone }) => {
  await editResponses(page, '/today', today => ({
    ...today,
    appointments: today.appointments.map(appointment => ({ ...appointment, status: 'done' })),
  }));
  await phone.signIn();
  await captureWhenShown(phone, 'No more sessions today', 'today-finished');
});

test('no sessions today', async ({ page, phone }) => {
  await editResponses(page, '/today', today => ({ ...today, appointments: [] }));
  await phone.signIn();
  await captureWhenShown(phone, 'Nothing is booked', 'today-no-sessions');
});

test('sign-in ends before the last session', async ({ page, phone }) => {
  const expiresAt = new Date(Date.now() + 3 * HOUR_MS).toISOString();
  await editResponses(page, '/auth/mfa', session => ({ ...session, expiresAt }));
  await phone.signIn();
  await captureWhenShown(phone, 'Can record', 'today-sign-in-expiring');
});

test('loading and failed', async ({ page, phone }) => {
  const abortRequests = await holdRequests(page, '/today');
  await phone.signIn();
  await capturePhoneState(page, 'today-loading');

  await abortRequests();
  await captureWhenShown(phone, 'You’re offline', 'today-never-cached');

  await failRequests(page, '/today');
  await phone.tapButton('Retry');
  await captureWhenShown(phone, 'didn’t load', 'today-failed');
});

test('cached, with a note on this phone only', async ({ page, phone }) => {
  await phone.signIn();
  await finishSessionOffline(phone);
  await captureWhenShown(phone, 'On this phone only', 'today-offline', { isMainScreen: true });

  await failRequests(page, '/notes', { status: 409, code: 'recording_consent_required' });
  await phone.control('setConnected', true);
  await captureWhenShown(phone, 'Couldn’t send', 'today-note-refused');
});

test('unfinished recording', async ({ page, phone }) => {
  await phone.signIn();
  await openSession(phone);
  await startRecording(phone);
  await phone.control('recognizer.finishScript');
  await phone.tapButton('Pause');
  await page.reload();
  await captureWhenShown(phone, 'Resume or finish', 'today-unfinished-recording');
});

test('settings', async ({ phone }) => {
  await phone.signIn();
  await phone.tapTab('Settings');
  await captureWhenShown(phone, 'Up to date', 'settings-synced', { isMainScreen: true });

  await phone.tapTab('Today');
  await finishSessionOffline(phone);
  await phone.tapTab('Settings');
  await captureWhenShown(phone, 'waiting to send', 'settings-pending');

  await phone.tapButton('Sign out');
  await captureWhenShown(phone, 'Sign out anyway', 'settings-sign-out-warning');
});

test('speech model', async ({ page, phone }) => {
  await phone.signIn();
  await phone.control('setSpeechAvailability', 'modelRequired');
  await page.evaluate(stallModelDownload);
  await phone.tapTab('Settings');
  await captureWhenShown(phone, 'Not ready', 'settings-speech-model-required');

  await phone.tapButton('Download speech model');
  await captureWhenShown(phone, 'Downloading', 'settings-speech-model-downloading');
});

test.describe('new practice', () => {
  test.use({ scenario: 'empty' });

  test('empty calendar and no clients', async ({ phone }) => {
    await phone.signIn();
    await captureWhenShown(phone, 'Your calendar is empty', 'today-empty-calendar');

    await phone.tapTab('Clients');
    await captureWhenShown(phone, 'No clients yet', 'clients-none');
  });
});

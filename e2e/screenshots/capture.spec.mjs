import { expect, test } from '../support/fixtures.mjs';
import { capturePhoneState, emulateSafeAreas } from '../support/screenshots.mjs';
import { getField, openSession, SCRIPTED_QUOTE, startRecording } from '../support/sessionFlow.mjs';

const MINUTE_MS = 60_000;
const SPOKEN_LINES = [
  'How have the nights been since we last spoke?',
  'I wake at three and just lie there listening for him.',
  SCRIPTED_QUOTE,
];

test.beforeEach(async ({ page, phone }) => {
  await page.clock.install();
  await emulateSafeAreas(page);
  await phone.signIn();
  await phone.control('recognizer.setScriptInterval', null);
});

async function recordLines(phone, clientName) {
  await openSession(phone, clientName);
  await startRecording(phone);
  await phone.page.clock.fastForward(23 * MINUTE_MS);
  await phone.page.clock.runFor(1000);
  for (const line of SPOKEN_LINES) {
    await phone.control('recognizer.emitFinal', line);
    await phone.page.clock.runFor(13_000);
  }
  await phone.control('recognizer.emitPartial', 'My sister has been coming round on');
  await phone.page.clock.runFor(2000);
}

test('ready', async ({ page, phone }) => {
  await openSession(phone);
  await expect(phone.getButton('Start recording')).toBeVisible();
  await capturePhoneState(page, 'capture-ready');
});

test('listening, hidden, paused and discarding', async ({ page, phone }) => {
  await recordLines(phone);
  await page.getByRole('checkbox', { name: SCRIPTED_QUOTE }).click();
  await capturePhoneState(page, 'capture-listening', { isMainScreen: true });

  await phone.tapButton('Back');
  await capturePhoneState(page, 'capture-confirm-leave');
  await phone.tapButton('Stay here');

  await phone.tapButton('Hide transcript');
  await capturePhoneState(page, 'capture-transcript-hidden');
  await phone.tapButton('Show transcript');

  await phone.tapButton('Pause');
  await capturePhoneState(page, 'capture-paused');

  await phone.tapButton('Stop and discard');
  await capturePhoneState(page, 'capture-confirm-discard');
});

test('interrupted, with a long name', async ({ page, phone }) => {
  await recordLines(phone, 'Alexandria');
  await phone.control('recognizer.emitInterruption', 'call');
  await expect(phone.getButton('Resume')).toBeVisible();
  await capturePhoneState(page, 'capture-interrupted', { isMainScreen: true });
});

test('reopened after a kill', async ({ page, phone }) => {
  await recordLines(phone);
  await page.reload();
  await phone.tapButton(/^Resume or finish/);
  await expect(phone.getButton('Stop')).toBeVisible();
  await capturePhoneState(page, 'capture-reopened');
});

test('no speech heard', async ({ page, phone }) => {
  await openSession(phone);
  await startRecording(phone);
  await page.clock.fastForward(MINUTE_MS);
  await expect(phone.getText('No speech heard')).toBeVisible();
  await capturePhoneState(page, 'capture-no-speech');
});

test('stalled', async ({ page, phone }) => {
  await recordLines(phone);
  await phone.control('recognizer.emitFinal', 'My sister has been coming round on Sundays.');
  await page.evaluate(() => {
    for (let sampleCount = 0; sampleCount < 300; sampleCount += 1) {
      window.phoneControls.recognizer.emitLevel(0.9);
    }
  });
  await expect(phone.getText('Nothing is being transcribed')).toBeVisible();
  await capturePhoneState(page, 'capture-stalled');
});

test('near and at 120 minutes', async ({ page, phone }) => {
  await recordLines(phone);
  await page.clock.fastForward(92 * MINUTE_MS);
  await phone.control('recognizer.emitFinal', 'We are nearly out of time.');
  await expect(phone.getText('Recording stops in')).toBeVisible();
  await capturePhoneState(page, 'capture-near-limit');

  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(phone.getButton('Continue')).toBeVisible();
  await capturePhoneState(page, 'capture-at-limit');
});

test('no consent and typed notes', async ({ page, phone }) => {
  await openSession(phone, 'Jo Russo');
  await expect(phone.getHeading('This session can’t be recorded')).toBeVisible();
  await capturePhoneState(page, 'capture-no-consent', { isMainScreen: true });

  await phone.tapButton('Type notes');
  await getField(phone, 'Session notes').fill(
    'Nightmares are down to twice a week. Jo drove past the intersection on Thursday.\nI felt shaky, but I did it.\nPractised grounding. Will repeat the drive with a friend.',
  );
  await capturePhoneState(page, 'capture-typed-notes', { isMainScreen: true });
});

test('permission refused', async ({ page, phone }) => {
  await phone.control('setPermissionResult', 'denied');
  await openSession(phone);
  await phone.tapButton('Start recording');
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await capturePhoneState(page, 'capture-permission-refused');
});

test('speech model download', async ({ page, phone }) => {
  await phone.control('setSpeechAvailability', 'modelRequired');
  await openSession(phone);
  await expect(phone.getButton('Download')).toBeVisible();
  await capturePhoneState(page, 'capture-model-required');

  await phone.tapButton('Download');
  await page.clock.runFor(900);
  await capturePhoneState(page, 'capture-model-downloading');
});

test('phone unsupported', async ({ page, phone }) => {
  await phone.control('setSpeechAvailability', 'unsupportedSystem');
  await openSession(phone);
  await expect(phone.getHeading('This phone can’t record')).toBeVisible();
  await capturePhoneState(page, 'capture-unsupported');
});

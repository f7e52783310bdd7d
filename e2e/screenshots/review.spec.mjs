import { expect, test } from '../support/fixtures.mjs';
import { PHONE_VIEWPORT } from '../support/phone.mjs';
import { capturePhoneState, emulateSafeAreas } from '../support/screenshots.mjs';
import {
  answerRiskItem,
  approveSummary,
  attachQuote,
  continueToSummary,
  getField,
  openLatestSummary,
  openSession,
  rateRisk,
  recordSession,
  speakScriptOverTime,
  startRecording,
  stopRecording,
} from '../support/sessionFlow.mjs';

const KEYBOARD_HEIGHT = 336;

test.beforeEach(async ({ page, phone }) => {
  await page.clock.install();
  await emulateSafeAreas(page);
  await phone.signIn();
});

async function completeRiskScreen(phone, rating) {
  await answerRiskItem(phone, 'Hopelessness', 'Yes');
  await answerRiskItem(phone, 'Self-harm thoughts', 'No');
  await rateRisk(phone, rating);
  await attachQuote(phone);
}

async function recordAndRate(phone, { clientName, rating = 'Moderate' } = {}) {
  await recordSession(phone, { clientName });
  await completeRiskScreen(phone, rating);
}

test('draft, sources, transcript and confirmations', async ({ page, phone }) => {
  await phone.control('recognizer.setScriptInterval', null);
  await openSession(phone);
  await startRecording(phone);
  await speakScriptOverTime(phone);
  await stopRecording(phone);
  await completeRiskScreen(phone, 'Moderate');
  await continueToSummary(phone);
  await capturePhoneState(page, 'review-draft', { isMainScreen: true });

  await phone.tapButton(/sources for Session content$/);
  await capturePhoneState(page, 'review-sources', { isMainScreen: true });
  await phone.tapButton('Read the transcript');
  await capturePhoneState(page, 'review-transcript');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await getField(phone, 'Plan').scrollIntoViewIfNeeded();
  await capturePhoneState(page, 'review-risk-section', { isMainScreen: true });

  // The browser has no keyboard, so the viewport shrinks by its height.
  await page.setViewportSize({
    ...PHONE_VIEWPORT,
    height: PHONE_VIEWPORT.height - KEYBOARD_HEIGHT,
  });
  await getField(phone, 'Plan').fill(
    'Use the breathing at night. Phone check-in on the twentieth.',
  );
  await capturePhoneState(page, 'review-editing');
  await page.setViewportSize(PHONE_VIEWPORT);

  await phone.tapButton('Regenerate');
  await capturePhoneState(page, 'review-confirm-regenerate');
  await phone.tapButton('Keep my edits');
  await phone.tapButton('Discard');
  await capturePhoneState(page, 'review-confirm-discard');
});

test('flagged and removed sentences, with a long name', async ({ page, phone, server }) => {
  await server.setModelBehaviour('invention');
  await recordAndRate(phone, { clientName: 'Alexandria' });
  await continueToSummary(phone);
  await capturePhoneState(page, 'review-flagged', { isMainScreen: true });
});

test('drafting', async ({ page, phone, server }) => {
  await server.setModelBehaviour('delay');
  await recordAndRate(phone);
  await phone.tapButton('Continue');
  await expect(phone.getHeading('Drafting the summary')).toBeVisible();
  await capturePhoneState(page, 'review-drafting');
});

test('failed', async ({ page, phone, server }) => {
  await server.setModelBehaviour('error');
  await recordAndRate(phone);
  await phone.tapButton('Continue');
  await expect(phone.getButton('Retry')).toBeVisible();
  await capturePhoneState(page, 'review-failed', { isMainScreen: true });
});

test('waiting for a connection', async ({ page, phone }) => {
  await recordAndRate(phone);
  await phone.control('setConnected', false);
  await phone.tapButton('Continue');
  await expect(phone.getHeading('Drafting needs a connection')).toBeVisible();
  await capturePhoneState(page, 'review-waiting-for-connection');

  await phone.tapButton(/^Write it yourself/);
  await getField(phone, 'Presenting concerns').fill('Early waking as the anniversary nears.');
  await phone.tapButton('Approve');
  await capturePhoneState(page, 'review-approve-offline');
});

test('manual summary', async ({ page, phone }) => {
  await recordAndRate(phone, { clientName: 'Priya Shah', rating: 'Low' });
  await continueToSummary(phone);
  await capturePhoneState(page, 'review-manual', { isMainScreen: true });
});

test('crisis prompt', async ({ page, phone }) => {
  await recordAndRate(phone, { rating: 'High' });
  await continueToSummary(phone);
  await phone.tapButton('Approve');
  await capturePhoneState(page, 'review-crisis-prompt', { isMainScreen: true });
});

test('approved, summary and addendum', async ({ page, phone }) => {
  await recordAndRate(phone);
  await continueToSummary(phone);
  await approveSummary(phone);
  await capturePhoneState(page, 'review-approved-toast');

  await openLatestSummary(phone, 'Maya Okafor');
  await expect(phone.getText('Summary approved')).toBeHidden();
  await capturePhoneState(page, 'summary', { isMainScreen: true });

  await phone.tapButton('Add an addendum');
  await getField(phone, 'Addendum').fill(
    'Maya rang on Wednesday. Her sister is coming to the beach.',
  );
  await capturePhoneState(page, 'summary-addendum-form');

  await phone.tapButton('Add to the record');
  await expect(phone.getHeading('Addenda')).toBeVisible();
  await phone.getText('Maya rang on Wednesday').scrollIntoViewIfNeeded();
  await capturePhoneState(page, 'summary-with-addendum');
});

import { expect, test } from '../support/fixtures.mjs';
import { capturePhoneState, emulateSafeAreas } from '../support/screenshots.mjs';
import {
  answerRiskItem,
  attachQuote,
  getField,
  openSession,
  rateRisk,
  recordSession,
  SCRIPTED_QUOTE,
  speakScriptOverTime,
  startRecording,
  stopRecording,
} from '../support/sessionFlow.mjs';

test.beforeEach(async ({ page, phone }) => {
  await page.clock.install();
  await emulateSafeAreas(page);
  await phone.signIn();
});

test('untouched, quote required and rated', async ({ page, phone }) => {
  await recordSession(phone);
  await capturePhoneState(page, 'risk-untouched', { isMainScreen: true });

  await answerRiskItem(phone, 'Hopelessness', 'Yes');
  await answerRiskItem(phone, 'Self-harm thoughts', 'No');
  await answerRiskItem(phone, 'Protective factors', 'Yes');
  await rateRisk(phone, 'Moderate');
  await phone.tapButton('Continue');
  await expect(phone.getText('needs a quote')).toBeVisible();
  await capturePhoneState(page, 'risk-quote-required');

  await attachQuote(phone);
  await capturePhoneState(page, 'risk-moderate');

  await phone.tapButton(/^Shorten quote/);
  await phone.getButton('Done').scrollIntoViewIfNeeded();
  await capturePhoneState(page, 'risk-shorten-quote');
});

test('high, with a long name', async ({ page, phone }) => {
  await recordSession(phone, { clientName: 'Alexandria' });
  await attachQuote(phone);
  await rateRisk(phone, 'High');
  await capturePhoneState(page, 'risk-high', { isMainScreen: true });
});

test('quote picker and typed line', async ({ page, phone }) => {
  await phone.control('recognizer.setScriptInterval', null);
  await openSession(phone);
  await startRecording(phone);
  await speakScriptOverTime(phone);
  await page.getByRole('checkbox', { name: SCRIPTED_QUOTE }).click();
  await stopRecording(phone);
  await phone.tapButton('Add quote');
  await page.getByRole('checkbox', { name: SCRIPTED_QUOTE }).click();
  await capturePhoneState(page, 'quotes', { isMainScreen: true });

  await getField(phone, 'Search the transcript').fill('kids');
  await capturePhoneState(page, 'quotes-search');

  await getField(phone, 'Search the transcript').fill('holiday');
  await capturePhoneState(page, 'quotes-no-match');

  await phone.tapButton('Type a quote');
  await getField(phone, 'What Maya said').fill('I dread the twentieth more than I let on.');
  await capturePhoneState(page, 'quotes-typed-line');
});

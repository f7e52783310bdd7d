import { expect, test } from '../support/fixtures.mjs';
import {
  approveSummary,
  attachQuote,
  continueToSummary,
  getField,
  openLatestSummary,
  openSession,
  rateRisk,
  startRecording,
  stopRecording,
  typeNotes,
} from '../support/sessionFlow.mjs';

const LONG_SESSION_LINE_COUNT = 2000;
const MAX_RENDERED_LINE_COUNT = 60;

// The lengths vary, so that the list has to correct its estimated row heights.
const getLineText = number =>
  `This is line number ${number}${' of a long session'.repeat((number * number) % 11)}.`;

test.describe('a long recording', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.signIn();
    await phone.control('recognizer.setScriptInterval', null);
    await openSession(phone);
    await startRecording(phone);
    await page.evaluate(
      texts => texts.forEach(text => window.phoneControls.recognizer.emitFinal(text)),
      Array.from({ length: LONG_SESSION_LINE_COUNT }, (_, index) => getLineText(index + 1)),
    );
    await expect(phone.getText(getLineText(LONG_SESSION_LINE_COUNT))).toBeInViewport();
  });

  test('follows the newest line and renders only those near it', async ({ page, phone }) => {
    await phone.control('recognizer.emitFinal', 'One more thing.');

    await expect(phone.getText('One more thing.')).toBeInViewport();
    expect(await page.getByRole('checkbox').count()).toBeLessThan(MAX_RENDERED_LINE_COUNT);
  });

  test('follows the newest line again after Hide and Show', async ({ phone }) => {
    await phone.tapButton('Hide transcript');
    await phone.tapButton('Show transcript');

    await phone.control('recognizer.emitFinal', 'One more thing.');

    await expect(phone.getText('One more thing.')).toBeInViewport();
  });

  test('stays where the counsellor has scrolled to', async ({ page, phone }) => {
    const newestLine = phone.getText(getLineText(LONG_SESSION_LINE_COUNT));
    await newestLine.hover();
    for (let stepCount = 0; stepCount < 20; stepCount += 1) {
      await page.mouse.wheel(0, -40);
    }
    await expect(newestLine).not.toBeInViewport();

    await phone.control('recognizer.emitPartial', 'One more thing');

    await expect(phone.getText('One more thing')).toBeAttached();
    await expect(phone.getText('One more thing')).not.toBeInViewport();
  });

  test('can be searched for a quote and drafted', async ({ phone }) => {
    await stopRecording(phone);
    await rateRisk(phone, 'Moderate');

    await attachQuote(phone, getLineText(1777));
    await continueToSummary(phone);

    await expect(phone.getText(`“${getLineText(1777)}”`)).toBeVisible();
  });
});

test('at 120 minutes the recording stops and the risk screen waits for a tap', async ({
  page,
  phone,
}) => {
  await page.clock.install();
  await phone.signIn();
  await openSession(phone);
  await startRecording(phone);

  await page.clock.fastForward('02:00:00');

  await expect(phone.getText('Recording stopped at the 120-minute limit')).toBeVisible();
  expect(await phone.control('recognizer.isListening')).toBe(false);
  await phone.tapButton('Continue');
  await expect(phone.getHeading('Risk screen')).toBeVisible();
});

test('a client with no consents gets a typed, manual summary', async ({ phone }) => {
  await phone.signIn();
  await openSession(phone, 'Daniel Costa');
  await typeNotes(phone, 'First appointment. Talked through the consents and what to expect.');
  await rateRisk(phone, 'Low');
  await continueToSummary(phone);

  await getField(phone, 'Presenting concerns').fill('Stress after a redundancy.');
  await approveSummary(phone);

  await openLatestSummary(phone, 'Daniel Costa');
  await expect(phone.getText('Written by the counsellor')).toBeVisible();
  await expect(phone.getText('Stress after a redundancy.')).toBeVisible();
});

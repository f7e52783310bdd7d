import { expect, test } from '../support/fixtures.mjs';
import { DRAFTED_CLIENT } from '../support/offlineFlow.mjs';
import { openSession } from '../support/sessionFlow.mjs';

const PAUSE_DELAY_MS = 5000;

test.beforeEach(async ({ page, phone }) => {
  await page.clock.install();
  await phone.signIn();
});

/** Taps a button, then the button that replaces it, with no time passing on the page's clock. */
async function doubleTap(phone, firstName, secondName) {
  const { clock } = phone.page;
  await phone.getButton(firstName).click({ trial: true });
  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
  await phone.tapButton(firstName);
  await phone.getButton(secondName).click({ force: true });
  await clock.resume();
}

test('a double tap on Start recording does not stop the session', async ({ phone }) => {
  await openSession(phone);

  await doubleTap(phone, 'Start recording', 'Stop');

  await phone.tapButton('Pause');
  await expect(phone.getButton('Resume')).toBeVisible();
});

test('a double tap on Continue does not approve the summary', async ({ phone }) => {
  await openSession(phone, DRAFTED_CLIENT);
  await phone.tapButton('Change the risk screen');

  await doubleTap(phone, 'Continue', 'Approve');

  await phone.tapButton('Finish later');
  await expect(phone.getButton(new RegExp(`^${DRAFTED_CLIENT}.*Draft ready`))).toBeVisible();
});

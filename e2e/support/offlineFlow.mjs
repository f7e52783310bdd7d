/* Steps and fixtures for work without a connection. */
import { expect, test as baseTest } from './fixtures.mjs';
import { signInOtherPhone } from './otherPhone.mjs';
import { getField, openSession, rateRisk, recordSession } from './sessionFlow.mjs';

/** Has a drafted note in the seed. */
export const DRAFTED_CLIENT = 'Tom Nguyen';
export const NEXT_CLIENT = 'Maya Okafor';

export const SPOKEN_LINES = [
  'How have the nights been since we last spoke?',
  'I wake at three and just lie there listening for him.',
];
export const LOCAL_PLAN = 'Keep a sleep diary, and phone on Thursday if the nights get worse.';

export const test = baseTest.extend({
  otherPhone: async ({ server, practice }, provide) => {
    await provide(await signInOtherPhone(server, practice));
  },
});

/** Signs in, and waits until the day's files and notes are in storage. */
export async function syncDay(phone) {
  await phone.signIn();
  await expect(phone.getText('Can record')).toBeVisible();
  await phone.page.waitForFunction(() => {
    const countKeys = text => Object.keys(localStorage).filter(key => key.includes(text)).length;
    return countKeys('clientFile:') >= 11 && countKeys('/fields') >= 2;
  });
}

export async function killAndReopen(phone) {
  await phone.page.reload();
  await expect(phone.getHeading('Today')).toBeVisible();
}

export async function finishLater(phone) {
  await phone.tapButton('Finish later');
  await expect(phone.getHeading('Today')).toBeVisible();
}

/** From Today to Today. */
export async function recordAndRate(phone, clientName, lines = SPOKEN_LINES) {
  await recordSession(phone, { clientName, lines });
  await rateRisk(phone, 'Low');
  await finishLater(phone);
}

/** From Today to Today. */
export async function editDraft(phone) {
  await openSession(phone, DRAFTED_CLIENT);
  await getField(phone, 'Plan').fill(LOCAL_PLAN);
  await finishLater(phone);
}

/** Reconnects, and opens the Conflict screen from the refused note's row on Today. */
export async function reconnectAndOpenConflict(phone, clientName) {
  await phone.control('setConnected', true);
  await phone.tapButton(new RegExp(`^${clientName}.*Couldn’t send`));
  await expect(phone.getHeading('Choose what to keep')).toBeVisible();
}

export function revokeRecordingConsent(server, clientId) {
  return server.queryDatabase(
    "UPDATE consents SET revoked_at = now() - interval '1 minute' WHERE client_id = %s AND kind = 'recording'",
    [clientId],
  );
}

export async function showOtherVersion(phone) {
  await phone.page.getByRole('radio', { name: 'Other version' }).click();
}

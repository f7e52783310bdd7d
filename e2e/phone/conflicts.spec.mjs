import { expect } from '../support/fixtures.mjs';
import {
  DRAFTED_CLIENT,
  editDraft,
  killAndReopen,
  LOCAL_PLAN,
  NEXT_CLIENT,
  reconnectAndOpenConflict,
  recordAndRate,
  revokeRecordingConsent,
  showOtherVersion,
  SPOKEN_LINES,
  syncDay,
  test,
} from '../support/offlineFlow.mjs';
import { approveSummary, getField, openSession } from '../support/sessionFlow.mjs';

const OTHER_TEXT = 'Written on the other phone.';

test.beforeEach(async ({ phone }) => {
  await syncDay(phone);
  await phone.control('setConnected', false);
});

test('a recording made after consent was revoked becomes a manual summary', async ({
  phone,
  server,
  practice,
  otherPhone,
}) => {
  await revokeRecordingConsent(server, practice.clientIds[NEXT_CLIENT]);
  await recordAndRate(phone, NEXT_CLIENT);
  await reconnectAndOpenConflict(phone, NEXT_CLIENT);
  await expect(phone.getText(SPOKEN_LINES[1])).toBeVisible();

  await phone.tapButton('Write it yourself');
  await phone.tapButton('Erase and write');
  await getField(phone, 'Plan').fill(LOCAL_PLAN);

  await expect
    .poll(() => otherPhone.fetchNote(NEXT_CLIENT))
    .toMatchObject({ lines: [], riskScreen: { rating: 'low' }, sections: { plan: LOCAL_PLAN } });
});

test.describe('a second phone’s note for the appointment', () => {
  test.beforeEach(async ({ phone, otherPhone }) => {
    await recordAndRate(phone, NEXT_CLIENT);
    await otherPhone.createNote(NEXT_CLIENT, OTHER_TEXT);
    await reconnectAndOpenConflict(phone, NEXT_CLIENT);
    await showOtherVersion(phone);
    await expect(phone.getText(OTHER_TEXT)).toBeVisible();
  });

  test('can be replaced by this phone’s note', async ({ phone, otherPhone }) => {
    await phone.tapButton('Keep this phone’s note');
    await phone.tapButton('Discard the other note');

    await expect
      .poll(() => otherPhone.fetchNote(NEXT_CLIENT))
      .toMatchObject({ lines: SPOKEN_LINES.map(text => ({ text })) });
  });

  test('can be kept', async ({ phone }) => {
    await phone.tapButton('Keep the other note');
    await phone.tapButton('Discard note');
    await expect(phone.getHeading('Today')).toBeVisible();

    await openSession(phone, NEXT_CLIENT);
    await phone.tapButton('Add quote');

    await expect(phone.getText(OTHER_TEXT)).toBeVisible();
  });
});

test.describe('a draft edited elsewhere', () => {
  test.beforeEach(({ otherPhone }) => otherPhone.editPlan(DRAFTED_CLIENT, OTHER_TEXT));

  test('keeps this phone’s text through a restart, and can be replaced by it', async ({
    phone,
    otherPhone,
  }) => {
    await editDraft(phone);
    await reconnectAndOpenConflict(phone, DRAFTED_CLIENT);
    await killAndReopen(phone);
    await openSession(phone, DRAFTED_CLIENT);

    await phone.tapButton('Keep this phone’s version');
    await phone.tapButton('Replace it');
    await approveSummary(phone);

    expect((await otherPhone.fetchNote(DRAFTED_CLIENT)).summary.sections.plan).toBe(LOCAL_PLAN);
  });

  test('is not approved unseen, and can replace this phone’s text', async ({
    phone,
    otherPhone,
  }) => {
    await openSession(phone, DRAFTED_CLIENT);
    await phone.control('setConnected', true);

    await phone.tapButton('Approve');
    await phone.tapButton('Keep the other version');
    await phone.tapButton('Replace it');

    await expect(getField(phone, 'Plan')).toHaveValue(OTHER_TEXT);
    expect((await otherPhone.fetchNote(DRAFTED_CLIENT)).state).toBe('drafted');
  });
});

test('an edit to a note approved elsewhere becomes an addendum', async ({ phone, otherPhone }) => {
  await editDraft(phone);
  await otherPhone.approveNote(DRAFTED_CLIENT);
  await reconnectAndOpenConflict(phone, DRAFTED_CLIENT);

  await phone.tapButton('Move to an addendum');
  await phone.tapButton('Add to the record');
  await expect(phone.getText('Addendum added')).toBeVisible();

  const { summary } = await otherPhone.fetchNote(DRAFTED_CLIENT);
  expect(summary.addenda).toMatchObject([{ text: `Plan: ${LOCAL_PLAN}` }]);
});

test('an edit to a note discarded elsewhere becomes a new note', async ({ phone, otherPhone }) => {
  const { lines } = await otherPhone.fetchNote(DRAFTED_CLIENT);
  await editDraft(phone);
  await otherPhone.discardNote(DRAFTED_CLIENT);
  await reconnectAndOpenConflict(phone, DRAFTED_CLIENT);

  await phone.tapButton('Keep as a new note');

  await expect
    .poll(() => otherPhone.fetchNote(DRAFTED_CLIENT))
    .toMatchObject({ lines, sections: { plan: LOCAL_PLAN } });
});

test('a model draft kept as a new note is still recorded as one', async ({ phone, otherPhone }) => {
  await editDraft(phone);
  await otherPhone.discardNote(DRAFTED_CLIENT);
  await reconnectAndOpenConflict(phone, DRAFTED_CLIENT);
  await phone.tapButton('Keep as a new note');

  await approveSummary(phone);

  const { summary } = await otherPhone.fetchNote(DRAFTED_CLIENT);
  expect(summary.isModelDrafted).toBe(true);
});

for (const [change, assignment] of [
  ['moved', "starts_at = starts_at - interval '400 days', ends_at = ends_at - interval '400 days'"],
  ['cancelled', "status = 'cancelled'"],
]) {
  test(`a note for an appointment ${change} meanwhile is accepted`, async ({
    phone,
    server,
    otherPhone,
  }) => {
    const { id } = await otherPhone.findAppointment(NEXT_CLIENT);
    await recordAndRate(phone, NEXT_CLIENT);
    await server.queryDatabase(`UPDATE appointments SET ${assignment} WHERE id = %s`, [id]);

    await phone.control('setConnected', true);

    const query = 'SELECT state, line_count FROM session_notes WHERE appointment_id = %s';
    await expect
      .poll(() => server.queryDatabase(query, [id]))
      .toEqual([{ state: 'transcribed', line_count: SPOKEN_LINES.length }]);
  });
}

import { buildRiskScreen } from '../../testing/factories';
import { flushPromises, launchSignedInPhone } from '../../testing/testPhone';
import * as notes from '.';

const APPROVE_ROUTE = 'POST /notes/:id/approve';

let phone;
let api;
let noteId;

const approveNote = () => phone.run(notes.approveNote(noteId));
const editPlan = text => phone.run(notes.editSection({ noteId, section: 'plan', text }));

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone();
  api = phone.api;
  noteId = await phone.recordRatedNote();
  await editPlan('Sleep diary.');
  await phone.run(notes.syncNow());
});

afterEach(() => jest.useRealTimers());

describe('approveNote', () => {
  test('sends the last edit first', async () => {
    await editPlan('Sleep diary for a week.');

    expect((await approveNote()).sections.plan).toBe('Sleep diary for a week.');
  });

  test('erases the note from storage', async () => {
    await approveNote();

    expect(await phone.listNoteRowKeys()).toEqual([]);
  });

  test('is not queued while offline', async () => {
    await phone.setOnline(false);
    await expect(approveNote()).rejects.toMatchObject({ code: 'offline' });

    await phone.setOnline(true);
    await phone.advanceTime(60000);

    expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
  });

  test('rejects an empty summary', async () => {
    await editPlan(' ');

    await expect(approveNote()).rejects.toMatchObject({ code: 'summary_empty' });
  });

  test('rejects an incomplete risk screen', async () => {
    await phone.run(notes.saveRiskScreen({ noteId, ...buildRiskScreen({ rating: 'high' }) }));

    await expect(approveNote()).rejects.toMatchObject({ code: 'quote_required' });
  });

  test('sends nothing when the prompt is cancelled', async () => {
    phone.controls.setBiometricResult('cancelled');

    expect(await approveNote()).toBeNull();
    expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
  });

  test('prompts again when the server refuses the signature', async () => {
    api.failNext(APPROVE_ROUTE, { status: 403, code: 'signature_expired' });

    expect(await approveNote()).toMatchObject({ id: noteId });
    expect(phone.controls.getPromptCount()).toBe(2);
  });

  test('rejects if the text changes after the tap', async () => {
    phone.controls.setBiometricResult('pending');
    const approval = approveNote();
    await flushPromises();

    await editPlan('Changed after the tap.');
    phone.controls.setBiometricResult('success');

    await expect(approval).rejects.toMatchObject({ code: 'note_changed' });
  });

  test('does not approve text that was edited elsewhere', async () => {
    const [serverNote] = api.data.notes;
    serverNote.sections = { ...serverNote.sections, plan: 'Edited elsewhere.' };
    serverNote.version += 1;

    await expect(approveNote()).rejects.toMatchObject({ code: 'version_conflict' });

    expect(phone.select(notes.selectNote, noteId)).toMatchObject({
      sections: { plan: 'Sleep diary.' },
      refusal: { code: 'version_conflict' },
    });
  });

  test('succeeds after a lost response and a restart', async () => {
    phone.loseNextResponse('/approve');
    await expect(approveNote()).rejects.toMatchObject({ code: 'timeout' });
    await phone.restart();

    expect(await approveNote()).toMatchObject({ id: noteId });
  });
});

describe('addAddendum', () => {
  const saveText = text => phone.run(notes.saveAddendumText({ noteId, text }));
  const addAddendum = () => phone.run(notes.addAddendum(noteId));
  const getSavedText = () => phone.select(notes.selectAddendumText, noteId);

  async function loseAddendumResponse() {
    phone.loseNextResponse('/addenda');
    await expect(addAddendum()).rejects.toMatchObject({ code: 'timeout' });
  }

  beforeEach(async () => {
    await approveNote();
    await saveText('Phoned on Friday.');
  });

  test('clears the saved text on success', async () => {
    await addAddendum();

    expect(getSavedText()).toBe('');
  });

  test('keeps the text through a failure and a restart', async () => {
    await loseAddendumResponse();

    await phone.restart();

    expect(getSavedText()).toBe('Phoned on Friday.');
  });

  test('adds the same text once after a lost response', async () => {
    await loseAddendumResponse();

    expect((await addAddendum()).addenda).toHaveLength(1);
  });

  test('does not take edited text for a repeat', async () => {
    await loseAddendumResponse();
    await saveText('Phoned on Saturday.');

    expect((await addAddendum()).addenda.at(-1).text).toBe('Phoned on Saturday.');
  });

  test('rejects blank text', async () => {
    await saveText(' ');

    await expect(addAddendum()).rejects.toMatchObject({ code: 'addendum_empty' });
  });
});

import { buildNote, buildRiskScreen, buildSections } from '../../testing/factories';
import { flushPromises, launchSignedInPhone } from '../../testing/testPhone';
import { refreshToday } from '../cache/cacheThunks';
import * as notes from '.';
import { noteOpened } from './slice';

let phone;
let serverNote;

const getNote = () => phone.select(notes.selectNote, serverNote.id);
const editPlan = text =>
  phone.run(notes.editSection({ noteId: serverNote.id, section: 'plan', text }));

function editElsewhere() {
  serverNote.sections = buildSections({ plan: 'Edited elsewhere.' });
  serverNote.version += 1;
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone();
  serverNote = buildNote({
    appointment: phone.api.data.appointments[0],
    state: 'drafted',
    riskScreen: buildRiskScreen(),
    sections: buildSections({ plan: 'Original.' }),
  });
  phone.api.data.notes.push(serverNote);
  await phone.run(refreshToday());
});

afterEach(() => jest.useRealTimers());

test('a note awaiting a summary is fetched for offline use, with nothing to send', async () => {
  await phone.setOnline(false);

  await phone.restart();

  expect(getNote().sections.plan).toBe('Original.');
  expect(phone.select(notes.selectPendingWriteCount)).toBe(0);
});

test('an up-to-date note is not fetched again', async () => {
  await phone.run(refreshToday());
  await phone.run(notes.loadNote(serverNote.id));

  expect(phone.api.getRequests('GET /notes/:id')).toHaveLength(1);
});

test('a note edited elsewhere is updated', async () => {
  editElsewhere();

  await phone.run(refreshToday());

  expect(getNote().sections.plan).toBe('Edited elsewhere.');
});

test('a refetch does not replace the text of an open note', async () => {
  phone.dispatch(noteOpened(serverNote.id));
  editElsewhere();

  await phone.run(refreshToday());

  expect(getNote().sections.plan).toBe('Original.');
});

test('a refetch does not replace an edit made while it was in progress', async () => {
  editElsewhere();
  const releaseFetch = phone.api.holdRoute('GET /notes/:id');
  await phone.run(refreshToday());
  await editPlan('Edited here.');

  releaseFetch();
  await flushPromises();

  expect(getNote().sections.plan).toBe('Edited here.');
});

test.each(['approved', 'discarded'])('a note %s elsewhere is erased from storage', async state => {
  serverNote.state = state;

  await phone.run(refreshToday());

  expect(await phone.listNoteRowKeys()).toEqual([]);
});

test('a note approved elsewhere is kept as a conflict if it has unsent text', async () => {
  await phone.run(notes.saveUnsentText({ noteId: serverNote.id, text: 'Said at the door' }));
  serverNote.state = 'approved';

  await phone.run(refreshToday());

  expect(getNote().refusal.code).toBe('note_approved');
});

test('a list that predates a note does not remove it', async () => {
  await phone.run(notes.reconcileNotes([]));

  expect(getNote()).toBeDefined();
});

test('a stale list does not bring back a note whose discard is pending', async () => {
  phone.api.holdRoute('POST /notes/:id/discard');
  const { id, appointment } = serverNote;
  await phone.run(notes.discardNote({ noteId: id, appointment }));

  await phone.run(refreshToday());

  expect(getNote()).toBeUndefined();
});

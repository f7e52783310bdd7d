import { launchSignedInPhone } from '../../testing/testPhone';
import { selectToday } from '../cache/cacheSlice';
import { refreshToday } from '../cache/cacheThunks';
import * as notes from '.';

let phone;

const getToday = () => phone.select(notes.selectTodayWithLocalNotes, phone.select(selectToday));

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone();
  await phone.run(refreshToday());
});

afterEach(() => jest.useRealTimers());

test('an unsent recording is listed and marks its appointment in progress', async () => {
  await phone.setOnline(false);

  const noteId = await phone.recordNote();

  expect(getToday()).toMatchObject({
    appointments: [{ status: 'inProgress', noteId }],
    notes: [{ id: noteId, nextStep: 'resume', isOnPhoneOnly: true }],
  });
});

test('a stopped note needs its risk screen next', async () => {
  await phone.run(notes.stopNote(await phone.recordNote()));

  expect(getToday().notes).toMatchObject([{ nextStep: 'risk' }]);
});

test('a note that both the phone and the server have is listed once', async () => {
  await phone.recordRatedNote();

  await phone.run(refreshToday());

  expect(getToday().notes).toMatchObject([{ nextStep: 'summary', isOnPhoneOnly: false }]);
});

test('a manual summary with no text still needs its summary', async () => {
  await phone.run(notes.startManualSummary(await phone.recordRatedNote()));

  expect(getToday().notes).toMatchObject([{ nextStep: 'summary' }]);
});

test('a pending discard frees the appointment', async () => {
  const noteId = await phone.recordRatedNote();
  await phone.run(refreshToday());
  await phone.setOnline(false);

  await phone.run(notes.discardNote({ noteId, appointment: getToday().appointments[0] }));

  expect(getToday()).toMatchObject({
    appointments: [{ status: 'scheduled', noteId: null }],
    notes: [],
  });
});

test('local notes are listed without a cached day', async () => {
  await phone.recordNote();

  expect(phone.select(notes.selectTodayWithLocalNotes, null).notes).toHaveLength(1);
});

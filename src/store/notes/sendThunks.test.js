import {
  buildAppointment,
  buildRiskScreen,
  buildUser,
  getIsoTime,
  HOUR_MS,
} from '../../testing/factories';
import { launchSignedInPhone, SPOKEN_LINES } from '../../testing/testPhone';
import { signOut } from '../auth/authThunks';
import * as notes from '.';

let phone;
let api;

const getServerNote = noteId => api.data.notes.find(note => note.id === noteId);
const getBodies = route => api.getRequests(route).map(request => request.body);
const editPlan = (noteId, text) => phone.run(notes.editSection({ noteId, section: 'plan', text }));

async function recordNoteOffline(appointment) {
  await phone.setOnline(false);
  return phone.recordRatedNote(appointment);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone();
  api = phone.api;
});

afterEach(() => jest.useRealTimers());

test('a note made offline is sent in order on reconnection', async () => {
  const noteId = await recordNoteOffline();
  await editPlan(noteId, 'Sleep diary.');

  await phone.setOnline(true);

  expect(api.requests.map(request => request.route)).toEqual([
    'POST /notes',
    'POST /risk',
    'PUT /notes/:id/sections',
  ]);
  expect(phone.select(notes.selectPendingWriteCount)).toBe(0);
});

test('lines are sent once a minute while recording', async () => {
  const noteId = await phone.recordNote();

  for (let second = 0; second < 180; second += 5) {
    await phone.appendSpeech(noteId, `At second ${second}.`);
    await phone.advanceTime(5000);
  }

  expect(api.getRequests('POST /notes')).toHaveLength(1 + 3);
});

test('Stop sends the remaining lines at once', async () => {
  const noteId = await phone.recordNote();

  await phone.run(notes.stopNote(noteId));

  expect(getServerNote(noteId)).toMatchObject({
    state: 'transcribed',
    lines: SPOKEN_LINES.map(text => ({ text })),
  });
});

test('a long transcript is sent in parts, and only the last stops the note', async () => {
  await phone.setOnline(false);
  const noteId = await phone.recordNote();
  for (let index = 0; index < 400; index += 1) {
    await phone.appendSpeech(noteId, `Line ${index}`);
  }
  await phone.run(notes.stopNote(noteId));

  await phone.setOnline(true);

  expect(getBodies('POST /notes').map(({ lines, state }) => [lines.length, state])).toEqual([
    [200, 'recording'],
    [200, 'recording'],
    [2, 'transcribed'],
  ]);
});

test('pending edits collapse to the latest', async () => {
  const noteId = await recordNoteOffline();
  await editPlan(noteId, 'First.');
  await editPlan(noteId, 'Second.');

  await phone.setOnline(true);

  expect(getBodies('PUT /notes/:id/sections')).toMatchObject([{ sections: { plan: 'Second.' } }]);
});

test('a request with a lost response is resent unchanged before a later edit', async () => {
  const noteId = await phone.recordRatedNote();
  await phone.advanceTime(10000);
  phone.loseNextResponse('/sections');
  await editPlan(noteId, 'First.');
  await editPlan(noteId, 'Second.');

  await phone.restart();

  const [lostBody, repeatedBody, laterBody] = getBodies('PUT /notes/:id/sections');
  expect(repeatedBody).toEqual(lostBody);
  expect(laterBody.sections.plan).toBe('Second.');
});

test.each([
  [503, 'unavailable'],
  [429, 'rate_limited'],
  [403, undefined],
])('status %i with code %s is retried', async (status, code) => {
  const noteId = await recordNoteOffline();
  api.failNext('POST /notes', { status, code });
  await phone.setOnline(true);

  await phone.advanceTime(2000);

  expect(getServerNote(noteId).lines).toHaveLength(SPOKEN_LINES.length);
});

test('the page of a captive portal does not confirm a write', async () => {
  await recordNoteOffline();
  const headers = { 'content-type': 'text/html' };
  phone.transport.send = async config => ({ status: 200, data: '<html>', headers, config });

  await phone.setOnline(true);

  expect(phone.select(notes.selectPendingWriteCount)).toBe(2);
});

test('an incomplete risk screen is not sent', async () => {
  const noteId = await phone.recordNote();
  await phone.run(notes.stopNote(noteId));

  await phone.run(notes.saveRiskScreen({ noteId, ...buildRiskScreen({ rating: 'moderate' }) }));
  await phone.run(notes.syncNow());

  expect(api.getRequests('POST /risk')).toEqual([]);
});

test('a refused note keeps its text and blocks no other note', async () => {
  const otherAppointment = buildAppointment({ client: api.data.clients[0] });
  api.data.appointments.push(otherAppointment);
  const refusedId = await recordNoteOffline();
  const otherId = await recordNoteOffline(otherAppointment);
  api.failNext('POST /notes', { status: 422, code: 'invalid_request' });

  await phone.setOnline(true);
  await phone.advanceTime(HOUR_MS);

  expect(phone.select(notes.selectNote, refusedId).refusal.code).toBe('invalid_request');
  expect(phone.select(notes.selectLines, refusedId)).toHaveLength(SPOKEN_LINES.length);
  expect(api.data.notes.map(note => note.id)).toEqual([otherId]);
});

test('a discard sends only itself', async () => {
  const noteId = await recordNoteOffline();
  await phone.run(notes.discardNote({ noteId, appointment: api.data.appointments[0] }));

  await phone.setOnline(true);

  expect(api.requests.map(request => request.route)).toEqual(['POST /notes/:id/discard']);
  expect(await phone.listNoteRowKeys()).toEqual([]);
});

test('a restarted appointment waits for the discard of its first note', async () => {
  const firstId = await phone.recordNote();
  await phone.setOnline(false);
  await phone.run(notes.discardNote({ noteId: firstId, appointment: api.data.appointments[0] }));
  const secondId = await phone.recordRatedNote();
  api.failNext('POST /notes/:id/discard', { status: 503, code: 'unavailable' });

  await phone.setOnline(true);
  await phone.advanceTime(2000);

  expect(getServerNote(secondId).state).toBe('transcribed');
});

test('an offline view is sent with its real time', async () => {
  await phone.setOnline(false);
  const at = getIsoTime();
  await phone.run(notes.queueViewEvent({ entity: 'client', entityId: 'client-id' }));
  await phone.advanceTime(HOUR_MS);
  await phone.restart();

  await phone.setOnline(true);

  expect(api.data.viewEvents).toMatchObject([{ entityId: 'client-id', at }]);
});

test('a launch after the sign-in expired deletes notes that the server has in full', async () => {
  await phone.recordRatedNote();
  jest.setSystemTime(Date.now() + 13 * HOUR_MS);

  await phone.restart();

  expect(await phone.listNoteRowKeys()).toEqual([]);
});

describe('after sign-out', () => {
  test('pending writes are sent when their user signs in again', async () => {
    const noteId = await recordNoteOffline();
    await phone.run(signOut());
    await phone.restart();
    await phone.setOnline(true);

    await phone.signIn();

    expect(getServerNote(noteId).riskScreen.rating).toBe('low');
  });

  test('another user neither sees nor sends them', async () => {
    const noteId = await recordNoteOffline();
    await phone.run(signOut());
    await phone.setOnline(true);

    await phone.signIn(buildUser({ id: 'user-sarah' }));

    expect(phone.select(notes.selectNote, noteId)).toBeUndefined();
    expect(phone.select(notes.selectLines, noteId)).toEqual([]);
    expect(api.getRequests('POST /notes')).toEqual([]);
  });

  test('a note that the server has in full is deleted from the phone', async () => {
    await phone.recordRatedNote();

    await phone.run(signOut());

    expect(await phone.listNoteRowKeys()).toEqual([]);
  });
});

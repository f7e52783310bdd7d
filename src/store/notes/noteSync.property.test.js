import fc from 'fast-check';

import { createScheduleRunner } from '../../testing/faultSchedule';

const SEED = 20270110;
const SCHEDULE_COUNT = 1000;

function createCommand(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

function createNoteCommand(weight, name) {
  const noteIndex = fc.constantFrom(0, 0, 0, 1);
  return createCommand(weight, 'changeNote', { name: fc.constant(name), noteIndex });
}

const commandArbitrary = fc.oneof(
  createNoteCommand(12, 'appendLine'),
  createNoteCommand(4, 'saveCheckpoint'),
  createNoteCommand(5, 'editSection'),
  createNoteCommand(3, 'requestDraft'),
  createNoteCommand(1, 'discardNote'),
  createCommand(1, 'viewClient'),
  createCommand(2, 'refreshToday'),
  createCommand(14, 'completeOperations', { roundCount: fc.integer({ min: 1, max: 8 }) }),
  createCommand(2, 'failWrite', { fault: fc.constantFrom('failBefore', 'failAfter') }),
  createCommand(7, 'failTransfer', {
    fault: fc.constantFrom('loseResponse', 'delayRequest', 'serverError'),
    transferIndex: fc.nat(3),
  }),
  createCommand(4, 'kill', {
    failingReadPattern: fc.constantFrom(null, null, null, /\/notes\//, /storageKey/),
  }),
  createCommand(1, 'expireSessions'),
  createCommand(2, 'switchUser', { userIndex: fc.nat(1) }),
  createCommand(3, 'setOnline', { isOnline: fc.constantFrom(true, true, false) }),
  createCommand(5, 'advanceTime', { durationMs: fc.constantFrom(2000, 10000, 60000) }),
);

function getSavedTexts(entries) {
  return entries.filter(entry => entry.isSaved).map(entry => entry.text);
}

function expectEachSavedLineOnce(serverNote, { lines }) {
  const serverTexts = serverNote?.lines.map(line => line.text) ?? [];
  const savedTexts = getSavedTexts(lines);
  expect(serverTexts.filter(text => savedTexts.includes(text))).toEqual(savedTexts);
  expect(serverTexts).toEqual([...new Set(serverTexts)]);
}

function expectLastSavedEditOrLater(serverNote, { edits }) {
  const lastSavedIndex = edits.findLastIndex(edit => edit.isSaved);
  if (lastSavedIndex !== -1) {
    const acceptedTexts = edits.slice(lastSavedIndex).map(edit => edit.text);
    expect(acceptedTexts).toContain(serverNote?.sections?.plan);
  }
}

function expectNoteOnServer(serverNotes, history) {
  const liveNotes = serverNotes.filter(note => note.state !== 'discarded');
  expect(serverNotes.filter(note => note.authorId !== history.userId)).toEqual([]);
  if (history.discards.length === 0) {
    expectEachSavedLineOnce(liveNotes[0], history);
    expectLastSavedEditOrLater(liveNotes[0], history);
  } else if (history.discards.some(discard => discard.isSaved)) {
    expect(liveNotes).toEqual([]);
  }
}

function expectViewOnServer(viewEvents, { entityId, userId, isSaved }) {
  const userIds = viewEvents
    .filter(event => event.entityId === entityId)
    .map(event => event.userId);
  expect(isSaved ? [[userId]] : [[userId], []]).toContainEqual(userIds);
}

async function checkSchedule(commands) {
  jest.clearAllTimers();
  const result = await createScheduleRunner()(commands);

  for (const [appointmentId, history] of result.histories) {
    const serverNotes = result.server.notes.filter(note => note.appointment.id === appointmentId);
    expectNoteOnServer(serverNotes, history);
  }
  result.views.forEach(view => expectViewOnServer(result.server.viewEvents, view));
  expect(result.pendingWriteCount).toBe(0);
  // Only a failed storage write can leave one phone's copy behind the server's.
  if (!result.hasWriteFailed) {
    expect(result.refusalCodes).toEqual([]);
  }
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test(
  'no saved line or edit is lost, duplicated or sent as another user',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 50, size: 'max' }), checkSchedule),
      { seed: SEED, numRuns: SCHEDULE_COUNT },
    ),
  300000,
);

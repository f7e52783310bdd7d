import { buildRiskScreen } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { launchSignedInPhone, SPOKEN_LINES } from '../../testing/testPhone';
import * as notes from '.';

let api;
let phone;

const getLiveServerNotes = () => api.data.notes.filter(note => note.state !== 'discarded');
const getServerLineTexts = () => getLiveServerNotes()[0].lines.map(line => line.text);

function appendTyped(device, noteId, text) {
  return device.run(notes.appendLine({ noteId, text, offsetMs: 0, inputType: 'typed' }));
}

function saveQuotes(noteId, quotes) {
  return phone.run(
    notes.saveRiskScreen({ noteId, ...buildRiskScreen({ rating: 'high', quotes }) }),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  phone = await launchSignedInPhone(api);
});

afterEach(() => jest.useRealTimers());

describe('a recording refused for consent', () => {
  let noteId;

  beforeEach(async () => {
    api.data.clients[0].consents = [];
    await phone.setOnline(false);
    noteId = await phone.recordRatedNote();
    await appendTyped(phone, noteId, 'Said at the door.');
    await saveQuotes(noteId, [
      { lineIndex: 1, text: SPOKEN_LINES[1] },
      { lineIndex: 2, text: 'at the door' },
    ]);
    await phone.setOnline(true);
  });

  test('becomes a manual summary with only its typed lines and their quotes', async () => {
    await phone.run(notes.replaceRecordingWithManualSummary(noteId));

    expect(getLiveServerNotes()).toMatchObject([
      {
        state: 'drafted',
        recordingStartedAt: null,
        lines: [{ text: 'Said at the door.' }],
        riskScreen: { rating: 'high', quotes: [{ lineIndex: 0, text: 'at the door' }] },
      },
    ]);
  });

  test('keeps text that was still being typed', async () => {
    await phone.run(notes.saveUnsentText({ noteId, text: 'Seemed tired.' }));

    await phone.run(notes.replaceRecordingWithManualSummary(noteId));

    expect(getServerLineTexts()).toEqual(['Said at the door.', 'Seemed tired.']);
  });

  test('leaves no speech in storage', async () => {
    await phone.run(notes.replaceRecordingWithManualSummary(noteId));

    expect((await phone.listNoteRowKeys()).filter(key => key.includes(noteId))).toEqual([]);
  });
});

describe('a note with lines added on two phones', () => {
  let noteId;
  let serverNote;

  beforeEach(async () => {
    noteId = await phone.recordRatedNote();
    const otherPhone = await launchSignedInPhone(api);
    await otherPhone.run(notes.loadNote(noteId));
    await appendTyped(otherPhone, noteId, 'From the other phone.');
    await appendTyped(phone, noteId, 'From this phone.');
    await saveQuotes(noteId, [{ lineIndex: 2, text: 'From this phone.' }]);
    await phone.run(notes.syncNow());
    serverNote = await phone.run(notes.fetchConflictingNote(noteId));
  });

  test('keeps the lines of both, and the quotes follow their lines', async () => {
    await phone.run(notes.keepLocalVersion(serverNote));

    expect(getServerLineTexts()).toEqual([
      ...SPOKEN_LINES,
      'From the other phone.',
      'From this phone.',
    ]);
    expect(getLiveServerNotes()[0].riskScreen.quotes).toMatchObject([{ lineIndex: 3 }]);
  });

  test('can be replaced by the server’s version', async () => {
    await phone.run(notes.keepServerVersion(serverNote));
    await phone.restart();

    expect(phone.select(notes.selectLines, noteId)).toEqual(serverNote.lines);
    expect(phone.select(notes.selectPendingWriteCount)).toBe(0);
  });

  test('is refused as approved if the other phone has approved it since', async () => {
    getLiveServerNotes()[0].state = 'approved';

    await phone.run(notes.fetchConflictingNote(noteId));

    expect(phone.select(notes.selectNote, noteId).refusal.code).toBe('note_approved');
  });
});

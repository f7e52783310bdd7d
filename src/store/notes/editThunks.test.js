import { MAX_LINE_LENGTH } from '../../services/sync/textRules';
import { buildRiskScreen } from '../../testing/factories';
import { launchSignedInPhone, SPOKEN_LINES } from '../../testing/testPhone';
import { MAX_SECTION_LENGTH } from '../../utils/sections';
import { MAX_TRANSCRIPT_LENGTH } from '../../utils/transcript';
import * as notes from '.';

let phone;
let noteId;

const getNote = () => phone.select(notes.selectNote, noteId);
const getLineTexts = () => phone.select(notes.selectLines, noteId).map(line => line.text);
const appendTyped = text =>
  phone.run(notes.appendLine({ noteId, text, offsetMs: 0, inputType: 'typed' }));
const saveCheckpoint = partialText =>
  phone.run(notes.saveCheckpoint({ noteId, partialText, offsetMs: 9000, elapsedMs: 12000 }));

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone();
  await phone.setOnline(false);
  noteId = await phone.recordNote();
});

afterEach(() => jest.useRealTimers());

describe('after a kill', () => {
  test('every line is restored in order, across chunks', async () => {
    const texts = Array.from({ length: 250 }, (_, index) => `Line ${index}`);
    for (const text of texts) {
      await phone.appendSpeech(noteId, text);
    }

    await phone.restart();

    expect(getLineTexts()).toEqual([...SPOKEN_LINES, ...texts]);
  });

  test('the last partial becomes a line, once', async () => {
    await saveCheckpoint('My sister has been');

    await phone.restart();
    await phone.restart();

    expect(getLineTexts()).toEqual([...SPOKEN_LINES, 'My sister has been']);
  });

  test('a partial that a final followed is not repeated', async () => {
    await saveCheckpoint('My sister has been');
    await phone.appendSpeech(noteId, 'My sister has been visiting.');

    await phone.restart();

    expect(getLineTexts()).toEqual([...SPOKEN_LINES, 'My sister has been visiting.']);
  });

  test('the elapsed time, bookmarks and unsent text are restored', async () => {
    await saveCheckpoint('');
    await phone.run(notes.toggleBookmark({ noteId, lineIndex: 1 }));
    await phone.run(notes.saveUnsentText({ noteId, text: 'Seemed tired' }));

    await phone.restart();

    expect(getNote()).toMatchObject({
      state: 'recording',
      elapsedMs: 12000,
      bookmarks: [1],
      unsentText: 'Seemed tired',
    });
  });

  test('an incomplete risk screen is restored', async () => {
    await phone.run(notes.stopNote(noteId));
    await phone.run(notes.saveRiskScreen({ noteId, ...buildRiskScreen({ rating: 'high' }) }));

    await phone.restart();

    expect(getNote().riskScreen.rating).toBe('high');
  });
});

describe('a line', () => {
  test('writes one small row however long the transcript is', async () => {
    for (let index = 0; index < 500; index += 1) {
      await phone.appendSpeech(noteId, SPOKEN_LINES[0]);
    }
    const setItem = jest.spyOn(phone.services.storage, 'setItem');

    await phone.appendSpeech(noteId, SPOKEN_LINES[0]);

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(setItem.mock.calls[0][1].length).toBeLessThan(3000);
  });

  test('is ignored when blank', async () => {
    await appendTyped(' \n');

    expect(getLineTexts()).toEqual(SPOKEN_LINES);
  });

  test('loses the characters that the server refuses, and keeps emoji', async () => {
    await appendTyped('a\0b \uD83D 🙂');

    expect(getLineTexts().at(-1)).toBe('ab \uFFFD 🙂');
  });

  test('clears the unsent text when typed', async () => {
    await phone.run(notes.saveUnsentText({ noteId, text: 'Seemed tired' }));

    await appendTyped('Seemed tired');

    expect(getNote().unsentText).toBe('');
  });

  test('above the line limit is rejected and keeps the unsent text', async () => {
    const text = 'a'.repeat(MAX_LINE_LENGTH + 1);
    await phone.run(notes.saveUnsentText({ noteId, text }));

    await expect(appendTyped(text)).rejects.toMatchObject({ code: 'line_too_long' });

    expect(getNote().unsentText).toBe(text);
  });

  test('that would exceed the transcript limit is rejected', async () => {
    const text = 'a'.repeat(MAX_LINE_LENGTH);
    for (let count = 1; count < MAX_TRANSCRIPT_LENGTH / MAX_LINE_LENGTH; count += 1) {
      await appendTyped(text);
    }

    await expect(appendTyped(text)).rejects.toMatchObject({ code: 'transcript_too_long' });
  });

  test('of speech is rejected after Stop', async () => {
    await phone.run(notes.stopNote(noteId));

    await expect(phone.appendSpeech(noteId, 'Bye.')).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });
});

test('starting an appointment twice returns the same note', async () => {
  const { appointment } = getNote();

  expect(await phone.run(notes.startNote({ appointment }))).toBe(noteId);
});

test('a quote that is not in its line is rejected', async () => {
  await phone.run(notes.stopNote(noteId));
  const riskScreen = buildRiskScreen({ quotes: [{ lineIndex: 1, text: 'I wake at four' }] });

  await expect(phone.run(notes.saveRiskScreen({ noteId, ...riskScreen }))).rejects.toMatchObject({
    code: 'quote_not_verbatim',
  });
});

test('a section above the limit is rejected', async () => {
  await phone.run(notes.stopNote(noteId));
  const text = 'a'.repeat(MAX_SECTION_LENGTH + 1);

  await expect(
    phone.run(notes.editSection({ noteId, section: 'plan', text })),
  ).rejects.toMatchObject({ code: 'section_too_long' });
});

test('starting a manual summary keeps existing sections', async () => {
  await phone.run(notes.stopNote(noteId));
  await phone.run(notes.editSection({ noteId, section: 'plan', text: 'Sleep diary.' }));

  await phone.run(notes.startManualSummary(noteId));

  expect(getNote().sections.plan).toBe('Sleep diary.');
});

test('a discard erases the stored transcript without a connection', async () => {
  await phone.run(notes.discardNote({ noteId, appointment: getNote().appointment }));

  expect(await phone.listNoteRowKeys()).toEqual([`encrypted/notes/note/${noteId}/fields`]);
});

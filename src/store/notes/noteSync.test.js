import { buildAppointment } from '../../testing/factories';
import { launchSignedInPhone, SPOKEN_LINES } from '../../testing/testPhone';
import * as notes from '.';

let phone;
let storage;
let noteId;

const getRowKey = name => `encrypted/notes/note/${noteId}/${name}`;
const getFailure = () => phone.select(notes.selectStorageFailure);

function failNoteRows(methodName) {
  const method = storage[methodName];
  return jest
    .spyOn(storage, methodName)
    .mockImplementation((key, value) =>
      key.includes('/notes/') ? Promise.reject(new Error('I/O error')) : method(key, value),
    );
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone();
  storage = phone.services.storage;
  noteId = await phone.recordNote();
  await phone.setOnline(false);
});

afterEach(() => jest.useRealTimers());

describe('a failed write', () => {
  test('is reported at once', async () => {
    failNoteRows('setItem');

    expect(await phone.appendSpeech(noteId, 'Unsaved.')).toBe(false);
    expect(getFailure()).toBe('write');
  });

  test('is retried without a tap', async () => {
    const setItem = failNoteRows('setItem');
    await phone.appendSpeech(noteId, 'Saved late.');
    setItem.mockRestore();

    await phone.advanceTime(5000);
    await phone.restart();

    expect(phone.select(notes.selectLines, noteId).at(-1).text).toBe('Saved late.');
  });

  test('does not keep the note from the server', async () => {
    failNoteRows('setItem');
    await phone.appendSpeech(noteId, 'Unsaved.');

    await phone.setOnline(true);

    expect(phone.api.data.notes[0].lines.at(-1).text).toBe('Unsaved.');
  });
});

describe('a failed read', () => {
  let getItem;

  beforeEach(async () => {
    getItem = failNoteRows('getItem');
    await phone.restart();
  });

  test('is reported', () => {
    expect(getFailure()).toBe('read');
  });

  test('loses neither the stored note nor one started meanwhile', async () => {
    const laterId = await phone.recordNote(buildAppointment());
    getItem.mockRestore();

    await phone.run(notes.syncNow());

    expect(phone.select(notes.selectLines, noteId)).toHaveLength(SPOKEN_LINES.length);
    expect(phone.select(notes.selectLines, laterId)).toHaveLength(SPOKEN_LINES.length);
    expect(getFailure()).toBeNull();
  });

  test('keeps the server’s copy from overwriting the unread note', async () => {
    await phone.setOnline(true);

    await expect(phone.run(notes.loadNote(noteId))).rejects.toMatchObject({
      code: 'storage_unreadable',
    });
  });
});

describe('a damaged row', () => {
  let otherId;

  beforeEach(async () => {
    otherId = await phone.recordNote(buildAppointment());
    await storage.setItem(getRowKey('lines/0'), 'v1:AAAA');
    await phone.restart();
  });

  test('is reported and kept', async () => {
    expect(getFailure()).toBe('damaged');
    expect(await phone.listNoteRowKeys()).toContain(getRowKey('lines/0'));
  });

  test('affects no other note', () => {
    expect(phone.select(notes.selectLines, otherId)).toHaveLength(SPOKEN_LINES.length);
  });

  test('is deleted with the rest of its note on request', async () => {
    await phone.run(notes.deleteDamagedRows());

    expect((await phone.listNoteRowKeys()).filter(key => key.includes(noteId))).toEqual([]);
  });
});

test('lines left by an interrupted deletion are deleted at launch', async () => {
  await storage.removeItem(getRowKey('fields'));

  await phone.restart();

  expect(await phone.listNoteRowKeys()).toEqual([]);
});

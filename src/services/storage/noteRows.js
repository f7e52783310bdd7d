import { addLine, createTranscriptFromChunks, getLines } from '../sync/chunkedTranscript';

/*
 * Row keys:
 *   note/<id>/fields       the note without its transcript
 *   note/<id>/lines/<n>    one chunk of the transcript
 *   addendum/<id>          the unsent text of an addendum
 *   view/<id>              a view event
 *
 * A kill can interrupt a save between any two rows. `fields` refers to lines, so it is
 * written after them, and it sorts before them so that it is deleted first.
 */

function getFieldsKey(noteId) {
  return `note/${noteId}/fields`;
}

function getChunkKey(noteId, chunkIndex) {
  return `note/${noteId}/lines/${chunkIndex}`;
}

/** @returns {Map<string, unknown>} Rows in the order that they must be written. */
export function convertToRows({ byId, transcripts, addenda, viewEvents }) {
  const rows = new Map();
  const notes = Object.values(byId);
  // A discard goes last, so the note that replaces it is stored before its text is erased.
  const orderedNotes = [
    ...notes.filter(note => note.state !== 'discarded'),
    ...notes.filter(note => note.state === 'discarded'),
  ];
  for (const note of orderedNotes) {
    transcripts[note.id].chunks.forEach((chunk, chunkIndex) =>
      rows.set(getChunkKey(note.id, chunkIndex), chunk),
    );
    rows.set(getFieldsKey(note.id), note);
  }
  for (const addendum of Object.values(addenda)) {
    rows.set(`addendum/${addendum.id}`, addendum);
  }
  for (const viewEvent of Object.values(viewEvents)) {
    rows.set(`view/${viewEvent.id}`, viewEvent);
  }
  return rows;
}

function groupKeysByRecord(rows) {
  const groups = new Map();
  for (const key of rows.keys()) {
    const recordKey = key.split('/', 2).join('/');
    groups.set(recordKey, [...(groups.get(recordKey) ?? []), key]);
  }
  return groups;
}

/** Completes a recording that a kill interrupted: its last partial becomes a line. */
function recoverRecording(note, storedTranscript) {
  const { partial } = note;
  const isPartialSuperseded =
    partial === null ||
    getLines(storedTranscript)
      .slice(partial.lineIndex)
      .some(line => line.inputType === 'speech');
  const transcript = isPartialSuperseded
    ? storedTranscript
    : addLine(storedTranscript, {
        text: partial.text,
        offsetMs: partial.offsetMs,
        inputType: 'speech',
      });
  const lines = getLines(transcript);
  const hasSpeech = lines.some(line => line.inputType === 'speech');
  return {
    note: {
      ...note,
      partial: null,
      elapsedMs: Math.max(note.elapsedMs, lines[lines.length - 1]?.offsetMs ?? 0),
      // The first speech line can reach storage before the `fields` row that dates it.
      recordingStartedAt: note.recordingStartedAt ?? (hasSpeech ? note.startedAt : null),
    },
    transcript,
  };
}

/** Returns null if a chunk is missing. */
function readNote(rows, noteId, chunkCount) {
  const note = rows.get(getFieldsKey(noteId));
  const chunks = Array.from(
    { length: note.state === 'discarded' ? 0 : chunkCount },
    (_, chunkIndex) => rows.get(getChunkKey(noteId, chunkIndex)),
  );
  if (chunks.includes(undefined)) {
    return null;
  }
  const transcript = createTranscriptFromChunks(chunks);
  if (transcript.lineCount < note.confirmed.lineCount) {
    return null;
  }
  return note.state === 'recording' ? recoverRecording(note, transcript) : { note, transcript };
}

/**
 * The inverse of `convertToRows`. `damagedKeys` lists the rows of each record that is
 * unreadable or incomplete. Chunks without `fields` are left over from an interrupted
 * deletion or first save, and are omitted.
 */
export function convertFromRows(rows) {
  const records = { byId: {}, transcripts: {}, addenda: {}, viewEvents: {} };
  const damagedKeys = [];
  for (const [recordKey, keys] of groupKeysByRecord(rows)) {
    const [type, id] = recordKey.split('/');
    if (keys.some(key => rows.get(key) === null)) {
      damagedKeys.push(...keys);
    } else if (type === 'addendum') {
      records.addenda[id] = rows.get(recordKey);
    } else if (type === 'view') {
      records.viewEvents[id] = rows.get(recordKey);
    } else if (rows.has(getFieldsKey(id))) {
      const stored = readNote(rows, id, keys.length - 1);
      if (stored) {
        records.byId[id] = stored.note;
        records.transcripts[id] = stored.transcript;
      } else {
        damagedKeys.push(...keys);
      }
    }
  }
  return { records, damagedKeys };
}

import { convertServerNote, createLocalNote } from './localNote';

function areLinesEqual(first, second) {
  return (
    first.text === second?.text &&
    first.offsetMs === second.offsetMs &&
    first.inputType === second.inputType
  );
}

function countCommonLines(lines, serverLines) {
  const index = lines.findIndex((line, lineIndex) => !areLinesEqual(line, serverLines[lineIndex]));
  return index === -1 ? lines.length : index;
}

/** `getNewIndex` returns -1 for a removed line, whose bookmark and quotes are dropped. */
function remapLineIndexes(note, getNewIndex) {
  const { bookmarks, riskScreen } = note;
  return {
    ...note,
    bookmarks: bookmarks.map(getNewIndex).filter(index => index !== -1),
    riskScreen: riskScreen && {
      ...riskScreen,
      quotes: riskScreen.quotes
        .map(quote => ({ ...quote, lineIndex: getNewIndex(quote.lineIndex) }))
        .filter(quote => quote.lineIndex !== -1),
    },
  };
}

function getMergedState(note, serverNote) {
  const states = [note.state, serverNote.state];
  return ['drafted', 'transcribed', 'recording'].find(state => states.includes(state));
}

/**
 * Combines the phone's risk screen and sections with the lines of both copies.
 * `isAppendable` is false if the result cannot be reached by appending lines to
 * both copies, so that it needs a new note.
 */
export function mergeNotes({ note, lines }, serverNote) {
  const commonCount = countCommonLines(lines, serverNote.lines);
  const localOnlyLines = lines.slice(commonCount);
  const serverOnlyCount = serverNote.lines.length - commonCount;
  const local = remapLineIndexes(note, index =>
    index < commonCount ? index : index + serverOnlyCount,
  );
  const server = convertServerNote(serverNote, note.userId);
  const isRefusedAfterStop = line => server.confirmed.isStopped && line.inputType !== 'typed';

  return {
    note: {
      ...server,
      state: getMergedState(note, serverNote),
      recordingStartedAt: server.recordingStartedAt ?? note.recordingStartedAt,
      elapsedMs: Math.max(note.elapsedMs, server.elapsedMs),
      bookmarks: local.bookmarks,
      unsentText: note.unsentText,
      riskScreen: local.riskScreen ?? server.riskScreen,
      sections: local.sections ?? server.sections,
    },
    lines: [...serverNote.lines, ...localOnlyLines],
    isAppendable:
      (localOnlyLines.length === 0 || serverOnlyCount === 0) &&
      !localOnlyLines.some(isRefusedAfterStop),
  };
}

/** Keeps the typed lines, and nothing that came from the recording. */
export function removeSpeech({ note, lines }) {
  const typedLines = lines.filter(line => line.inputType === 'typed');
  return {
    note: {
      ...remapLineIndexes(note, index => typedLines.indexOf(lines[index])),
      state: note.sections ? 'drafted' : 'transcribed',
      recordingStartedAt: null,
      partial: null,
      generation: null,
    },
    lines: typedLines,
  };
}

/** Returns the note under a new id, with all of its content pending. */
export function copyAsNewNote(note, id) {
  const { confirmed } = createLocalNote(note);
  return { ...note, id, confirmed, unconfirmedWrite: null, refusal: null };
}

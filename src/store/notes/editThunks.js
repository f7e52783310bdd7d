/*
 * Local edits, which need no connection. Each changes the store synchronously. Unless stated
 * otherwise it resolves to true once the change is in storage, or to false if storage failed.
 */
import { v4 as createUuid } from 'uuid';

import { NoteError } from '../../services/sync/errors';
import { createLocalNote } from '../../services/sync/localNote';
import {
  checkLength,
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
  MAX_QUOTE_COUNT,
  sanitizeText,
} from '../../services/sync/textRules';
import { isQuoteVerbatim } from '../../utils/risk';
import { createEmptySections, MAX_SECTION_LENGTH } from '../../utils/sections';
import { MAX_TRANSCRIPT_LENGTH } from '../../utils/transcript';
import { getServerTimestamp } from '../auth/authSlice';
import { requireNote, requireStoppedNote, requireUserId } from './preconditions';
import { selectLines, selectNoteForAppointment, selectTranscript } from './selectors';
import { lineAppended, noteChanged, noteDiscarded, noteStored } from './slice';

function changeNote(noteId, changes) {
  return async (dispatch, getState, { noteSync }) => {
    requireNote(getState(), noteId);
    dispatch(noteChanged({ noteId, changes }));
    return noteSync.save();
  };
}

/** Returns the note's id synchronously. An appointment that has a local note keeps it. */
export function startNote({ appointment }) {
  return (dispatch, getState) => {
    const existingNote = selectNoteForAppointment(getState(), appointment.id);
    if (existingNote) {
      return existingNote.id;
    }
    const note = createLocalNote({
      id: createUuid(),
      userId: requireUserId(getState()),
      appointment,
      startedAt: getServerTimestamp(getState()),
    });
    dispatch(noteStored({ note }));
    return note.id;
  };
}

/** The server checks the recording consent as of the first call. */
export function markRecordingStarted(noteId) {
  return async (dispatch, getState) => {
    const note = requireNote(getState(), noteId);
    const recordingStartedAt = note.recordingStartedAt ?? getServerTimestamp(getState());
    return dispatch(changeNote(noteId, { recordingStartedAt }));
  };
}

/** Ignores blank text. A typed line clears the note's `unsentText`. */
export function appendLine({ noteId, text, offsetMs, inputType }) {
  return async (dispatch, getState, { noteSync }) => {
    const note = requireNote(getState(), noteId);
    const line = { text: sanitizeText(text).trim(), offsetMs: Math.round(offsetMs), inputType };
    if (note.state !== 'recording' && inputType !== 'typed') {
      throw new NoteError('invalid_state', `inputType "${inputType}" is not allowed after Stop`);
    }
    const { length, lineCount } = selectTranscript(getState(), noteId);
    checkLength(line.text.length, MAX_LINE_LENGTH, 'line_too_long');
    checkLength(length + line.text.length, MAX_TRANSCRIPT_LENGTH, 'transcript_too_long');
    checkLength(lineCount + 1, MAX_LINE_COUNT, 'transcript_too_long');

    if (inputType === 'speech' && note.recordingStartedAt === null) {
      dispatch(markRecordingStarted(noteId));
    }
    if (line.text !== '') {
      dispatch(lineAppended({ noteId, line }));
    }
    return noteSync.save();
  };
}

/** After a kill, `partialText` becomes a line unless a speech line followed this call. */
export function saveCheckpoint({ noteId, partialText, offsetMs, elapsedMs }) {
  return async (dispatch, getState) => {
    const { lineCount, length } = selectTranscript(getState(), noteId);
    const maxLength = Math.min(MAX_LINE_LENGTH, MAX_TRANSCRIPT_LENGTH - length);
    const text = sanitizeText(partialText.slice(0, maxLength)).trim();
    const partial = text ? { text, offsetMs: Math.round(offsetMs), lineIndex: lineCount } : null;
    return dispatch(changeNote(noteId, { partial, elapsedMs }));
  };
}

export function toggleBookmark({ noteId, lineIndex }) {
  return async (dispatch, getState) => {
    const note = requireNote(getState(), noteId);
    const bookmarks = note.bookmarks.includes(lineIndex)
      ? note.bookmarks.filter(index => index !== lineIndex)
      : [...note.bookmarks, lineIndex];
    return dispatch(changeNote(noteId, { bookmarks }));
  };
}

export function saveUnsentText({ noteId, text }) {
  return changeNote(noteId, { unsentText: text });
}

export function stopNote(noteId) {
  return async (dispatch, getState, { noteSync }) => {
    if (requireNote(getState(), noteId).state === 'recording') {
      dispatch(noteChanged({ noteId, changes: { state: 'transcribed', partial: null } }));
    }
    noteSync.sendAll();
    return noteSync.save();
  };
}

/** An incomplete risk screen is stored, but not sent. */
export function saveRiskScreen({ noteId, answers, rating, quotes }) {
  return async (dispatch, getState) => {
    requireStoppedNote(getState(), noteId);
    checkLength(quotes.length, MAX_QUOTE_COUNT, 'too_many_quotes');
    const lines = selectLines(getState(), noteId);
    const labelledQuotes = quotes.map(({ lineIndex, text }) => {
      if (!isQuoteVerbatim({ lineIndex, text }, lines)) {
        throw new NoteError('quote_not_verbatim', `text is not a substring of line ${lineIndex}`);
      }
      return { lineIndex, text, inputType: lines[lineIndex].inputType };
    });
    const riskScreen = { answers, rating, quotes: labelledQuotes };
    return dispatch(changeNote(noteId, { riskScreen }));
  };
}

/** Keeps any existing sections. */
export function startManualSummary(noteId) {
  return async (dispatch, getState) => {
    const sections = requireStoppedNote(getState(), noteId).sections ?? createEmptySections();
    return dispatch(changeNote(noteId, { state: 'drafted', sections }));
  };
}

export function editSection({ noteId, section, text }) {
  return async (dispatch, getState) => {
    const note = requireStoppedNote(getState(), noteId);
    checkLength(text.length, MAX_SECTION_LENGTH, 'section_too_long');
    const sections = { ...createEmptySections(), ...note.sections, [section]: sanitizeText(text) };
    return dispatch(changeNote(noteId, { state: 'drafted', sections }));
  };
}

/** Erases the note's text and pending writes at once. The note need not be on the phone. */
export function discardNote({ noteId, appointment }) {
  return async (dispatch, getState, { noteSync }) => {
    dispatch(noteDiscarded({ id: noteId, userId: requireUserId(getState()), appointment }));
    noteSync.sendAll();
    return noteSync.save();
  };
}

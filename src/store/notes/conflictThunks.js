/*
 * The choices that resolve a note's `refusal`. A choice that leaves a note to continue with
 * resolves to that note's id.
 */
import { v4 as createUuid } from 'uuid';

import { fetchNote } from '../../api/notes';
import { describeUnsentChanges } from '../../services/sync/describeUnsentChanges';
import { convertServerNote, isClosed } from '../../services/sync/localNote';
import { copyAsNewNote, mergeNotes, removeSpeech } from '../../services/sync/mergeNotes';
import { createEmptySections } from '../../utils/sections';
import { saveAddendumText } from './addendumThunks';
import { appendLine } from './editThunks';
import { requireConnection, requireNote } from './preconditions';
import { selectAddendumText, selectLines, selectOwnNote } from './selectors';
import { closeNote } from './sendThunks';
import {
  noteChanged,
  noteDiscarded,
  noteRemoved,
  noteReplaced,
  noteStored,
  writeRefused,
} from './slice';

function selectContent(state, noteId) {
  return { note: requireNote(state, noteId), lines: selectLines(state, noteId) };
}

function dispatchAndSend(action) {
  return async (dispatch, getState, { noteSync }) => {
    dispatch(action);
    await noteSync.save();
    noteSync.sendAll();
  };
}

/** Stored lines are only ever appended to, so any other change of them needs a new note. */
function replaceNote({ note, lines }) {
  return async dispatch => {
    const newNote = copyAsNewNote(note, createUuid());
    await dispatch(dispatchAndSend(noteReplaced({ oldNoteId: note.id, note: newNote, lines })));
    return newNote.id;
  };
}

export function getConflictingNoteId({ id, state, refusal }) {
  if (state === 'discarded') {
    return null;
  }
  if (refusal.code === 'note_exists') {
    return refusal.details.noteId;
  }
  return refusal.code === 'version_conflict' ? id : null;
}

/** Also updates the refusal if that note has been closed since, which changes the choices. */
export function fetchConflictingNote(noteId) {
  return async (dispatch, getState, { apiClient }) => {
    requireConnection(getState());
    const note = requireNote(getState(), noteId);
    const otherNote = await fetchNote(apiClient, getConflictingNoteId(note));
    const { id, state } = otherNote;
    if (isClosed(otherNote) && selectOwnNote(getState(), noteId)?.refusal === note.refusal) {
      const refusal =
        id === noteId
          ? { code: `note_${state}` }
          : { code: 'note_exists', details: { noteId: id, state } };
      dispatch(writeRefused({ noteId, ...refusal }));
    }
    return otherNote;
  };
}

export function retryRefusedNote(noteId) {
  return dispatchAndSend(noteChanged({ noteId, changes: { refusal: null } }));
}

/** For a recording without consent. */
export function replaceRecordingWithManualSummary(noteId) {
  return async (dispatch, getState) => {
    const { unsentText: text, elapsedMs: offsetMs, generation } = requireNote(getState(), noteId);
    // This also stops the note, so its unsent text becomes a line, as it does at Stop.
    await dispatch(appendLine({ noteId, text, offsetMs, inputType: 'typed' }));
    const { note, lines } = removeSpeech(selectContent(getState(), noteId));
    // A model draft is derived from the speech, so only sections written by hand remain.
    const sections = generation || !note.sections ? createEmptySections() : note.sections;
    return dispatch(replaceNote({ note: { ...note, state: 'drafted', sections }, lines }));
  };
}

/** For a note discarded elsewhere. */
export function keepAsNewNote(noteId) {
  return (dispatch, getState) => dispatch(replaceNote(selectContent(getState(), noteId)));
}

/** For an appointment that has another note, which this discards. */
export function replaceOtherNote(noteId) {
  return async (dispatch, getState) => {
    const { userId, appointment, refusal } = requireNote(getState(), noteId);
    dispatch(noteDiscarded({ id: refusal.details.noteId, userId, appointment }));
    await dispatch(retryRefusedNote(noteId));
    return noteId;
  };
}

/** For a note edited elsewhere. */
export function keepLocalVersion(serverNote) {
  return async (dispatch, getState) => {
    const { isAppendable, ...content } = mergeNotes(
      selectContent(getState(), serverNote.id),
      serverNote,
    );
    if (!isAppendable) {
      return dispatch(replaceNote(content));
    }
    await dispatch(dispatchAndSend(noteStored(content)));
    return serverNote.id;
  };
}

/** For a note edited elsewhere. Drops the phone's unsent changes. */
export function keepServerVersion(serverNote) {
  return async (dispatch, getState, { noteSync }) => {
    const { userId } = requireNote(getState(), serverNote.id);
    // Removed first, so that a kill cannot leave stored lines from both versions.
    dispatch(noteRemoved(serverNote.id));
    await noteSync.save();
    dispatch(noteStored({ note: convertServerNote(serverNote, userId), lines: serverNote.lines }));
    await noteSync.save();
    return serverNote.id;
  };
}

/** Deletes the phone's copy of a note that was approved or discarded elsewhere. */
export function removeRefusedNote(noteId) {
  return async (dispatch, getState, { noteSync }) => {
    const note = selectOwnNote(getState(), noteId);
    dispatch(closeNote(note, note.refusal.code === 'note_approved' ? 'approved' : 'discarded'));
    await noteSync.save();
  };
}

/** Moves what the approved note lacks into its unsent addendum, and deletes the local note. */
export function moveChangesToAddendum({ noteId, approvedNoteId }) {
  return async (dispatch, getState) => {
    const changes = describeUnsentChanges(selectContent(getState(), noteId));
    const text = [selectAddendumText(getState(), approvedNoteId), changes].join('\n\n').trim();
    await dispatch(saveAddendumText({ noteId: approvedNoteId, text }));
    await dispatch(removeRefusedNote(noteId));
  };
}

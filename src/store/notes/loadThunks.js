import { fetchNote } from '../../api/notes';
import { NoteError } from '../../services/sync/errors';
import { convertServerNote, isClosed } from '../../services/sync/localNote';
import { hasPhoneOnlyData } from '../../services/sync/pendingWrites';
import { requireConnection, requireUserId } from './preconditions';
import {
  selectClosedState,
  selectHasPendingWrites,
  selectIsDrafting,
  selectIsOpen,
  selectNote,
  selectNoteForAppointment,
  selectOwnNotes,
  selectTranscript,
  selectUserId,
} from './selectors';
import { closeNote } from './sendThunks';
import { noteStored, writeRefused } from './slice';

/** Rejects if storage may hold unread writes that a copy from the server would overwrite. */
async function requireRestoredNote(getState, noteSync, noteId) {
  await noteSync.restore();
  const { hasReadFailed, damagedKeys } = getState().notes;
  if (hasReadFailed || damagedKeys.some(key => key.includes(noteId))) {
    throw new NoteError('storage_unreadable', `Stored rows of note ${noteId} could not be read`);
  }
}

function storeServerNote(serverNote, userId, localFields = {}) {
  const note = { ...convertServerNote(serverNote, userId), ...localFields };
  return noteStored({ note, lines: serverNote.lines });
}

/**
 * Fetches the note unless the phone has it. Resolves to the server's note if that is approved
 * or discarded, and otherwise to null.
 */
export function loadNote(noteId) {
  return async (dispatch, getState, { apiClient, noteSync }) => {
    if (!selectNote(getState(), noteId)) {
      await requireRestoredNote(getState, noteSync, noteId);
    }
    if (selectNote(getState(), noteId)) {
      return null;
    }
    const userId = requireUserId(getState());
    requireConnection(getState());
    const serverNote = await fetchNote(apiClient, noteId);
    if (selectUserId(getState()) !== userId || getState().notes.byId[noteId]) {
      return null;
    }
    if (isClosed(serverNote)) {
      dispatch(closeNote({ ...serverNote, userId }, serverNote.state, serverNote.summary));
      return serverNote;
    }
    if (!selectClosedState(getState(), noteId)) {
      dispatch(storeServerNote(serverNote, userId));
    }
    return null;
  };
}

/** Updates or removes a note that changed elsewhere, unless that would lose or replace text. */
function refreshNote(noteId) {
  return async (dispatch, getState, { apiClient }) => {
    const requestedNote = selectNote(getState(), noteId);
    if (!requestedNote || requestedNote.refusal || selectHasPendingWrites(getState(), noteId)) {
      return;
    }
    const serverNote = await fetchNote(apiClient, noteId);
    const note = selectNote(getState(), noteId);
    if (note !== requestedNote || selectHasPendingWrites(getState(), noteId)) {
      return;
    }

    const isOpen = selectIsOpen(getState(), noteId);
    const hasTextToKeep =
      hasPhoneOnlyData(note, selectTranscript(getState(), noteId)) ||
      (isOpen && note.state === 'recording');
    if (isClosed(serverNote)) {
      dispatch(
        hasTextToKeep
          ? writeRefused({ noteId, code: `note_${serverNote.state}` })
          : closeNote(note, serverNote.state, serverNote.summary),
      );
    } else if (
      serverNote.version > note.confirmed.version &&
      !hasTextToKeep &&
      !isOpen &&
      !selectIsDrafting(getState(), noteId)
    ) {
      dispatch(storeServerNote(serverNote, note.userId, { bookmarks: note.bookmarks }));
    }
  };
}

/**
 * Brings the phone's notes in line with the `notes` of a `GET /today` response: fetches those
 * awaiting a summary for offline use, and removes those closed elsewhere. Never rejects, because
 * the next response repeats whatever failed.
 */
export function reconcileNotes(listedNotes) {
  return async (dispatch, getState, { noteSync }) => {
    await noteSync.restore();
    // The list may predate a local note, so an unlisted note is fetched rather than removed.
    const outdatedNotes = selectOwnNotes(getState()).filter(note => {
      const listedNote = listedNotes.find(({ id }) => id === note.id);
      return !listedNote || listedNote.version > note.confirmed.version;
    });
    const missingNotes = listedNotes.filter(
      ({ id, state, appointment }) =>
        state !== 'recording' &&
        !selectClosedState(getState(), id) &&
        !selectNoteForAppointment(getState(), appointment.id),
    );
    await Promise.allSettled([
      ...outdatedNotes.map(({ id }) => dispatch(refreshNote(id))),
      ...missingNotes.map(({ id }) => dispatch(loadNote(id))),
    ]);
  };
}

/** Deletes the stored rows that cannot be decrypted. Only the user may decide to. */
export function deleteDamagedRows() {
  return (dispatch, getState, { noteSync }) => noteSync.deleteDamagedRows();
}

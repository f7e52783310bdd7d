import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { EMPTY_TRANSCRIPT, getLines } from '../../services/sync/chunkedTranscript';
import { hasPendingWrites, listPendingWrites } from '../../services/sync/pendingWrites';

export function selectUserId(state) {
  return state.auth.user?.id ?? null;
}

function createOwnRecordsSelector(name) {
  return createSelector(
    [state => state.notes[name], selectUserId],
    (records, userId) => Object.values(records).filter(record => record.userId === userId),
    { memoize: lruMemoize },
  );
}

/** The signed-in user's notes, including those whose discard is pending. */
export const selectOwnNotes = createOwnRecordsSelector('byId');
const selectOwnViewEvents = createOwnRecordsSelector('viewEvents');
const selectOwnAddenda = createOwnRecordsSelector('addenda');

export function selectPendingViewEvents(state) {
  return selectOwnViewEvents(state).filter(({ id }) => !state.notes.heldViewEventIds.includes(id));
}

/** Like `selectNote`, but includes a note whose discard is pending. */
export function selectOwnNote(state, noteId) {
  const note = state.notes.byId[noteId];
  return note?.userId === selectUserId(state) ? note : undefined;
}

export function selectNote(state, noteId) {
  const note = selectOwnNote(state, noteId);
  return note?.state === 'discarded' ? undefined : note;
}

export function selectNoteForAppointment(state, appointmentId) {
  return selectOwnNotes(state).find(
    note => note.appointment.id === appointmentId && note.state !== 'discarded',
  );
}

/** @returns {'approved' | 'discarded' | null} */
export function selectClosedState(state, noteId) {
  if (selectOwnNote(state, noteId)?.state === 'discarded') {
    return 'discarded';
  }
  return state.notes.closedStates[noteId] ?? null;
}

export function selectTranscript(state, noteId) {
  return selectOwnNote(state, noteId) ? state.notes.transcripts[noteId] : EMPTY_TRANSCRIPT;
}

export const selectLines = createSelector([selectTranscript], getLines);

export function selectIsDrafting(state, noteId) {
  return state.notes.draftingIds.includes(noteId);
}

export function selectIsOpen(state, noteId) {
  return state.notes.openCounts[noteId] > 0;
}

export function selectHasPendingWrites(state, noteId) {
  const note = selectOwnNote(state, noteId);
  return note !== undefined && hasPendingWrites(note, selectTranscript(state, noteId));
}

/** A transcript counts once, however many requests it needs. */
export function selectPendingWriteCount(state) {
  const typeCounts = selectOwnNotes(state).map(note => {
    const writes = listPendingWrites(note, selectTranscript(state, note.id));
    return new Set(writes.map(write => write.type)).size;
  });
  return typeCounts.reduce((sum, count) => sum + count, selectPendingViewEvents(state).length);
}

export function selectLastSentAt(state) {
  return state.notes.lastSentAt;
}

export function selectAddendum(state, noteId) {
  return selectOwnAddenda(state).find(addendum => addendum.noteId === noteId);
}

export function selectAddendumText(state, noteId) {
  return selectAddendum(state, noteId)?.text ?? '';
}

/** @returns {'write' | 'read' | 'damaged' | null} */
export function selectStorageFailure({ notes }) {
  if (notes.hasWriteFailed) {
    return 'write';
  }
  if (notes.hasReadFailed) {
    return 'read';
  }
  return notes.damagedKeys.length > 0 ? 'damaged' : null;
}

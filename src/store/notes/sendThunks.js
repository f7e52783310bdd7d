import { v4 as createUuid } from 'uuid';

import { submitViewEvents } from '../../api/audit';
import { fetchNote } from '../../api/notes';
import { isRefusal, NoteError } from '../../services/sync/errors';
import { isOnlyRedrafted } from '../../services/sync/localNote';
import { listPendingWrites, submitWrite } from '../../services/sync/pendingWrites';
import { requireConnection, requireNote } from './preconditions';
import {
  selectHasPendingWrites,
  selectOwnNote,
  selectOwnNotes,
  selectPendingViewEvents,
  selectTranscript,
} from './selectors';
import {
  draftReceived,
  noteChanged,
  noteClosed,
  viewEventsConfirmed,
  writeConfirmed,
  writeRefused,
} from './slice';

const MAX_REQUEST_VIEW_EVENT_COUNT = 100;

/** Removes a note that the server has approved or discarded. */
export function closeNote(note, state, summary = null) {
  const { id, userId, appointment } = note;
  return noteClosed({ noteId: id, appointmentId: appointment.id, userId, state, summary });
}

/** False if the note was discarded, closed or given another version or request meanwhile. */
function isResponseCurrent(state, sentNote) {
  const note = state.notes.byId[sentNote.id];
  return (
    note?.confirmed.version === sentNote.confirmed.version &&
    note.unconfirmedWrite?.requestId === sentNote.unconfirmedWrite?.requestId
  );
}

/**
 * Suspends the note's writes until the counsellor resolves the refusal. The exception is a
 * version conflict with nothing but a model draft, which needs no decision: the draft replaces
 * the phone's sections only if they are still `replaceableSections`.
 */
export function handleRefusal(sentNote, error, replaceableSections = null) {
  return async (dispatch, getState, { apiClient }) => {
    const noteId = sentNote.id;
    if (!selectOwnNote(getState(), noteId)) {
      return;
    }
    const serverNote =
      error.code === 'version_conflict' ? await fetchNote(apiClient, noteId) : null;
    if (!isResponseCurrent(getState(), sentNote)) {
      return;
    }
    const note = getState().notes.byId[noteId];
    if (serverNote && isOnlyRedrafted(note, serverNote)) {
      const replacesSections = note.sections === replaceableSections;
      dispatch(draftReceived({ serverNote, replacesSections }));
    } else {
      dispatch(writeRefused({ noteId, code: error.code, details: error.details }));
    }
  };
}

function listSendableWrites(state, noteId) {
  const note = selectOwnNote(state, noteId);
  return note && !note.refusal ? listPendingWrites(note, selectTranscript(state, noteId)) : [];
}

function sendNextWrite(noteId) {
  return async (dispatch, getState, { apiClient, noteSync }) => {
    const [write] = listSendableWrites(getState(), noteId);
    if (!write) {
      return;
    }
    if (!write.requestId) {
      const unconfirmedWrite = { ...write, requestId: createUuid() };
      dispatch(noteChanged({ noteId, changes: { unconfirmedWrite } }));
    }
    // Stored first, so that a restart repeats the same request. If storage fails the request is
    // sent regardless, because the server is then the only place that can keep the text.
    await noteSync.save();

    const note = selectOwnNote(getState(), noteId);
    if (!note?.unconfirmedWrite) {
      return;
    }
    try {
      const { version } = await submitWrite(apiClient, note, selectTranscript(getState(), noteId));
      if (isResponseCurrent(getState(), note)) {
        dispatch(
          note.state === 'discarded'
            ? closeNote(note, 'discarded')
            : writeConfirmed({ noteId, version, sentAt: new Date().toISOString() }),
        );
      }
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await dispatch(handleRefusal(note, error));
      // Unless the note is now refused, the write is pending again on the server's newer version.
      await dispatch(sendNextWrite(noteId));
    }
  };
}

function listBlockingDiscards(state, noteId) {
  const note = selectOwnNote(state, noteId);
  if (!note || note.state === 'discarded') {
    return [];
  }
  return selectOwnNotes(state).filter(
    other => other.state === 'discarded' && other.appointment.id === note.appointment.id,
  );
}

/** Called only by the sync queue. Rejects if a write must be retried. */
export function sendNoteWrites(noteId) {
  return async (dispatch, getState, { noteSync }) => {
    // The server accepts a second note for an appointment only once the first is discarded.
    for (const discardedNote of listBlockingDiscards(getState(), noteId)) {
      await noteSync.sendNote(discardedNote.id);
    }
    // Counted first, so that continuous typing does not cause continuous requests.
    const writeCount = listSendableWrites(getState(), noteId).length;
    for (let index = 0; index < writeCount; index += 1) {
      await dispatch(sendNextWrite(noteId));
    }
  };
}

/** Called only by the sync queue. */
export function sendViewEvents() {
  return async (dispatch, getState, { apiClient }) => {
    const events = selectPendingViewEvents(getState())
      .slice(0, MAX_REQUEST_VIEW_EVENT_COUNT)
      .map(({ id, entity, entityId, at }) => ({ id, entity, entityId, at }));
    if (events.length > 0) {
      await submitViewEvents(apiClient, events);
      const ids = events.map(event => event.id);
      dispatch(viewEventsConfirmed({ ids, sentAt: new Date().toISOString() }));
    }
  };
}

/** Resolves to the note once the server has all of its writes, and rejects on any failure. */
export function flushNote(noteId) {
  return async (dispatch, getState, { noteSync }) => {
    requireConnection(getState());
    let note = requireNote(getState(), noteId);
    while (!note.refusal && selectHasPendingWrites(getState(), noteId)) {
      await noteSync.sendNote(noteId);
      note = requireNote(getState(), noteId);
    }
    if (note.refusal) {
      throw new NoteError(note.refusal.code, `The server refused a write of note ${noteId}`);
    }
    return note;
  };
}

/** Retries storage and sends every pending write without delay. Never rejects. */
export function syncNow() {
  return async (dispatch, getState, { noteSync }) => {
    await noteSync.restore();
    await Promise.all([noteSync.save(), noteSync.sendAll()]);
  };
}

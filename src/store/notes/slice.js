import { createSlice, original } from '@reduxjs/toolkit';
import { addLine, addLines, EMPTY_TRANSCRIPT } from '../../services/sync/chunkedTranscript';
import { createDiscardedNote, getConfirmedFields } from '../../services/sync/localNote';
import { hasPhoneOnlyData } from '../../services/sync/pendingWrites';
import { signedOut } from '../auth/authSlice';

// Holds the records of every user of the phone. Selectors filter them by `userId`.
const initialState = {
  // Mirrored to encrypted storage.
  byId: {},
  transcripts: {},
  addenda: {},
  viewEvents: {},
  // In memory only.
  closedStates: {},
  openCounts: {},
  draftingIds: [],
  heldViewEventIds: [],
  lastSentAt: null,
  hasReadFailed: false,
  hasWriteFailed: false,
  damagedKeys: [],
};

function storeNote(state, note, lines = []) {
  state.byId[note.id] = note;
  state.transcripts[note.id] = addLines(EMPTY_TRANSCRIPT, lines);
}

function deleteNote(state, noteId) {
  delete state.byId[noteId];
  delete state.transcripts[noteId];
}

// Elapsed time and bookmarks exist only on the phone, and matter until there is a summary.
function isCacheOnly(note, transcript) {
  return (
    !hasPhoneOnlyData(note, transcript) &&
    note.state !== 'recording' &&
    (note.bookmarks.length === 0 || note.state === 'drafted')
  );
}

function deleteCachedNotes(state) {
  const { byId, transcripts } = original(state);
  Object.values(byId)
    .filter(note => isCacheOnly(note, transcripts[note.id]))
    .forEach(note => deleteNote(state, note.id));
  state.lastSentAt = null;
}

const notesSlice = createSlice({
  name: 'notes',
  initialState,
  reducers: {
    recordsRestored(state, { payload: { records, damagedKeys } }) {
      for (const [name, recordsById] of Object.entries(records)) {
        Object.assign(state[name], recordsById);
      }
      state.damagedKeys = damagedKeys;
      state.hasReadFailed = false;
    },
    storageStatusChanged(state, { payload: status }) {
      Object.assign(state, status);
    },

    noteStored(state, { payload: { note, lines } }) {
      storeNote(state, note, lines);
    },
    noteChanged(state, { payload: { noteId, changes } }) {
      Object.assign(state.byId[noteId], changes);
    },
    lineAppended(state, { payload: { noteId, line } }) {
      // `original` avoids creating an Immer draft of every chunk.
      const transcript = original(state.transcripts[noteId]);
      state.transcripts[noteId] = addLine(transcript, line);
      if (line.inputType === 'typed') {
        state.byId[noteId].unsentText = '';
      }
    },
    noteDiscarded(state, { payload: note }) {
      storeNote(state, createDiscardedNote(note));
    },
    noteReplaced(state, { payload: { oldNoteId, note, lines } }) {
      storeNote(state, note, lines);
      storeNote(state, createDiscardedNote(original(state.byId[oldNoteId])));
    },
    cachedNotesRemoved: deleteCachedNotes,
    noteRemoved(state, { payload: noteId }) {
      deleteNote(state, noteId);
    },
    /** The server has approved or discarded the note. */
    noteClosed(state, { payload }) {
      deleteNote(state, payload.noteId);
      state.closedStates[payload.noteId] = payload.state;
    },

    writeConfirmed(state, { payload: { noteId, version, sentAt } }) {
      const note = state.byId[noteId];
      Object.assign(note.confirmed, note.unconfirmedWrite.changes, { version });
      note.unconfirmedWrite = null;
      state.lastSentAt = sentAt;
    },
    writeRefused(state, { payload: { noteId, code, details = null } }) {
      const note = state.byId[noteId];
      note.unconfirmedWrite = null;
      note.refusal = { code, details };
    },

    draftStarted(state, { payload: noteId }) {
      state.draftingIds.push(noteId);
    },
    draftEnded(state, { payload: noteId }) {
      state.draftingIds = state.draftingIds.filter(id => id !== noteId);
    },
    /** Without `replacesSections`, the phone's sections remain and become a pending write. */
    draftReceived(state, { payload: { serverNote, replacesSections } }) {
      const note = state.byId[serverNote.id];
      note.confirmed = getConfirmedFields(serverNote);
      // The draft took the version that this write expected, so it was not applied.
      note.unconfirmedWrite = null;
      if (replacesSections) {
        note.state = 'drafted';
        note.sections = serverNote.sections;
        note.generation = serverNote.generation;
      }
    },

    noteOpened(state, { payload: noteId }) {
      state.openCounts[noteId] = (state.openCounts[noteId] ?? 0) + 1;
    },
    noteLeft(state, { payload: noteId }) {
      state.openCounts[noteId] -= 1;
    },

    addendumStored(state, { payload: addendum }) {
      state.addenda[addendum.id] = addendum;
    },
    addendumAdded(state, { payload: { addendum } }) {
      // Text typed during the request has not been sent, so it stays.
      if (state.addenda[addendum.id]?.text === addendum.text) {
        delete state.addenda[addendum.id];
      }
    },
    addendumRemoved(state, { payload: addendumId }) {
      delete state.addenda[addendumId];
    },

    viewEventQueued(state, { payload: viewEvent }) {
      state.viewEvents[viewEvent.id] = viewEvent;
    },
    /** A held event is stored, but is not sent until it is released or the app restarts. */
    viewEventHeld(state, { payload: viewEvent }) {
      state.viewEvents[viewEvent.id] = viewEvent;
      state.heldViewEventIds.push(viewEvent.id);
    },
    viewEventReleased(state, { payload: { id, isAudited } }) {
      state.heldViewEventIds = state.heldViewEventIds.filter(heldId => heldId !== id);
      if (isAudited) {
        delete state.viewEvents[id];
      }
    },
    viewEventsConfirmed(state, { payload: { ids, sentAt } }) {
      ids.forEach(id => delete state.viewEvents[id]);
      state.lastSentAt = sentAt;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, deleteCachedNotes);
  },
});

export const notesReducer = notesSlice.reducer;

export const {
  addendumAdded,
  addendumRemoved,
  addendumStored,
  cachedNotesRemoved,
  draftEnded,
  draftReceived,
  draftStarted,
  lineAppended,
  noteChanged,
  noteClosed,
  noteDiscarded,
  noteLeft,
  noteOpened,
  noteRemoved,
  noteReplaced,
  noteStored,
  recordsRestored,
  storageStatusChanged,
  viewEventHeld,
  viewEventQueued,
  viewEventReleased,
  viewEventsConfirmed,
  writeConfirmed,
  writeRefused,
} = notesSlice.actions;

import { convertFromRows, convertToRows } from '../../services/storage/noteRows';
import { createRowMirror } from '../../services/storage/rowMirror';
import { createSyncQueue } from '../../services/sync/syncQueue';
import { selectAuthStatus } from '../auth/authSlice';
import { selectIsOnline } from '../connectivitySlice';
import {
  selectHasPendingWrites,
  selectNote,
  selectOwnNotes,
  selectPendingViewEvents,
  selectUserId,
} from './selectors';
import { sendNoteWrites, sendViewEvents } from './sendThunks';
import { cachedNotesRemoved, recordsRestored, storageStatusChanged } from './slice';

const ROW_KEY_PREFIX = 'notes/';
const STORAGE_RETRY_DELAY_MS = 5000;
const VIEW_EVENTS_QUEUE_KEY = 'viewEvents';

// Each request is an audit event and wakes the radio, so changes are sent in batches.
const RECORDING_SEND_INTERVAL_MS = 60000;
const EDIT_SEND_INTERVAL_MS = 10000;

function listPendingKeys(state) {
  if (!selectIsOnline(state)) {
    return [];
  }
  const noteIds = selectOwnNotes(state)
    .filter(note => !note.refusal && selectHasPendingWrites(state, note.id))
    .map(note => note.id);
  return selectPendingViewEvents(state).length > 0 ? [...noteIds, VIEW_EVENTS_QUEUE_KEY] : noteIds;
}

/**
 * Connects `state.notes` to encrypted storage and to the server: after `start`, every change is
 * saved and every pending write is sent. Thunks receive it as `extra.noteSync`.
 */
export function createNoteSync({ dispatch, getState, subscribe }, { encryptedStorage }) {
  const mirror = createRowMirror({
    encryptedStorage,
    prefix: ROW_KEY_PREFIX,
    getRows: () => convertToRows(getState().notes),
  });
  const queue = createSyncQueue({
    listPendingKeys: () => listPendingKeys(getState()),
    send: key => dispatch(key === VIEW_EVENTS_QUEUE_KEY ? sendViewEvents() : sendNoteWrites(key)),
    getIntervalMs: key =>
      selectNote(getState(), key)?.state === 'recording'
        ? RECORDING_SEND_INTERVAL_MS
        : EDIT_SEND_INTERVAL_MS,
  });
  let previousState = getState();
  let restorePromise = null;
  let retryTimer = null;
  let unsubscribe = null;

  function setStorageFlag(name, hasFailed) {
    if (getState().notes[name] !== hasFailed) {
      dispatch(storageStatusChanged({ [name]: hasFailed }));
    }
    if (hasFailed && unsubscribe) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => restore().then(save), STORAGE_RETRY_DELAY_MS);
    }
  }

  /** Resolves to true once the current state is in storage, or to false if storage failed. */
  async function save() {
    const [{ status }] = await Promise.allSettled([mirror.save()]);
    setStorageFlag('hasWriteFailed', status === 'rejected');
    return status === 'fulfilled';
  }

  function restoreRows(rows) {
    const { records, damagedKeys } = convertFromRows(rows);
    for (const [key, value] of rows) {
      if (!damagedKeys.includes(key)) {
        mirror.trackRow(key, value);
      }
    }
    dispatch(recordsRestored({ records, damagedKeys }));
    // A sign-in that expired while the app was closed ends before these rows are read.
    if (selectAuthStatus(getState()) === 'signedOut') {
      dispatch(cachedNotesRemoved());
    }
  }

  /** Reads storage once. After a failure, which sets `hasReadFailed`, the next call retries. */
  function restore() {
    restorePromise ??= mirror.load(restoreRows).catch(() => {
      restorePromise = null;
      setStorageFlag('hasReadFailed', true);
    });
    return restorePromise;
  }

  function handleStateChange() {
    const state = getState();
    const haveNotesChanged = state.notes !== previousState.notes;
    const hasConnected =
      selectIsOnline(state) !== selectIsOnline(previousState) ||
      selectUserId(state) !== selectUserId(previousState);
    previousState = state;

    if (haveNotesChanged) {
      save();
    }
    if (hasConnected) {
      queue.flushAll();
    } else if (haveNotesChanged) {
      queue.sendDue();
    }
  }

  return {
    save,
    restore,
    sendNote: queue.flush,
    sendAll: queue.flushAll,
    /** The promise of each draft request in progress, by note id. */
    runningDrafts: new Map(),

    deleteDamagedRows() {
      getState().notes.damagedKeys.forEach(key => mirror.trackRow(key));
      dispatch(storageStatusChanged({ damagedKeys: [] }));
    },

    start() {
      unsubscribe = subscribe(handleStateChange);
      return restore();
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(retryTimer);
      queue.stop();
    },
  };
}

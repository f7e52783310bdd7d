import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { signedIn, signedOut } from '../auth/authSlice';
import { addendumAdded, noteClosed } from '../notes/slice';

export const TODAY_KEY = 'today';
export const PRACTICE_KEY = 'practice';
export const CLIENT_LIST_KEY = 'clientList';

const CLIENT_FILE_PREFIX = 'clientFile:';
const CLIENT_PAGE_PREFIX = 'clientPage:';
const CLIENT_PAGE_SIZE = 250;
const MAX_CLIENT_FILE_COUNT = 40;
const MAX_SUMMARY_COUNT = 10;

export function getClientFileKey(clientId) {
  return CLIENT_FILE_PREFIX + clientId;
}

function getKeysWithPrefix(cache, prefix) {
  return Object.keys(cache).filter(key => key.startsWith(prefix));
}

function isSamePage(page, cachedPage) {
  return (
    page.length === cachedPage?.length &&
    page.every((client, index) => shallowEqual(client, cachedPage[index]))
  );
}

function evictOldestClientFiles(cache) {
  getKeysWithPrefix(cache, CLIENT_FILE_PREFIX)
    .sort((left, right) => cache[right].updatedAt - cache[left].updatedAt)
    .slice(MAX_CLIENT_FILE_COUNT)
    .forEach(key => delete cache[key]);
}

function applySummary(cache, summary) {
  const clientFile = cache[getClientFileKey(summary.client.id)];
  if (clientFile) {
    clientFile.summaries = [summary, ...clientFile.summaries.filter(({ id }) => id !== summary.id)]
      .sort((left, right) => Date.parse(right.sessionStartsAt) - Date.parse(left.sessionStartsAt))
      .slice(0, MAX_SUMMARY_COUNT);
  }
}

function applyClosedNote(today, { noteId, appointmentId, state }) {
  today.notes = today.notes.filter(note => note.id !== noteId);
  const appointment = today.appointments.find(({ id }) => id === appointmentId);
  if (!appointment) {
    return;
  }
  const isCancelled = appointment.status === 'cancelled';
  if (state === 'approved') {
    Object.assign(appointment, {
      noteId,
      noteState: state,
      status: isCancelled ? 'cancelled' : 'done',
    });
  } else if (appointment.noteId === noteId) {
    Object.assign(appointment, {
      noteId: null,
      noteState: null,
      status: isCancelled ? 'cancelled' : 'scheduled',
    });
  }
}

/**
 * Copies of server data. Each top-level key is encrypted and stored as its own
 * row, so the state is flat and the client list is split into pages.
 */
const cacheSlice = createSlice({
  name: 'cache',
  initialState: {},
  reducers: {
    todayLoaded(cache, { payload: today }) {
      cache[TODAY_KEY] = today;
    },
    practiceLoaded(cache, { payload: practice }) {
      cache[PRACTICE_KEY] = practice;
    },
    clientListLoaded(cache, { payload: { clients, updatedAt } }) {
      const previousCache = original(cache);
      const pageCount = Math.ceil(clients.length / CLIENT_PAGE_SIZE);
      getKeysWithPrefix(cache, CLIENT_PAGE_PREFIX).forEach(key => delete cache[key]);
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
        const key = CLIENT_PAGE_PREFIX + pageIndex;
        const start = pageIndex * CLIENT_PAGE_SIZE;
        const page = clients.slice(start, start + CLIENT_PAGE_SIZE);
        const cachedPage = previousCache[key];
        cache[key] = isSamePage(page, cachedPage) ? cachedPage : page;
      }
      cache[CLIENT_LIST_KEY] = { pageCount, updatedAt };
    },
    clientFileLoaded(cache, { payload: clientFile }) {
      cache[getClientFileKey(clientFile.id)] = clientFile;
      evictOldestClientFiles(cache);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedIn, (cache, { payload: { user } }) =>
        cache.ownerId === user.id ? cache : { ownerId: user.id },
      )
      .addCase(signedOut, () => ({}))
      .addCase(noteClosed, (cache, { payload }) => {
        if (payload.userId !== cache.ownerId) {
          return;
        }
        if (cache[TODAY_KEY]) {
          applyClosedNote(cache[TODAY_KEY], payload);
        }
        if (payload.summary) {
          applySummary(cache, payload.summary);
        }
      })
      .addCase(addendumAdded, (cache, { payload: { userId, summary } }) => {
        if (userId === cache.ownerId) {
          applySummary(cache, summary);
        }
      });
  },
  selectors: {
    selectToday: cache => cache[TODAY_KEY],
    selectPractice: cache => cache[PRACTICE_KEY],
    selectClientListUpdatedAt: cache => cache[CLIENT_LIST_KEY]?.updatedAt,
    selectClientFile: (cache, clientId) => cache[getClientFileKey(clientId)],
  },
});

export const cacheReducer = cacheSlice.reducer;

export const { todayLoaded, practiceLoaded, clientListLoaded, clientFileLoaded } =
  cacheSlice.actions;

export const { selectToday, selectPractice, selectClientListUpdatedAt, selectClientFile } =
  cacheSlice.selectors;

export function selectCachedSummary(state, { clientId, noteId }) {
  return selectClientFile(state, clientId)?.summaries.find(summary => summary.id === noteId);
}

const selectClientPages = createSelector(
  [state => state.cache],
  cache =>
    Array.from(
      { length: cache[CLIENT_LIST_KEY]?.pageCount ?? 0 },
      (_, pageIndex) => cache[CLIENT_PAGE_PREFIX + pageIndex] ?? [],
    ),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectClients = createSelector([selectClientPages], pages => pages.flat());

import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { v4 as createUuid } from 'uuid';

import { fetchClientFile, fetchClients } from '../../api/clients';
import { fetchPractice } from '../../api/practice';
import { fetchToday } from '../../api/today';
import { clockOffsetMeasured, getClockOffset } from '../auth/authSlice';
import { selectIsOnline } from '../connectivitySlice';
import { selectIsLocked } from '../lock/lockSlice';
import { reconcileNotes } from '../notes';
import {
  CLIENT_LIST_KEY,
  PRACTICE_KEY,
  TODAY_KEY,
  clientFileLoaded,
  clientListLoaded,
  getClientFileKey,
  practiceLoaded,
  selectClientFile,
  selectClientListUpdatedAt,
  selectToday,
  todayLoaded,
} from './cacheSlice';
import { requestFinished, requestStarted, selectRequest } from './requestsSlice';

// Each prefetch is an audited view, so a recent copy is not fetched again.
const PREFETCH_MAX_AGE_MS = 60 * 60 * 1000;

/**
 * Fetches one cache entry, and resolves to `{errorCode}`. `onLoad` is skipped
 * when a later request or a sign-out has superseded this one.
 */
function refreshEntry({ key, fetchData, onLoad }) {
  return async (dispatch, getState, { apiClient }) => {
    if (!selectIsOnline(getState())) {
      dispatch(requestFinished({ key, errorCode: 'offline' }));
      return { errorCode: 'offline' };
    }

    const requestId = createUuid();
    dispatch(requestStarted({ key, requestId }));
    const { data, errorCode = null } = await fetchData(apiClient).then(
      result => ({ data: result }),
      error => ({ errorCode: error.code }),
    );
    if (selectRequest(getState(), key).requestId === requestId) {
      if (errorCode === null) {
        onLoad(data, dispatch);
      }
      dispatch(requestFinished({ key, errorCode }));
    }
    return { errorCode };
  };
}

export function refreshToday(day = Date.now()) {
  const dayStart = startOfDay(day);
  const dayRange = { startsAt: dayStart.toISOString(), endsAt: addDays(dayStart, 1).toISOString() };
  return refreshEntry({
    key: TODAY_KEY,
    fetchData: apiClient => fetchToday(apiClient, dayRange),
    onLoad({ serverTime, ...today }, dispatch) {
      dispatch(clockOffsetMeasured(getClockOffset(serverTime)));
      dispatch(todayLoaded({ ...today, dayStartsAt: dayRange.startsAt, updatedAt: Date.now() }));
      dispatch(reconcileNotes(today.notes));
    },
  });
}

function refreshPractice() {
  return refreshEntry({
    key: PRACTICE_KEY,
    fetchData: fetchPractice,
    onLoad: (practice, dispatch) => dispatch(practiceLoaded(practice)),
  });
}

export function refreshClientList() {
  return refreshEntry({
    key: CLIENT_LIST_KEY,
    fetchData: fetchClients,
    onLoad: (clients, dispatch) => dispatch(clientListLoaded({ clients, updatedAt: Date.now() })),
  });
}

export function refreshClientFile(clientId) {
  return refreshEntry({
    key: getClientFileKey(clientId),
    fetchData: apiClient => fetchClientFile(apiClient, clientId),
    onLoad: (clientFile, dispatch) =>
      dispatch(clientFileLoaded({ ...clientFile, updatedAt: Date.now() })),
  });
}

function isStale(updatedAt, maxAgeMs) {
  return updatedAt === undefined || Date.now() - updatedAt >= maxAgeMs;
}

/** Does nothing while the file is being fetched, or if its copy is younger than `maxAgeMs`. */
export function refreshStaleClientFile(clientId, maxAgeMs) {
  return async (dispatch, getState) => {
    const { isPending } = selectRequest(getState(), getClientFileKey(clientId));
    if (!isPending && isStale(selectClientFile(getState(), clientId)?.updatedAt, maxAgeMs)) {
      await dispatch(refreshClientFile(clientId));
    }
  };
}

function getClientIdsOfDay({ appointments, notes }) {
  const activeAppointments = [
    ...appointments.filter(appointment => appointment.status !== 'cancelled'),
    ...notes.map(note => note.appointment),
  ];
  return [...new Set(activeAppointments.map(appointment => appointment.client.id))];
}

/** Fetches everything that the counsellor needs in order to work the day offline. */
export function prefetchDay({ day, maxAgeMs = PREFETCH_MAX_AGE_MS } = {}) {
  return async (dispatch, getState) => {
    if (selectIsLocked(getState())) {
      return;
    }

    const { errorCode } = await dispatch(refreshToday(day));
    const today = selectToday(getState());
    if (errorCode !== null || !today) {
      return;
    }
    await Promise.all([
      ...getClientIdsOfDay(today).map(id => dispatch(refreshStaleClientFile(id, maxAgeMs))),
      dispatch(refreshPractice()),
      isStale(selectClientListUpdatedAt(getState()), maxAgeMs) && dispatch(refreshClientList()),
    ]);
  };
}

/** A connection can recover without any change that NetInfo reports. */
export function retryFailedPrefetch() {
  return async (dispatch, getState) => {
    const today = selectToday(getState());
    const clientIds = today ? getClientIdsOfDay(today) : [];
    const todayRequest = selectRequest(getState(), TODAY_KEY);
    const isFileMissing = clientIds.some(clientId => !selectClientFile(getState(), clientId));
    if (!todayRequest.isPending && (todayRequest.errorCode !== null || isFileMissing)) {
      await dispatch(prefetchDay());
    }
  };
}

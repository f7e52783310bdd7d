import { useFocusEffect } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useCacheRequest } from '../../hooks/useCacheRequest';
import { TODAY_KEY, selectToday } from '../../store/cache/cacheSlice';
import { prefetchDay } from '../../store/cache/cacheThunks';
import { selectTodayWithLocalNotes, syncNow } from '../../store/notes';

/** Returns the cached day with this phone's notes on top, and keeps it fresh. */
export function useToday(now) {
  const dispatch = useDispatch();
  const cachedDay = useSelector(selectToday);
  const request = useCacheRequest(TODAY_KEY);

  const dayStartsAt = startOfDay(now).toISOString();
  const isScheduleCached = cachedDay?.dayStartsAt === dayStartsAt;

  // An earlier day's schedule is never shown, but its notes still await a summary.
  const serverDay = useMemo(() => {
    if (!cachedDay) {
      return null;
    }
    return isScheduleCached ? cachedDay : { ...cachedDay, appointments: [] };
  }, [cachedDay, isScheduleCached]);
  const { appointments, notes } = useSelector(state => selectTodayWithLocalNotes(state, serverDay));

  useFocusEffect(
    useCallback(() => {
      dispatch(prefetchDay({ day: dayStartsAt }));
    }, [dispatch, dayStartsAt]),
  );

  function refreshDay() {
    dispatch(syncNow());
    return dispatch(prefetchDay({ maxAgeMs: 0 }));
  }

  return {
    appointments,
    notes,
    isScheduleCached,
    hasAnyAppointments: cachedDay?.hasAnyAppointments,
    updatedAt: cachedDay?.updatedAt,
    request,
    refreshDay,
  };
}

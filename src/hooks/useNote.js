import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../store/connectivitySlice';
import { loadNote, selectClosedState, selectNote, syncNow } from '../store/notes';
import { noteLeft, noteOpened } from '../store/notes/slice';

/**
 * Returns the note, and loads it if the phone lacks it. While the component is mounted, no
 * refetch replaces the note's text. On unmount its pending writes are sent.
 *
 * `closedState` is 'approved' or 'discarded' once the note is closed, and otherwise null.
 */
export function useNote(noteId) {
  const dispatch = useDispatch();
  const note = useSelector(state => selectNote(state, noteId));
  const closedState = useSelector(state => selectClosedState(state, noteId));
  const isOnline = useSelector(selectIsOnline);
  const [error, setError] = useState(null);
  const isMissing = Boolean(noteId) && !note && !closedState;

  const reload = useCallback(() => {
    setError(null);
    return dispatch(loadNote(noteId)).catch(setError);
  }, [dispatch, noteId]);

  useEffect(() => {
    if (!noteId) {
      return undefined;
    }
    dispatch(noteOpened(noteId));
    return () => {
      dispatch(noteLeft(noteId));
      dispatch(syncNow());
    };
  }, [dispatch, noteId]);

  // `isOnline` is a dependency so that a reconnection retries the load.
  useEffect(() => {
    if (isMissing) {
      reload();
    }
  }, [isMissing, isOnline, reload]);

  return {
    note,
    closedState,
    error: isMissing ? error : null,
    reload,
  };
}

import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/connectivitySlice';
import { fetchConflictingNote, getConflictingNoteId } from '../../store/notes';

/** Fetches the server's note that `note` conflicts with, if its refusal has one. */
export function useOtherNote(note) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({});
  const hasOtherNote = getConflictingNoteId(note) !== null;
  const isMissing = hasOtherNote && !result.otherNote;

  const reload = useCallback(() => {
    setResult({});
    dispatch(fetchConflictingNote(note.id)).then(
      otherNote => setResult({ otherNote }),
      error => setResult({ error }),
    );
  }, [dispatch, note.id]);

  // `isOnline` is a dependency so that a reconnection retries the fetch.
  useEffect(() => {
    if (isMissing) {
      reload();
    }
  }, [isMissing, isOnline, reload]);

  return {
    hasOtherNote,
    otherNote: hasOtherNote ? result.otherNote : undefined,
    error: result.error,
    reload,
  };
}

import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectClientFile } from '../../store/cache/cacheSlice';
import { loadNote, queueViewEvent } from '../../store/notes';

export function selectCachedSummary(state, { clientId, noteId }) {
  return selectClientFile(state, clientId)?.summaries.find(summary => summary.id === noteId);
}

/**
 * Shows the cached summary at once and refetches it, which the server audits. When the refetch
 * fails, the view is queued for the audit log instead.
 */
export function useSummary({ clientId, noteId }) {
  const dispatch = useDispatch();
  const cachedSummary = useSelector(state => selectCachedSummary(state, { clientId, noteId }));
  const [fetchedSummary, setFetchedSummary] = useState(null);
  const [error, setError] = useState(null);

  const reload = useCallback(async () => {
    setError(null);
    try {
      const note = await dispatch(loadNote(noteId));
      setFetchedSummary(note?.summary);
    } catch (loadError) {
      setError(loadError);
    }
  }, [dispatch, noteId]);

  useEffect(() => {
    reload();
  }, [reload]);

  const isUnauditedView = Boolean(error && cachedSummary);
  useEffect(() => {
    if (isUnauditedView) {
      dispatch(queueViewEvent({ entity: 'note', entityId: noteId }));
    }
  }, [dispatch, isUnauditedView, noteId]);

  // The fetch also updates the cache, unless the summary is older than the client's last ten.
  return { summary: cachedSummary ?? fetchedSummary, error, reload };
}

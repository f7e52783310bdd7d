import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAuditedView } from '../../hooks/useAuditedView';
import { selectCachedSummary } from '../../store/cache/cacheSlice';
import { loadNote } from '../../store/notes';

/** Shows the cached summary at once and refetches it. */
export function useSummary({ clientId, noteId }) {
  const dispatch = useDispatch();
  const cachedSummary = useSelector(state => selectCachedSummary(state, { clientId, noteId }));
  const [fetchedSummary, setFetchedSummary] = useState(null);
  const [error, setError] = useState(null);
  // The fetch also updates the cache, unless the summary is older than the client's last ten.
  const summary = cachedSummary ?? fetchedSummary;

  async function reloadSummary() {
    setError(null);
    try {
      const note = await dispatch(loadNote(noteId));
      setFetchedSummary(note?.summary);
      return note !== null;
    } catch (loadError) {
      setError(loadError);
      return false;
    }
  }

  useAuditedView({
    entity: 'note',
    entityId: noteId,
    isCached: Boolean(summary),
    fetchRecord: reloadSummary,
  });

  return { summary, error, reloadSummary };
}

import { useState } from 'react';
import { useLocation } from 'react-router';

// Not in the URL or `history.state`, because the browser writes those to disk.
const statesByLocationKey = new Map();

/** State that Back and Forward restore. A page can call this once. */
export function useHistoryEntryState(initialState) {
  const { key } = useLocation();
  const [state, setState] = useState(statesByLocationKey.get(key) ?? initialState);

  function saveState(nextState) {
    statesByLocationKey.set(key, nextState);
    setState(nextState);
  }

  return [state, saveState];
}

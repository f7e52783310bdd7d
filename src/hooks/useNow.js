import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectAppState } from '../store/lock/lockSlice';

const TICK_INTERVAL_MS = 30000;

/** Returns the time in epoch milliseconds, updated twice a minute and on each return to the app. */
export function useNow() {
  const appState = useSelector(selectAppState);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [appState]);

  return now;
}

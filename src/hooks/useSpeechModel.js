import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { selectAppState } from '../store/lock/lockSlice';

const POLL_INTERVAL_MS = 2000;
const PROGRESS_TIMEOUT_MS = 30000;

/**
 * The state of the on-device speech model. `availability` is null until known.
 * Android may never report the end of a download, so the recognizer is polled during one.
 */
export function useSpeechModel() {
  const { recognizer } = useServices();
  const appState = useSelector(selectAppState);
  const [reportedAvailability, setReportedAvailability] = useState(null);
  const [progress, setProgress] = useState(null);
  const [isRequestPending, setIsRequestPending] = useState(false);
  const [hasDownloadFailed, setHasDownloadFailed] = useState(false);
  const isRequestUnreported = isRequestPending && reportedAvailability === 'modelRequired';
  const availability = isRequestUnreported ? 'downloading' : reportedAvailability;

  const refreshAvailability = useCallback(async () => {
    setReportedAvailability(await recognizer.getAvailability().catch(() => 'unsupportedSystem'));
  }, [recognizer]);

  useEffect(() => recognizer.onDownloadProgress(setProgress), [recognizer]);

  useEffect(() => {
    if (appState === 'active') {
      refreshAvailability();
    }
  }, [appState, refreshAvailability]);

  useEffect(() => {
    if (availability !== 'downloading') {
      return undefined;
    }
    const timer = setInterval(refreshAvailability, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [availability, refreshAvailability]);

  // `progress` is a dependency so that each progress event restarts the timeout.
  useEffect(() => {
    if (!isRequestUnreported) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setIsRequestPending(false);
      setHasDownloadFailed(true);
    }, PROGRESS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRequestUnreported, progress]);

  async function downloadModel() {
    setHasDownloadFailed(false);
    setProgress(null);
    setIsRequestPending(true);
    await recognizer.downloadModel().catch(() => setHasDownloadFailed(true));
    await refreshAvailability();
    setIsRequestPending(false);
  }

  return { availability, progress, hasDownloadFailed, downloadModel };
}

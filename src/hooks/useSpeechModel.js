import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

const POLL_INTERVAL_MS = 2000;

/** The state of the on-device speech model. `availability` is null until known. */
export function useSpeechModel() {
  const { recognizer } = useServices();
  const [availability, setAvailability] = useState(null);
  const [progress, setProgress] = useState(null);
  const [isRequestPending, setIsRequestPending] = useState(false);
  const [hasDownloadFailed, setHasDownloadFailed] = useState(false);

  const refreshAvailability = useCallback(async () => {
    setAvailability(await recognizer.getAvailability().catch(() => 'unsupportedSystem'));
  }, [recognizer]);

  useEffect(() => {
    refreshAvailability();
    return recognizer.onDownloadProgress(setProgress);
  }, [recognizer, refreshAvailability]);

  // Android 13 schedules the download and never reports that it has finished.
  useEffect(() => {
    if (availability !== 'downloading') {
      return undefined;
    }
    const timer = setInterval(refreshAvailability, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [availability, refreshAvailability]);

  async function download() {
    setHasDownloadFailed(false);
    setProgress(null);
    setIsRequestPending(true);
    await recognizer.downloadModel().catch(() => setHasDownloadFailed(true));
    await refreshAvailability();
    setIsRequestPending(false);
  }

  return {
    availability: isRequestPending ? 'downloading' : availability,
    progress,
    hasDownloadFailed,
    download,
  };
}

import { useEffect } from 'react';
import { fetchSession, submitLogout } from '../../../src/api/auth';
import { apiClient } from '../apiClient';
import { restartApp } from '../hooks/useSession';
import { queryClient, SESSION_QUERY_KEY } from '../queryClient';

const IDLE_TIMEOUT_MS = 15 * 60_000;
const CHECK_INTERVAL_MS = 20_000;
const ACTIVITY_EVENTS = ['keydown', 'pointerdown', 'wheel', 'input'];

// Every tab shares one cookie, so activity in any tab counts for all of them.
const LAST_ACTIVITY_KEY = 'stillnote.lastActivityAt';

function recordActivity() {
  localStorage.setItem(LAST_ACTIVITY_KEY, String(Date.now()));
}

function endSession() {
  queryClient.setQueryData(SESSION_QUERY_KEY, null);
  // If this request fails, the server's own idle timeout ends the session.
  submitLogout(apiClient).catch(() => {});
}

/**
 * Ends `session` after 15 minutes without input. Typing sends no request by itself, so input is
 * also reported to the server, which applies the same timeout to requests.
 */
export function useIdleTimeout(session) {
  const userId = session?.user.id;

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    recordActivity();
    let reportedAt = Date.now();

    async function checkActivity() {
      const lastActivityAt = Number(localStorage.getItem(LAST_ACTIVITY_KEY));
      if (Date.now() - lastActivityAt >= IDLE_TIMEOUT_MS) {
        endSession();
      } else if (lastActivityAt > reportedAt) {
        // After a failure reportedAt is unchanged, so the next check tries again.
        const current = await fetchSession(apiClient).catch(() => null);
        reportedAt = current ? lastActivityAt : reportedAt;
        if (current && current.user.id !== userId) {
          // Another tab signed in as someone else, and this page must not act in their name.
          restartApp();
        }
      }
    }

    const interval = setInterval(checkActivity, CHECK_INTERVAL_MS);
    const listeners = new AbortController();
    const options = { capture: true, passive: true, signal: listeners.signal };
    document.addEventListener('visibilitychange', checkActivity, options);
    ACTIVITY_EVENTS.forEach(type => document.addEventListener(type, recordActivity, options));

    return () => {
      clearInterval(interval);
      listeners.abort();
    };
  }, [userId]);
}

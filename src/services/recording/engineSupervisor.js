export const HALT_TIMEOUT_MS = 5000;
export const RESTART_DELAYS_MS = [0, 250, 1000, 2000, 4000];

// A run that lasts this long ended from silence and does not count as a failure.
const MIN_HEALTHY_RUN_MS = 2000;
const FATAL_ERROR_CODES = ['permission', 'language'];

/**
 * Keeps the recognizer running from `start` until `halt`, restarting it with
 * backoff whenever it ends by itself.
 *
 * `onRunEnd()` is called after the last result of each run.
 * `onFailure(reason)` is called with 'permission', 'language' or 'engine' when
 * restarting cannot help.
 */
export function createEngineSupervisor({ recognizer, onRunEnd, onFailure }) {
  let shouldRun = false;
  let isRestarting = false;
  let restartCount = 0;
  let restartTimer = null;
  let runStartedAt = 0;
  let pendingStart = Promise.resolve();

  function startRun() {
    isRestarting = false;
    runStartedAt = Date.now();
    pendingStart = recognizer.start().catch(handleError);
    return pendingStart;
  }

  async function endRun(method) {
    try {
      await recognizer[method]();
    } catch {
      // A recognizer that has already ended may reject; no result is pending.
    }
  }

  function handleError(error) {
    if (shouldRun && FATAL_ERROR_CODES.includes(error.code)) {
      onFailure(error.code);
    } else {
      restart();
    }
  }

  async function restart() {
    if (!shouldRun || isRestarting) {
      return;
    }
    if (Date.now() - runStartedAt >= MIN_HEALTHY_RUN_MS) {
      restartCount = 0;
    }
    if (restartCount === RESTART_DELAYS_MS.length) {
      onFailure('engine');
      return;
    }
    isRestarting = true;
    await waitWithTimeout(endRun('pause'));
    if (shouldRun && isRestarting) {
      onRunEnd();
      clearTimeout(restartTimer);
      restartTimer = setTimeout(startRun, RESTART_DELAYS_MS[restartCount]);
      restartCount += 1;
    }
  }

  const subscriptions = [recognizer.onEnd(restart), recognizer.onError(handleError)];

  return {
    restart,

    start() {
      shouldRun = true;
      restartCount = 0;
      return startRun();
    },

    /** Calls the recognizer's `method`, 'pause' or 'stop'. Never rejects. */
    async halt(method) {
      shouldRun = false;
      isRestarting = false;
      clearTimeout(restartTimer);
      // Chained to `pendingStart`, so a slow start cannot reopen the microphone.
      await waitWithTimeout(pendingStart.then(() => endRun(method)));
      onRunEnd();
    },

    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

function waitWithTimeout(promise) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, HALT_TIMEOUT_MS);
    promise.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

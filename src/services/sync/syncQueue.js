const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60000;

function getBackoffMs(failureCount) {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/**
 * Decides when to send. Each key has at most one `send` in progress and its own
 * backoff, so a key that fails delays no other.
 *
 * @param {object} options
 * @param {() => string[]} options.listPendingKeys Keys that have something to send now.
 * @param {(key: string) => Promise<void>} options.send Rejects if it must be retried.
 * @param {(key: string) => number} options.getIntervalMs Minimum delay after a success.
 */
export function createSyncQueue({ listPendingKeys, send, getIntervalMs }) {
  const runningSends = new Map();
  const delayTimers = new Map();
  const failureCounts = new Map();
  let isStopped = false;

  function cancelDelay(key) {
    clearTimeout(delayTimers.get(key));
    delayTimers.delete(key);
  }

  function startDelay(key, delayMs) {
    if (isStopped) {
      return;
    }
    const timer = setTimeout(() => {
      delayTimers.delete(key);
      sendDue();
    }, delayMs);
    delayTimers.set(key, timer);
  }

  async function attemptSend(key) {
    try {
      await send(key);
      failureCounts.delete(key);
      startDelay(key, getIntervalMs(key));
    } catch (error) {
      failureCounts.set(key, (failureCounts.get(key) ?? 0) + 1);
      startDelay(key, getBackoffMs(failureCounts.get(key)));
      throw error;
    } finally {
      runningSends.delete(key);
    }
  }

  function startSend(key) {
    cancelDelay(key);
    // Deferred, because `send` may synchronously cause a call of `sendDue`.
    const promise = Promise.resolve(key).then(attemptSend);
    runningSends.set(key, promise);
    return promise;
  }

  /** Sends every pending key that is neither in progress nor delayed. */
  function sendDue() {
    const dueKeys = listPendingKeys().filter(
      key => !runningSends.has(key) && !delayTimers.has(key),
    );
    return Promise.allSettled(dueKeys.map(startSend));
  }

  /** Sends `key` regardless of its delay, and rejects if that attempt fails. */
  async function flush(key) {
    await Promise.allSettled([runningSends.get(key)]);
    return runningSends.get(key) ?? startSend(key);
  }

  return {
    sendDue,
    flush,

    /** Never rejects: a key that fails is retried after its backoff. */
    async flushAll() {
      await Promise.allSettled(listPendingKeys().map(flush));
    },

    stop() {
      isStopped = true;
      [...delayTimers.keys()].forEach(cancelDelay);
    },
  };
}

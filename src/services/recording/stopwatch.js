/** Uses timestamps, because Android suspends timers in the background. */
export function createStopwatch(initialElapsedMs) {
  let accumulatedMs = initialElapsedMs;
  let startedAt = null;

  function getElapsedMs() {
    const runningMs = startedAt === null ? 0 : Date.now() - startedAt;
    return accumulatedMs + Math.max(0, runningMs);
  }

  return {
    getElapsedMs,
    start() {
      startedAt ??= Date.now();
    },
    pause() {
      accumulatedMs = getElapsedMs();
      startedAt = null;
    },
  };
}

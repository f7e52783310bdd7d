const CHECKPOINT_INTERVAL_MS = 3000;

/**
 * Turns partial and final results into transcript lines.
 *
 * `onPartial(partial)` is called on every change, with null once the partial
 * has become a line. `onCheckpoint(partial)` is called at most once every
 * CHECKPOINT_INTERVAL_MS, so that a killed app loses only the last few words.
 */
export function createLineAssembler({ getOffsetMs, onLine, onPartial, onCheckpoint }) {
  let partial = null;
  let checkpointTimer = null;

  function cancelCheckpoint() {
    clearTimeout(checkpointTimer);
    checkpointTimer = null;
  }

  function saveCheckpoint() {
    cancelCheckpoint();
    onCheckpoint(partial);
  }

  function clearPartial() {
    partial = null;
    cancelCheckpoint();
    onPartial(null);
  }

  /** An empty `text` means that the recognizer withdrew its partial. */
  function addPartial(text) {
    if (text === '') {
      clearPartial();
      saveCheckpoint();
      return;
    }
    partial = { text, offsetMs: partial?.offsetMs ?? getOffsetMs() };
    checkpointTimer ??= setTimeout(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
    onPartial(partial);
  }

  function addFinal(text) {
    const offsetMs = partial?.offsetMs ?? getOffsetMs();
    onLine({ text, offsetMs, inputType: 'speech' });
    clearPartial();
  }

  /** Keeps a partial that the recognizer will never reissue as a final. */
  function flushPartial() {
    if (partial) {
      addFinal(partial.text);
    }
  }

  return { addPartial, addFinal, flushPartial, saveCheckpoint };
}

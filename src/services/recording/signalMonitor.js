export const AUDIO_TIMEOUT_MS = 5000;
export const SILENCE_WARNING_MS = 60000;

// Levels arrive about ten times a second, so this is 30 s of speech-level audio.
const MAX_UNTRANSCRIBED_SAMPLE_COUNT = 300;
const SPEECH_LEVEL = 0.5;

/**
 * Tells a quiet room from a stalled engine. In a quiet room levels keep
 * arriving and stay low. A stalled engine sends no levels, or no text while
 * the levels are those of speech.
 */
export function createSignalMonitor() {
  let lastLevelAt = 0;
  let lastTextAt = 0;
  let untranscribedSampleCount = 0;

  function recordText() {
    lastLevelAt = Date.now();
    lastTextAt = Date.now();
    untranscribedSampleCount = 0;
  }

  function recordLevel(level) {
    lastLevelAt = Date.now();
    if (level >= SPEECH_LEVEL) {
      untranscribedSampleCount += 1;
    }
  }

  /** @returns {'stalled' | 'silent' | 'healthy'} */
  function getSignal() {
    if (
      Date.now() - lastLevelAt >= AUDIO_TIMEOUT_MS ||
      untranscribedSampleCount >= MAX_UNTRANSCRIBED_SAMPLE_COUNT
    ) {
      return 'stalled';
    }
    return Date.now() - lastTextAt >= SILENCE_WARNING_MS ? 'silent' : 'healthy';
  }

  return { reset: recordText, recordText, recordLevel, getSignal };
}

/** The transcript line for each reason that a recording pauses without a tap. */
export const INTERRUPTION_TEXTS = {
  call: 'Paused for a phone call',
  background: 'Paused while Stillnote was in the background',
  navigation: 'Paused when you left the session',
  microphoneLost: 'Paused when the microphone was lost',
  permission: 'Paused when microphone access was turned off',
  language: 'Paused when the speech model became unavailable',
  engine: 'Paused when speech recognition stopped working',
};

/** Marks the gap when a recording resumes after the app or the screen was closed. */
export const RESUMED_TEXT = 'Resumed after a gap';

/** Returns the `navigate` arguments for the next step of an unapproved note. */
export function getNoteRoute({ id, state, hasRiskScreen, appointment }) {
  if (state === 'recording') {
    return ['Capture', { appointment, noteId: id }];
  }
  return [hasRiskScreen ? 'Review' : 'Risk', { noteId: id }];
}

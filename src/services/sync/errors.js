// These statuses describe the sign-in session or the server's load, not the write.
const RETRYABLE_STATUSES = [401, 408, 423, 429];

const CONFLICT_CODES = ['version_conflict', 'note_approved', 'note_discarded'];

/** A rule that the phone enforces itself. `code` matches the server's where it has the same rule. */
export class NoteError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'NoteError';
    this.code = code;
  }
}

/** True if the API rejected the request and would reject it again. */
export function isRefusal({ status, code }) {
  return (
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_STATUSES.includes(status) &&
    code !== 'unexpected_response'
  );
}

/** True if the API rejected the request because the note changed on the server. */
export function isConflict({ code }) {
  return CONFLICT_CODES.includes(code);
}

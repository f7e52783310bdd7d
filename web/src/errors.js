const DEFAULT_MESSAGES = {
  offline: 'Stillnote can’t be reached. Check your connection and try again.',
  timeout: 'Stillnote took too long to answer. Please try again.',
  session_expired: 'Your sign-in had ended, so that didn’t go through. Please try again.',
  not_found: 'We couldn’t find that. The link may be out of date.',
  admin_required: 'Only a practice admin can do this.',
  body_too_large: 'That is too large to send.',
  invalid_request: 'Some of these details aren’t valid. Check them and try again.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
};
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

/** Returns the text to show for an ApiError; `messages` maps error codes to page-specific text. */
export function getErrorMessage(error, messages = {}) {
  return messages[error.code] ?? DEFAULT_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
}

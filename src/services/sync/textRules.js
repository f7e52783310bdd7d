import { NoteError } from './errors';

export const MAX_LINE_LENGTH = 20000;
export const MAX_LINE_COUNT = 50000;
export const MAX_QUOTE_COUNT = 100;
export const MAX_ADDENDUM_LENGTH = 20000;

const SURROGATE_PAIR_OR_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Removes NUL and replaces unpaired surrogates with U+FFFD, because the server refuses both. */
export function sanitizeText(text) {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PAIR_OR_SURROGATE, match => (match.length === 2 ? match : '\uFFFD'));
}

export function checkLength(length, maxLength, errorCode) {
  if (length > maxLength) {
    throw new NoteError(errorCode, `length ${length} exceeds maxLength ${maxLength}`);
  }
}

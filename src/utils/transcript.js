import { normalizeSearchText } from './search';

export const MAX_TRANSCRIPT_LENGTH = 500000;

const MIN_DRAFT_WORD_COUNT = 10;

/** Formats `offsetMs` as minutes and seconds, such as "04:07" or "118:30". */
export function formatOffset(offsetMs) {
  const totalSeconds = Math.floor(offsetMs / 1000);
  const minutes = String(Math.floor(totalSeconds / 60)).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${minutes}:${seconds}`;
}

export function getTranscriptLength(lines) {
  return lines.reduce((length, line) => length + line.text.length, 0);
}

export function hasEnoughWordsToDraft(lines) {
  let wordCount = 0;
  for (const line of lines) {
    if (line.inputType !== 'interruption') {
      wordCount += splitWords(line.text).length;
    }
    if (wordCount >= MIN_DRAFT_WORD_COUNT) {
      return true;
    }
  }
  return false;
}

/** Normalises every line once, so that a keystroke only compares strings. */
export function createSearchIndex(lines) {
  return lines.map(line => normalizeSearchText(line.text));
}

/** Returns the indexes of the lines that contain every word of `query`. */
export function searchLines(searchIndex, query) {
  const terms = splitWords(normalizeSearchText(query));
  const lineIndexes = [];
  searchIndex.forEach((text, lineIndex) => {
    if (terms.every(term => text.includes(term))) {
      lineIndexes.push(lineIndex);
    }
  });
  return lineIndexes;
}

function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

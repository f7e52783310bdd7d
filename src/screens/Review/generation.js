import { SECTIONS } from '../../utils/sections';

// Ordered by importance: a sentence with several flags shows the first.
const FLAG_REASONS = {
  newRiskStatement: 'its sources don’t say this about risk',
  newNumber: 'its sources don’t hold this number',
  noSource: 'no source found',
  unrelated: 'its sources don’t seem to match',
};

export function getDraftedSentences(generation, sectionKey) {
  return generation?.sentences[sectionKey] ?? [];
}

/** Returns null for a sentence with no flag. */
export function getFlagReason(sentence) {
  const flag = Object.keys(FLAG_REASONS).find(name => sentence.flags.includes(name));
  return flag ? FLAG_REASONS[flag] : null;
}

/** Ignores the closing punctuation, so that a sentence joined to the next one still counts. */
export function isSentenceInText(sentence, text) {
  return text.includes(sentence.text.replace(/[.!?]+$/, ''));
}

/** The flagged sentences that the counsellor has not yet changed or removed from `text`. */
export function getFlaggedSentences(sentences, text) {
  return sentences.filter(sentence => getFlagReason(sentence) && isSentenceInText(sentence, text));
}

export function countSources(sentences) {
  return new Set(sentences.flatMap(sentence => sentence.sourceLineIndexes)).size;
}

/** The cited lines and their neighbours, in order, as `{lineIndex, isSource, isAfterGap}`. */
export function getSourceContext({ sourceLineIndexes }, lineCount) {
  const candidateIndexes = sourceLineIndexes.flatMap(index => [index - 1, index, index + 1]);
  const lineIndexes = [...new Set(candidateIndexes)]
    .filter(lineIndex => lineIndex >= 0 && lineIndex < lineCount)
    .sort((first, second) => first - second);
  return lineIndexes.map((lineIndex, position) => ({
    lineIndex,
    isSource: sourceLineIndexes.includes(lineIndex),
    isAfterGap: position > 0 && lineIndex > lineIndexes[position - 1] + 1,
  }));
}

/** True when a new draft would replace the counsellor's own text. It never replaces Risk. */
export function hasEditsToLose({ sections, generation }) {
  return SECTIONS.some(
    ({ key }) =>
      key !== 'risk' && sections[key].trim() !== (generation?.sections[key] ?? '').trim(),
  );
}

import { getAnswerLabel, getRatingLabel, isLineQuotable, RISK_ITEMS } from '../../utils/risk';
import { SECTIONS } from '../../utils/sections';
import { hasChangedRiskScreen } from './localNote';

function describeRiskScreen({ rating, answers, quotes }) {
  return [
    `Risk rating: ${rating ? getRatingLabel(rating) : 'Not chosen'}`,
    ...RISK_ITEMS.map(({ key, label }) => `${label}: ${getAnswerLabel(answers[key])}`),
    ...quotes.map(quote => `“${quote.text}”`),
  ].join('\n');
}

/** Returns, as text for an addendum, everything in the note that the server has not confirmed. */
export function describeUnsentChanges({ note, lines }) {
  const { sections, confirmed } = note;
  const changedSections = SECTIONS.filter(
    ({ key }) => sections?.[key].trim() && sections[key] !== confirmed.sections?.[key],
  );
  const unsentLines = lines.slice(confirmed.lineCount).filter(isLineQuotable);
  return [
    ...changedSections.map(({ key, label }) => `${label}: ${sections[key]}`),
    hasChangedRiskScreen(note) ? describeRiskScreen(note.riskScreen) : '',
    unsentLines.map(line => line.text).join('\n'),
    note.unsentText,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export const RISK_ITEMS = [
  { key: 'hopelessness', label: 'Hopelessness' },
  { key: 'selfHarmThoughts', label: 'Self-harm thoughts' },
  { key: 'plan', label: 'Plan' },
  { key: 'means', label: 'Means' },
  { key: 'pastAttempts', label: 'Past attempts' },
  { key: 'protectiveFactors', label: 'Protective factors' },
];

export const RISK_ANSWERS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
  { value: 'notAsked', label: 'Not asked' },
];

export const RISK_RATINGS = [
  { value: 'none', label: 'None', tone: 'neutral' },
  { value: 'low', label: 'Low', tone: 'primary' },
  { value: 'moderate', label: 'Moderate', tone: 'warning' },
  { value: 'high', label: 'High', tone: 'danger' },
];

const RATINGS_REQUIRING_QUOTE = ['moderate', 'high'];

export function getAnswerLabel(answer) {
  return RISK_ANSWERS.find(({ value }) => value === answer).label;
}

export function getRatingLabel(rating) {
  return RISK_RATINGS.find(({ value }) => value === rating).label;
}

export function getRatingTone(rating) {
  return RISK_RATINGS.find(({ value }) => value === rating).tone;
}

/** `rating` has no default, because only the counsellor may choose it. */
export function createRiskScreen() {
  return {
    answers: Object.fromEntries(RISK_ITEMS.map(({ key }) => [key, 'notAsked'])),
    rating: null,
    quotes: [],
  };
}

/** @returns {'risk_screen_required' | 'quote_required' | null} */
export function getRiskScreenProblem({ rating, quotes }) {
  if (!rating) {
    return 'risk_screen_required';
  }
  if (RATINGS_REQUIRING_QUOTE.includes(rating) && quotes.length === 0) {
    return 'quote_required';
  }
  return null;
}

export function isRiskScreenComplete(riskScreen) {
  return Boolean(riskScreen) && getRiskScreenProblem(riskScreen) === null;
}

export function isLineQuotable(line) {
  return line.inputType !== 'interruption';
}

export function isQuoteVerbatim({ lineIndex, text }, lines) {
  const line = lines[lineIndex];
  return (
    line !== undefined && isLineQuotable(line) && text.trim() !== '' && line.text.includes(text)
  );
}

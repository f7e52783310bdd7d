import { createRiskScreen, getRiskScreenProblem, isQuoteVerbatim } from './risk';

const QUOTE = { lineIndex: 0, text: 'can’t see the point' };
const LINES = [
  { text: 'I can’t see the point of getting up.', inputType: 'speech' },
  { text: 'Paused for a phone call', inputType: 'interruption' },
];

test('a new risk screen has every item not asked and no rating', () => {
  const { answers, rating } = createRiskScreen();

  expect(new Set(Object.values(answers))).toEqual(new Set(['notAsked']));
  expect(rating).toBeNull();
});

test.each([
  [null, [], 'risk_screen_required'],
  ['none', [], null],
  ['low', [], null],
  ['moderate', [], 'quote_required'],
  ['high', [], 'quote_required'],
  ['high', [QUOTE], null],
])('rating %s with quotes %j has problem %s', (rating, quotes, expected) => {
  expect(getRiskScreenProblem({ rating, quotes })).toBe(expected);
});

test.each([
  ['an exact substring', QUOTE, true],
  ['a paraphrase', { lineIndex: 0, text: 'cannot see the point' }, false],
  ['blank text', { lineIndex: 0, text: ' ' }, false],
  ['an interruption line', { lineIndex: 1, text: 'Paused' }, false],
  ['a missing line', { lineIndex: 2, text: 'I' }, false],
])('isQuoteVerbatim for %s', (_name, quote, expected) => {
  expect(isQuoteVerbatim(quote, LINES)).toBe(expected);
});

import { createSearchIndex, formatOffset, hasEnoughWordsToDraft, searchLines } from './transcript';

const createLine = (text, inputType = 'speech') => ({ text, inputType });

test.each([
  [0, '00:00'],
  [247999, '04:07'],
  [7200000, '120:00'],
])('formatOffset(%d) is %s', (offsetMs, expected) => {
  expect(formatOffset(offsetMs)).toBe(expected);
});

describe('hasEnoughWordsToDraft', () => {
  const nineWords = createLine('one two three four five six seven eight nine');

  test('accepts ten words across lines', () => {
    expect(hasEnoughWordsToDraft([nineWords, createLine('ten')])).toBe(true);
  });

  test('does not count interruption lines', () => {
    const interruption = createLine('Paused for a call', 'interruption');

    expect(hasEnoughWordsToDraft([nineWords, interruption])).toBe(false);
  });
});

describe('searchLines', () => {
  const searchIndex = createSearchIndex([
    createLine('I can’t sleep.'),
    createLine('Siobhán helps me sleep (sometimes).'),
  ]);

  test.each([
    ['an empty query', '  ', [0, 1]],
    ['another case', 'SLEEP', [0, 1]],
    ['a straight apostrophe', "can't", [0]],
    ['a missing accent', 'siobhan', [1]],
    ['words in another order', 'sleep helps', [1]],
    ['punctuation', '(some', [1]],
    ['an absent word', 'work', []],
  ])('handles %s', (_name, query, expected) => {
    expect(searchLines(searchIndex, query)).toEqual(expected);
  });
});

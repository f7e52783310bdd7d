import { buildSections } from '../../testing/factories';
import {
  countSources,
  getFlaggedSentences,
  getFlagReason,
  getSourceContext,
  hasEditsToLose,
} from './generation';

test('a line that two sentences cite counts as one source', () => {
  expect(countSources([{ sourceLineIndexes: [1, 2] }, { sourceLineIndexes: [2] }])).toBe(2);
});

test('a risk flag outranks the other flags of its sentence', () => {
  expect(getFlagReason({ flags: ['unrelated', 'newRiskStatement'] })).toMatch(/risk/);
});

test('a flag remains when its sentence is only extended', () => {
  const sentence = { text: 'She has returned to work.', flags: ['noSource'] };

  expect(getFlaggedSentences([sentence], 'She has returned to work, and is tired.')).toEqual([
    sentence,
  ]);
});

test('the source context joins overlapping neighbours and stays inside the transcript', () => {
  const context = getSourceContext({ sourceLineIndexes: [6, 0, 1] }, 7);

  expect(context).toEqual([
    { lineIndex: 0, isSource: true, isAfterGap: false },
    { lineIndex: 1, isSource: true, isAfterGap: false },
    { lineIndex: 2, isSource: false, isAfterGap: false },
    { lineIndex: 5, isSource: false, isAfterGap: true },
    { lineIndex: 6, isSource: true, isAfterGap: false },
  ]);
});

test.each([
  ['an unedited draft', {}, { sections: buildSections() }, false],
  ['an edit in Risk', { risk: 'Reviewed.' }, { sections: buildSections() }, false],
  ['an edit in Plan', { plan: 'Rest.' }, { sections: buildSections() }, true],
  ['a manual summary', {}, null, true],
])('hasEditsToLose for %s', (_name, edits, generation, expected) => {
  expect(hasEditsToLose({ sections: buildSections(edits), generation })).toBe(expected);
});

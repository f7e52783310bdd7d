import { getInitials } from './names';

test.each([
  ['Maya Ada Okafor', 'MO'],
  [' cher ', 'C'],
  ['E\u0301lodie Durand', 'ÉD'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of "%s" are %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});

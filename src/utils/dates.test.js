import { formatDayAndTime, formatTimeRange, getAge } from './dates';

const NOW = new Date(2027, 0, 12, 9, 41);

test.each([
  [[10, 0], [10, 50], '10:00–10:50 am'],
  [[11, 30], [12, 20], '11:30 am–12:20 pm'],
])('%j to %j reads "%s"', (start, end, expectedText) => {
  const range = [start, end].map(time => new Date(2027, 0, 12, ...time));

  expect(formatTimeRange(...range)).toBe(expectedText);
});

test.each([
  [new Date(2027, 0, 12, 8, 30), 'Today, 8:30 am'],
  [new Date(2027, 0, 11, 23, 30), 'Yesterday, 11:30 pm'],
  [new Date(2027, 0, 5, 8, 30), 'Tue 5 Jan, 8:30 am'],
  [new Date(2026, 11, 15, 8, 30), 'Tue 15 Dec 2026, 8:30 am'],
])('%p reads "%s"', (date, expectedText) => {
  expect(formatDayAndTime(date.toISOString(), NOW)).toBe(expectedText);
});

test.each([
  ['1980-01-12', 47],
  ['1980-01-13', 46],
])('a client born on %s is %i', (dateOfBirth, expectedAge) => {
  expect(getAge(dateOfBirth, NOW)).toBe(expectedAge);
});

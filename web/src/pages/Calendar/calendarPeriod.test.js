import { formatPeriodTitle, getPeriod, getVisibleHours, isWeekendShown } from './calendarPeriod';

const TUESDAY = new Date(2027, 0, 12, 9);

function buildAppointment(start, end = start) {
  return { startsAt: start.toISOString(), endsAt: end.toISOString() };
}

test('a month period covers whole weeks from Monday', () => {
  expect(getPeriod('month', TUESDAY)).toEqual({
    start: new Date(2026, 11, 28),
    end: new Date(2027, 1, 1),
  });
});

test.each([
  ['day', TUESDAY, true, 'Tuesday 12 January 2027'],
  ['week', TUESDAY, false, '11–15 January 2027'],
  ['week', TUESDAY, true, '11–17 January 2027'],
  ['week', new Date(2027, 2, 30), false, '29 Mar – 2 Apr 2027'],
  ['week', new Date(2026, 11, 30), false, '28 Dec 2026 – 1 Jan 2027'],
  ['month', TUESDAY, true, 'January 2027'],
])('the title of the %s of %s names its days', (view, date, hasWeekend, expectedTitle) => {
  expect(formatPeriodTitle(view, date, hasWeekend)).toBe(expectedTitle);
});

test('a week hides an empty weekend', () => {
  expect(isWeekendShown('week', TUESDAY, [buildAppointment(TUESDAY)], TUESDAY)).toBe(false);
});

test('a week shows a weekend with an appointment', () => {
  const appointment = buildAppointment(new Date(2027, 0, 16, 10));
  expect(isWeekendShown('week', TUESDAY, [appointment], TUESDAY)).toBe(true);
});

test('a week shows the weekend that holds today', () => {
  expect(isWeekendShown('week', TUESDAY, [], new Date(2027, 0, 17))).toBe(true);
});

test('the visible hours widen to early and late appointments', () => {
  const appointments = [
    buildAppointment(new Date(2027, 0, 12, 6, 30), new Date(2027, 0, 12, 7, 20)),
    buildAppointment(new Date(2027, 0, 12, 19), new Date(2027, 0, 12, 19, 50)),
  ];
  expect(getVisibleHours(appointments)).toEqual({ firstHour: 6, lastHour: 20 });
});

test('an appointment across midnight shows the whole day', () => {
  const appointment = buildAppointment(new Date(2027, 0, 12, 23, 30), new Date(2027, 0, 13, 0, 20));
  expect(getVisibleHours([appointment])).toEqual({ firstHour: 0, lastHour: 24 });
});

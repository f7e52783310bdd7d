import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// `new Date('1979-03-04')` is midnight UTC, the previous day west of Greenwich.
function parseDate(date) {
  return typeof date === 'string' ? parseISO(date) : date;
}

/** '10:00 am' */
export function formatTime(date) {
  return format(date, 'h:mm aaa');
}

/** '10:00–10:50 am' or '11:30 am–12:20 pm' */
export function formatTimeRange(startsAt, endsAt) {
  const isSamePeriod = format(startsAt, 'a') === format(endsAt, 'a');
  const start = isSamePeriod ? format(startsAt, 'h:mm') : formatTime(startsAt);
  return `${start}–${formatTime(endsAt)}`;
}

/** 'Tue 12 Jan', with the year when it differs from the year of `now`. */
export function formatDay(date, now = date) {
  return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** '5 Jan' */
export function formatShortDate(date) {
  return format(date, 'd MMM');
}

/** '3 Jan 2027'; also accepts a date without a time. */
export function formatDate(date) {
  return format(parseDate(date), 'd MMM yyyy');
}

/** 'Born 4 Mar 1980', or null without a date. */
export function describeBirth(dateOfBirth) {
  return dateOfBirth ? `Born ${formatDate(dateOfBirth)}` : null;
}

/** 'Today, 8:30 am' or 'Tue 5 Jan, 8:30 am' */
export function formatDayAndTime(date, now) {
  const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)];
  return `${relativeName ?? formatDay(date, now)}, ${formatTime(date)}`;
}

export function getAge(dateOfBirth, now) {
  return differenceInYears(now, parseDate(dateOfBirth));
}

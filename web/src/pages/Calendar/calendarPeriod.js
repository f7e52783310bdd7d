import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

const FROM_MONDAY = { weekStartsOn: 1 };
const DURATION_UNITS = { day: 'days', week: 'weeks', month: 'months' };
const FIRST_WORKING_HOUR = 8;
const LAST_WORKING_HOUR = 18;

export const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function shiftDate(view, date, periodCount) {
  return add(date, { [DURATION_UNITS[view]]: periodCount });
}

/** Returns the days that `view` shows around `date`; `end` is exclusive. */
export function getPeriod(view, date) {
  if (view === 'day') {
    return { start: startOfDay(date), end: addDays(startOfDay(date), 1) };
  }
  const [firstDay, lastDay] =
    view === 'week' ? [date, date] : [startOfMonth(date), endOfMonth(date)];
  return {
    start: startOfWeek(firstDay, FROM_MONDAY),
    end: addDays(startOfWeek(lastDay, FROM_MONDAY), 7),
  };
}

/** A week shows its weekend only when that holds an appointment or today. */
export function isWeekendShown(view, date, appointments, now) {
  if (view !== 'week') {
    return true;
  }
  const { start } = getPeriod(view, date);
  const weekend = eachDayOfInterval({ start, end: addDays(start, 6) }).filter(day =>
    isWeekend(day),
  );
  const times = [now, ...appointments.map(appointment => appointment.startsAt)];
  return weekend.some(day => times.some(time => isSameDay(day, time)));
}

/** 'Tuesday 12 January 2027', '11–15 January 2027' or 'January 2027' */
export function formatPeriodTitle(view, date, hasWeekend) {
  if (view !== 'week') {
    return format(date, view === 'day' ? 'EEEE d MMMM yyyy' : 'MMMM yyyy');
  }
  const { start } = getPeriod(view, date);
  const last = addDays(start, hasWeekend ? 6 : 4);
  if (isSameMonth(start, last)) {
    return `${format(start, 'd')}–${format(last, 'd MMMM yyyy')}`;
  }
  const startFormat = isSameYear(start, last) ? 'd MMM' : 'd MMM yyyy';
  return `${format(start, startFormat)} – ${format(last, 'd MMM yyyy')}`;
}

/** Returns the working day, widened so that no appointment is out of sight. */
export function getVisibleHours(appointments) {
  let firstHour = FIRST_WORKING_HOUR;
  let lastHour = LAST_WORKING_HOUR;
  for (const appointment of appointments) {
    const start = new Date(appointment.startsAt);
    const end = new Date(appointment.endsAt);
    const endHour = 24 * differenceInCalendarDays(end, start) + end.getHours();
    firstHour = Math.min(firstHour, start.getHours());
    lastHour = Math.max(lastHour, end.getMinutes() > 0 ? endHour + 1 : endHour);
  }
  return lastHour > 24 ? { firstHour: 0, lastHour: 24 } : { firstHour, lastHour };
}

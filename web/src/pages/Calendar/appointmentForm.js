import { hasLength, isInRange, isNotEmpty } from '@mantine/form';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { formatIsoDate, parseCompleteDate } from '../../isoDates';

const DEFAULT_DURATION_MINUTES = 50;
const DEFAULT_START_HOUR = 9;

const validateOccurrenceCount = isInRange({ min: 2, max: 52 }, 'Enter 2 to 52 sessions.');

export const APPOINTMENT_RULES = {
  clientId: isNotEmpty('Choose a client.'),
  date: date => (parseCompleteDate(date) ? null : 'Enter a date.'),
  time: isNotEmpty('Enter a start time.'),
  durationMinutes: isInRange({ min: 5, max: 480 }, 'Enter 5 to 480 minutes.'),
  type: hasLength({ min: 1, max: 200 }, 'Enter a type of up to 200 characters.'),
  occurrenceCount: (count, { intervalWeeks }) =>
    intervalWeeks ? validateOccurrenceCount(count) : null,
};

function getDefaultStart(date) {
  return isToday(date) ? startOfHour(addHours(Date.now(), 1)) : setHours(date, DEFAULT_START_HOUR);
}

export function buildNewValues({
  date,
  startsAt = getDefaultStart(date),
  durationMinutes = DEFAULT_DURATION_MINUTES,
  clientId = null,
  counsellorId,
  type = 'Counselling',
}) {
  return {
    clientId,
    counsellorId,
    date: formatIsoDate(startsAt),
    time: format(startsAt, 'HH:mm'),
    durationMinutes,
    type,
    intervalWeeks: '',
    occurrenceCount: 6,
    scope: 'single',
  };
}

export function buildExistingValues(appointment) {
  return buildNewValues({
    ...appointment,
    clientId: appointment.client.id,
    durationMinutes: differenceInMinutes(appointment.endsAt, appointment.startsAt),
  });
}

export function getLastOccurrenceDate({ date, intervalWeeks, occurrenceCount }) {
  return addWeeks(parseISO(date), Number(intervalWeeks) * (occurrenceCount - 1));
}

function buildDetails({ counsellorId, date, time, durationMinutes, type }) {
  const start = parseISO(`${date}T${time}`);
  return {
    counsellorId,
    type,
    startsAt: start.toISOString(),
    endsAt: addMinutes(start, durationMinutes).toISOString(),
  };
}

export function buildCreateRequest(values) {
  const { clientId, intervalWeeks, occurrenceCount } = values;
  return {
    ...buildDetails(values),
    clientId,
    recurrence: intervalWeeks ? { intervalWeeks: Number(intervalWeeks), occurrenceCount } : null,
  };
}

export function buildUpdateRequest(values) {
  return { ...buildDetails(values), scope: values.scope };
}

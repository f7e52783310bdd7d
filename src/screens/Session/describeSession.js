import { isToday } from 'date-fns/isToday';

import { formatShortDate, formatTime } from '../../utils/dates';

/** 'Maya Okafor · 10:00 am', with the date instead of the time on another day. */
export function describeSession({ client, startsAt }) {
  const when = isToday(startsAt) ? formatTime(startsAt) : formatShortDate(startsAt);
  return `${client.fullName} · ${when}`;
}

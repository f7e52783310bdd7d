import { formatDay, formatTimeRange } from '../../../../src/utils/dates';
import { getErrorMessage } from '../../errors';

const MAX_NAMED_CLASH_COUNT = 3;

const ERROR_MESSAGES = {
  client_closed: 'This client’s file is closed. Reopen it to book a session.',
  counsellor_inactive: 'That counsellor has been deactivated. Choose someone else.',
  invalid_state: 'This appointment has started, finished or been cancelled, so it can’t change.',
  series_overlap: 'Two sessions of this series are on the same day. Change them one at a time.',
};

export const STATUS_BADGES = {
  scheduled: { label: 'Scheduled', color: 'primary' },
  inProgress: { label: 'In progress', color: 'warning' },
  done: { label: 'Done', color: 'success' },
  cancelled: { label: 'Cancelled', color: 'neutral' },
};

/** 'Tue 12 Jan, 10:00–10:50 am' */
export function formatAppointmentTime({ startsAt, endsAt }) {
  return `${formatDay(startsAt, Date.now())}, ${formatTimeRange(startsAt, endsAt)}`;
}

export function describeAppointmentError(error) {
  if (error.code !== 'double_booking') {
    return getErrorMessage(error, ERROR_MESSAGES);
  }
  const { clashes } = error.details;
  const lines = clashes
    .slice(0, MAX_NAMED_CLASH_COUNT)
    .map(
      clash => `${clash.clientName} with ${clash.counsellorName}, ${formatAppointmentTime(clash)}`,
    );
  if (clashes.length > lines.length) {
    lines.push(`and ${clashes.length - lines.length} more`);
  }
  return ['Nothing was saved, because that clashes with:', ...lines].join('\n');
}

/** 'Appointment' or '6 appointments', to start a sentence. */
export function describeAppointmentCount(ids) {
  return ids.length === 1 ? 'Appointment' : `${ids.length} appointments`;
}

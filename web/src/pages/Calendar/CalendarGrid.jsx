import dayGridPlugin from '@fullcalendar/daygrid';
import interactionPlugin from '@fullcalendar/interaction';
import FullCalendar from '@fullcalendar/react';
import timeGridPlugin from '@fullcalendar/timegrid';
import { VisuallyHidden } from '@mantine/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { Check, Mic, Repeat } from 'lucide-react';
import { useMemo } from 'react';
import { updateAppointments } from '../../../../src/api/appointments';
import { apiClient } from '../../apiClient';
import { formatIsoDate } from '../../isoDates';
import { showError, showSuccess } from '../../notifications';
import { describeAppointmentError, formatAppointmentTime, STATUS_BADGES } from './appointmentText';
import classes from './CalendarGrid.module.css';
import { getVisibleHours } from './calendarPeriod';
import { useAppointmentMutation } from './useCalendar';

const PLUGINS = [dayGridPlugin, timeGridPlugin, interactionPlugin];
const GRID_VIEWS = { day: 'timeGridDay', week: 'timeGridWeek', month: 'dayGridMonth' };
const STATUS_ICONS = { done: Check, inProgress: Mic };
const SLOT_MINUTES = 30;

function convertToEvent(appointment) {
  return {
    id: appointment.id,
    start: appointment.startsAt,
    end: appointment.endsAt,
    editable: appointment.status === 'scheduled',
    classNames: [classes.event, classes[appointment.status]],
    extendedProps: { appointment },
  };
}

function renderEvent({ event }) {
  const { appointment } = event.extendedProps;
  const Icon = STATUS_ICONS[appointment.status] ?? (appointment.seriesId && Repeat);

  return (
    <div className={classes.eventContent} title={appointment.client.fullName}>
      <span className={classes.eventName}>{appointment.client.fullName}</span>
      <span className={classes.eventDetails} aria-hidden>
        {format(event.start, 'h:mm')}
        <span className={classes.eventType}> · {appointment.type}</span>
      </span>
      {Icon && <Icon size={13} strokeWidth={2.5} className={classes.eventIcon} />}
      <VisuallyHidden>
        , {formatAppointmentTime(appointment)}, {appointment.type},{' '}
        {STATUS_BADGES[appointment.status].label}
      </VisuallyHidden>
    </div>
  );
}

function convertToBooking({ start, end, allDay }) {
  if (allDay) {
    return { date: start };
  }
  const minutes = differenceInMinutes(end, start);
  if (minutes >= SLOT_MINUTES) {
    return { startsAt: start, durationMinutes: minutes };
  }
  // A click selects 15 minutes, and means the slot that was clicked.
  return {
    startsAt: roundToNearestMinutes(start, { nearestTo: SLOT_MINUTES, roundingMethod: 'floor' }),
  };
}

/** Saves a dragged or resized event, and puts it back if the server refuses. */
function useEventChange() {
  return useAppointmentMutation({
    mutationFn: ({ event }) => {
      const { id, counsellorId, type } = event.extendedProps.appointment;
      return updateAppointments(apiClient, id, {
        counsellorId,
        type,
        startsAt: event.start.toISOString(),
        endsAt: event.end.toISOString(),
      });
    },
    onSuccess: (_, { event }) => {
      const time = formatAppointmentTime({ startsAt: event.start, endsAt: event.end });
      const { seriesId } = event.extendedProps.appointment;
      showSuccess(
        `Changed to ${time}.${seriesId ? ' The rest of the series stays as it was.' : ''}`,
      );
    },
    onError: (error, { revert }) => {
      revert();
      showError(describeAppointmentError(error));
    },
  });
}

export function CalendarGrid({ appointments, view, date, hasWeekend, onBook, onOpen, onOpenDay }) {
  const events = useMemo(() => appointments.map(convertToEvent), [appointments]);
  const eventChange = useEventChange();
  const { firstHour, lastHour } = getVisibleHours(appointments);

  return (
    <FullCalendar
      key={`${view}:${formatIsoDate(date)}`}
      plugins={PLUGINS}
      initialView={GRID_VIEWS[view]}
      initialDate={date}
      headerToolbar={false}
      height="auto"
      firstDay={1}
      weekends={hasWeekend}
      fixedWeekCount={false}
      allDaySlot={false}
      nowIndicator
      slotMinTime={{ hours: firstHour }}
      slotMaxTime={{ hours: lastHour }}
      slotDuration={{ minutes: SLOT_MINUTES }}
      snapDuration={{ minutes: 15 }}
      slotEventOverlap={false}
      slotLabelContent={slot => format(slot.date, 'h aaa')}
      dayHeaderContent={day => (view === 'month' ? day.text : format(day.date, 'EEE d'))}
      navLinks={view !== 'day'}
      navLinkDayClick={onOpenDay}
      events={events}
      eventDisplay="block"
      eventInteractive
      eventContent={renderEvent}
      eventDidMount={({ el }) => el.setAttribute('role', 'button')}
      eventClick={({ event }) => onOpen(event.extendedProps.appointment)}
      eventChange={eventChange.mutate}
      selectable
      select={selection => onBook(convertToBooking(selection))}
    />
  );
}

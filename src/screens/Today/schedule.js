import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';

const NOTE_ROUTE_NAMES = { resolve: 'Conflict', risk: 'Risk', summary: 'Review', review: 'Review' };

export function getGreeting(now) {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

function isUnstarted(appointment) {
  return appointment.status === 'scheduled' && appointment.noteId === null;
}

/** Returns the earliest unstarted appointment that has not ended. */
export function findNextAppointment(appointments, now) {
  return appointments.find(
    appointment => isUnstarted(appointment) && isAfter(appointment.endsAt, now),
  );
}

export function countUnstartedAppointments(appointments) {
  return appointments.filter(isUnstarted).length;
}

/** 'now', 'in 19 min' or 'in 2 hours' */
export function describeTimeUntil(startsAt, now) {
  const minuteCount = differenceInMinutes(startsAt, now, { roundingMethod: 'ceil' });
  if (minuteCount <= 0) {
    return 'now';
  }
  return minuteCount < 120 ? `in ${minuteCount} min` : `in ${Math.floor(minuteCount / 60)} hours`;
}

export function hasAppointmentAfter(appointments, time) {
  return appointments.some(
    appointment => isUnstarted(appointment) && isAfter(appointment.endsAt, time),
  );
}

/** Returns the `navigate` arguments for a note's next step. */
export function getNoteRoute({ id: noteId, nextStep, appointment }) {
  return nextStep === 'resume'
    ? ['Capture', { appointment, noteId }]
    : [NOTE_ROUTE_NAMES[nextStep], { noteId }];
}

/** Returns the `navigate` arguments for a row of the schedule. */
export function getAppointmentRoute(appointment, notes) {
  const { client, noteId, noteState, status } = appointment;
  const openNote = notes.find(note => note.appointment.id === appointment.id);
  if (openNote) {
    return getNoteRoute(openNote);
  }
  if (noteState === 'approved') {
    return ['Summary', { noteId, clientId: client.id }];
  }
  return status === 'cancelled' || noteId !== null
    ? ['ClientFile', { clientId: client.id }]
    : ['Capture', { appointment }];
}

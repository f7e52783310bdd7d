import { getIsoTime } from './factories';
import { createHttpError } from './httpError';

const STATUS_BY_NOTE_STATE = {
  recording: 'inProgress',
  transcribed: 'done',
  drafted: 'done',
  approved: 'done',
};

function addNoteState(data, appointment) {
  const note = data.notes.find(
    ({ state, appointment: { id } }) => id === appointment.id && state !== 'discarded',
  );
  if (!note) {
    return appointment;
  }
  const status = STATUS_BY_NOTE_STATE[note.state];
  return { ...appointment, status, noteId: note.id, noteState: note.state };
}

export const READ_ROUTES = {
  'GET /practice': ({ data }) => data.practice,
  'GET /today': ({ data, query }) => ({
    serverTime: getIsoTime(data.clockOffsetMs),
    hasAnyAppointments: data.appointments.length > 0,
    appointments: data.appointments
      .filter(({ startsAt }) => startsAt >= query.startsAt && startsAt < query.endsAt)
      .map(appointment => addNoteState(data, appointment)),
    notes: data.notes
      .filter(({ state }) => state !== 'approved' && state !== 'discarded')
      .map(({ id, state, version, riskScreen, appointment }) => ({
        id,
        state,
        version,
        hasRiskScreen: riskScreen !== null,
        appointment: addNoteState(data, appointment),
      })),
  }),
  'GET /clients': ({ data }) =>
    data.clients.map(({ id, fullName, pronouns, status, dateOfBirth }) => ({
      id,
      fullName,
      pronouns,
      status,
      dateOfBirth: data.clients.some(other => other.id !== id && other.fullName === fullName)
        ? dateOfBirth
        : null,
      nextAppointmentAt: data.appointments.find(({ client }) => client.id === id)?.startsAt ?? null,
    })),
  'GET /clients/:id': ({ data, params }) => {
    const client = data.clients.find(({ id }) => id === params.id);
    if (!client) {
      throw createHttpError(404, 'not_found');
    }
    const newSummaries = data.notes
      .map(note => note.summary)
      .filter(summary => summary?.client.id === client.id);
    return { ...client, summaries: [...newSummaries, ...client.summaries] };
  },
};

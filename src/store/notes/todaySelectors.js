import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { hasPhoneOnlyData } from '../../services/sync/pendingWrites';
import { isRiskScreenComplete } from '../../utils/risk';
import { isSummaryEmpty } from '../../utils/sections';
import { selectOwnNotes } from './selectors';

function getNextStep({ state, hasRiskScreen, hasSummary }) {
  if (state === 'recording') {
    return 'resume';
  }
  if (!hasRiskScreen) {
    return 'risk';
  }
  return hasSummary ? 'review' : 'summary';
}

function describeLocalNote(note, transcript, appointments) {
  const { id, state, appointment, riskScreen, sections, refusal } = note;
  const hasRiskScreen = isRiskScreenComplete(riskScreen);
  const hasSummary = sections !== null && !isSummaryEmpty(sections);
  return {
    id,
    state,
    // The calendar may have moved the appointment since the note began.
    appointment: appointments.find(other => other.id === appointment.id) ?? appointment,
    nextStep: refusal ? 'resolve' : getNextStep({ state, hasRiskScreen, hasSummary }),
    isOnPhoneOnly: hasPhoneOnlyData(note, transcript),
  };
}

function describeServerNote({ id, state, appointment, hasRiskScreen }) {
  return {
    id,
    state,
    appointment,
    nextStep: getNextStep({ state, hasRiskScreen, hasSummary: state === 'drafted' }),
    isOnPhoneOnly: false,
  };
}

function applyLocalNotes(appointment, localNotes) {
  const notes = localNotes.filter(note => note.appointment.id === appointment.id);
  const liveNote = notes.find(note => note.state !== 'discarded');
  if (liveNote) {
    const status = liveNote.state === 'recording' ? 'inProgress' : 'done';
    return { ...appointment, status, noteId: liveNote.id, noteState: liveNote.state };
  }
  if (notes.some(note => note.id === appointment.noteId && !note.refusal)) {
    const status = appointment.status === 'cancelled' ? 'cancelled' : 'scheduled';
    return { ...appointment, status, noteId: null, noteState: null };
  }
  return appointment;
}

/** Overlays the phone's notes on a `GET /today` response, which may be stale or missing. */
export const selectTodayWithLocalNotes = createSelector(
  [
    selectOwnNotes,
    state => state.notes.transcripts,
    state => state.notes.closedStates,
    (state, today) => today,
  ],
  (localNotes, transcripts, closedStates, today) => {
    const appointments = today?.appointments ?? [];
    const localIds = localNotes.map(note => note.id);
    const notes = [
      ...localNotes
        .filter(note => note.state !== 'discarded' || note.refusal)
        .map(note => describeLocalNote(note, transcripts[note.id], appointments)),
      ...(today?.notes ?? [])
        .filter(({ id }) => !localIds.includes(id) && !closedStates[id])
        .map(describeServerNote),
    ];
    return {
      appointments: appointments.map(appointment => applyLocalNotes(appointment, localNotes)),
      notes: notes.sort(
        (first, second) =>
          Date.parse(first.appointment.startsAt) - Date.parse(second.appointment.startsAt),
      ),
    };
  },
  { memoize: lruMemoize },
);

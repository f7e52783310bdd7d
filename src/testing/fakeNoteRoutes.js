/* The server's note rules, in memory. The Playwright tests cover them on the real server. */
import { isClosed } from '../services/sync/localNote';
import { hasValidConsent } from '../utils/consents';
import { getRiskScreenProblem, isQuoteVerbatim } from '../utils/risk';
import { isSummaryEmpty } from '../utils/sections';
import { hasEnoughWordsToDraft } from '../utils/transcript';
import { createHttpError } from './httpError';

const MODEL_SECTION_KEYS = ['presentingConcerns', 'sessionContent', 'interventions', 'plan'];

function rejectUnless(condition, status, code, details) {
  if (!condition) {
    throw createHttpError(status, code, details);
  }
}

/** A note without `authorId` belongs to whoever is signed in. */
function findNote({ data, user }, noteId) {
  const note = data.notes.find(({ id }) => id === noteId);
  rejectUnless(
    note?.state === 'approved' || (note && (note.authorId ?? user.id) === user.id),
    404,
    'not_found',
  );
  return note;
}

function findWritableNote(request, noteId) {
  const note = findNote(request, noteId);
  rejectUnless(!isClosed(note), 409, `note_${note.state}`);
  rejectUnless(note.version === request.body.version, 409, 'version_conflict');
  return note;
}

function hasConsent(data, appointment, kind, time) {
  const client = data.clients.find(({ id }) => id === appointment.client.id);
  return hasValidConsent(client.consents, kind, time);
}

function createNote({ data, user, body }, id) {
  const appointment = data.appointments.find(other => other.id === body.appointmentId);
  rejectUnless(appointment, 404, 'not_found');
  return {
    id,
    authorId: user.id,
    state: 'recording',
    version: 0,
    appointment,
    startedAt: body.startedAt,
    recordingStartedAt: null,
    lines: [],
    riskScreen: null,
    sections: null,
    generation: null,
    summary: null,
  };
}

function changeNote(note, changes) {
  Object.assign(note, { version: note.version + 1 }, changes);
  return { id: note.id, state: note.state, version: note.version };
}

function saveLines(request) {
  const { data, body } = request;
  const isNew = !data.notes.some(({ id }) => id === body.id);
  const note = isNew ? createNote(request, body.id) : findWritableNote(request, body.id);
  const otherNote = data.notes.find(
    other =>
      other !== note && other.appointment.id === body.appointmentId && other.state !== 'discarded',
  );
  rejectUnless(!otherNote, 409, 'note_exists', { noteId: otherNote?.id, state: otherNote?.state });
  rejectUnless(body.version === note.version, 409, 'version_conflict');
  rejectUnless(body.firstLineIndex === note.lines.length, 409, 'version_conflict');
  const isTypedOnly = body.lines.every(line => line.inputType === 'typed');
  const isStopped = note.state !== 'recording';
  rejectUnless(!isStopped || (isTypedOnly && body.state === 'transcribed'), 409, 'invalid_state');

  const recordingStartedAt = note.recordingStartedAt ?? body.recordingStartedAt;
  if (body.lines.some(line => line.inputType === 'speech')) {
    rejectUnless(recordingStartedAt, 422, 'invalid_request');
    const time = Date.parse(recordingStartedAt);
    rejectUnless(
      hasConsent(data, note.appointment, 'recording', time),
      409,
      'recording_consent_required',
    );
  }

  if (isNew) {
    data.notes.push(note);
  }
  note.appointment.status = body.state === 'recording' ? 'inProgress' : 'done';
  return changeNote(note, {
    state: isStopped ? note.state : body.state,
    recordingStartedAt,
    lines: [...note.lines, ...body.lines],
  });
}

function saveRiskScreen(request) {
  const { noteId, answers, rating, quotes } = request.body;
  const note = findWritableNote(request, noteId);
  rejectUnless(note.state !== 'recording', 409, 'invalid_state');
  rejectUnless(rating, 422, 'invalid_request');
  rejectUnless(!getRiskScreenProblem({ rating, quotes }), 422, 'quote_required');
  const labelledQuotes = quotes.map(quote => {
    rejectUnless(isQuoteVerbatim(quote, note.lines), 422, 'quote_not_verbatim');
    return { ...quote, inputType: note.lines[quote.lineIndex].inputType };
  });
  return changeNote(note, { riskScreen: { answers, rating, quotes: labelledQuotes } });
}

function saveSections(request) {
  const note = findWritableNote(request, request.params.id);
  rejectUnless(note.state !== 'recording', 409, 'invalid_state');
  return changeNote(note, { state: 'drafted', sections: request.body.sections });
}

/** Each section is one sentence, which quotes one line and cites it. */
function generateDraft(lines) {
  const sentences = {};
  const sections = {};
  MODEL_SECTION_KEYS.forEach((key, sectionIndex) => {
    const lineIndex = sectionIndex % lines.length;
    sections[key] = `Drafted ${key}: ${lines[lineIndex].text}`;
    sentences[key] = [{ text: sections[key], sourceLineIndexes: [lineIndex], flags: [] }];
  });
  return { sentences, sections, removedSentenceCount: 0 };
}

function draftNote(request) {
  const note = findWritableNote(request, request.params.id);
  rejectUnless(note.riskScreen, 409, 'risk_screen_required');
  const hasAiConsent = hasConsent(request.data, note.appointment, 'aiProcessing', Date.now());
  rejectUnless(hasAiConsent, 409, 'ai_consent_required');
  rejectUnless(hasEnoughWordsToDraft(note.lines), 422, 'transcript_too_short');
  const generation = generateDraft(note.lines);
  const sections = { ...generation.sections, risk: note.sections?.risk ?? '' };
  changeNote(note, { state: 'drafted', sections, generation });
  return note;
}

function approveNote(request) {
  const note = findWritableNote(request, request.params.id);
  rejectUnless(note.state === 'drafted', 409, 'invalid_state');
  rejectUnless(note.riskScreen, 409, 'risk_screen_required');
  rejectUnless(!isSummaryEmpty(note.sections), 422, 'summary_empty');
  rejectUnless(request.body.signature, 403, 'signature_invalid');
  const summary = {
    id: note.id,
    client: note.appointment.client,
    sessionStartsAt: note.appointment.startsAt,
    appointmentType: note.appointment.type,
    sections: note.sections,
    riskScreen: note.riskScreen,
    isModelDrafted: note.generation !== null,
    approvedAt: new Date().toISOString(),
    approvedBy: { id: request.user.id, displayName: request.user.displayName },
    addenda: [],
  };
  Object.assign(note, { state: 'approved', lines: [], generation: null, summary });
  return summary;
}

function addAddendum(request) {
  const { body, user, params } = request;
  const { state, summary } = findNote(request, params.id);
  rejectUnless(state === 'approved', 409, 'invalid_state');
  rejectUnless(body.signature, 403, 'signature_invalid');
  const addendum = {
    id: body.requestId,
    version: summary.addenda.length + 2,
    text: body.text,
    createdAt: new Date().toISOString(),
    author: { id: user.id, displayName: user.displayName },
  };
  summary.addenda = [...summary.addenda, addendum];
  return summary;
}

function discardNote(request) {
  const { data, params } = request;
  if (!data.notes.some(({ id }) => id === params.id)) {
    data.notes.push({ ...createNote(request, params.id), state: 'discarded' });
  }
  const note = findNote(request, params.id);
  rejectUnless(note.state !== 'approved', 409, 'note_approved');
  if (note.state !== 'discarded') {
    note.appointment.status = 'scheduled';
  }
  const erasedFields = { lines: [], riskScreen: null, sections: null, generation: null };
  return changeNote(note, { ...erasedFields, state: 'discarded', version: note.version });
}

function saveViewEvents({ data, body, user }) {
  const newEvents = body.events.filter(event => !data.viewEvents.some(({ id }) => id === event.id));
  data.viewEvents.push(...newEvents.map(event => ({ ...event, userId: user.id })));
}

/** A repeated `requestId` changes nothing and returns the result of its first request. */
function makeIdempotent(handleRequest) {
  return request => {
    const { data, body } = request;
    data.resultsByRequestId ??= {};
    data.resultsByRequestId[body.requestId] ??= JSON.stringify(handleRequest(request));
    return JSON.parse(data.resultsByRequestId[body.requestId]);
  };
}

export const NOTE_ROUTES = {
  'GET /notes/:id': request => findNote(request, request.params.id),
  'POST /notes': makeIdempotent(saveLines),
  'POST /risk': makeIdempotent(saveRiskScreen),
  'PUT /notes/:id/sections': makeIdempotent(saveSections),
  'POST /notes/:id/draft': makeIdempotent(draftNote),
  'POST /notes/:id/approve': makeIdempotent(approveNote),
  'POST /notes/:id/addenda': makeIdempotent(addAddendum),
  'POST /notes/:id/discard': makeIdempotent(discardNote),
  'POST /audit/views': saveViewEvents,
};

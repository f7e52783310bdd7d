import { submitDiscard, submitLines, submitRiskScreen, submitSections } from '../../api/notes';
import { isRiskScreenComplete } from '../../utils/risk';
import { getLines } from './chunkedTranscript';
import { areRiskScreensEqual, areSectionsEqual, hasChangedRiskScreen } from './localNote';

// Small enough to upload within the request timeout on a poor connection.
const MAX_REQUEST_LINE_COUNT = 200;

function listLineWrites(note, lineCount, sent) {
  const isStopped = note.state !== 'recording';
  const isCreated = sent.version > 0 || note.unconfirmedWrite !== null;
  if (isCreated && sent.lineCount === lineCount && sent.isStopped === isStopped) {
    return [];
  }
  const writes = [];
  let endIndex = sent.lineCount;
  do {
    endIndex = Math.min(endIndex + MAX_REQUEST_LINE_COUNT, lineCount);
    writes.push({
      type: 'lines',
      recordingStartedAt: note.recordingStartedAt,
      changes: {
        lineCount: endIndex,
        // The server accepts no speech after Stop, so only the last request carries it.
        isStopped: sent.isStopped || (isStopped && endIndex === lineCount),
      },
    });
  } while (endIndex < lineCount);
  return writes;
}

/**
 * Lists the writes that bring the server up to date with `note`, in sending order.
 * A write's `changes` are merged into `note.confirmed` when the server confirms it.
 */
export function listPendingWrites(note, { lineCount }) {
  const { state, riskScreen, sections, confirmed, unconfirmedWrite } = note;
  if (state === 'discarded') {
    return [unconfirmedWrite ?? { type: 'discard', changes: {} }];
  }
  const sent = { ...confirmed, ...unconfirmedWrite?.changes };
  const writes = unconfirmedWrite ? [unconfirmedWrite] : [];
  writes.push(...listLineWrites(note, lineCount, sent));
  if (isRiskScreenComplete(riskScreen) && !areRiskScreensEqual(riskScreen, sent.riskScreen)) {
    writes.push({ type: 'riskScreen', changes: { riskScreen } });
  }
  if (!areSectionsEqual(sections, sent.sections)) {
    writes.push({ type: 'sections', changes: { sections } });
  }
  return writes;
}

export function hasPendingWrites(note, transcript) {
  return listPendingWrites(note, transcript).length > 0;
}

/** True if deleting the note from the phone would lose something that the server lacks. */
export function hasPhoneOnlyData(note, transcript) {
  return hasPendingWrites(note, transcript) || hasChangedRiskScreen(note) || note.unsentText !== '';
}

/** Sends `note.unconfirmedWrite`. The body is the same on every attempt. */
export function submitWrite(apiClient, note, transcript) {
  const { id, appointment, confirmed, unconfirmedWrite } = note;
  const { type, requestId, changes } = unconfirmedWrite;
  const { version } = confirmed;
  switch (type) {
    case 'lines':
      return submitLines(apiClient, {
        requestId,
        id,
        appointmentId: appointment.id,
        version,
        startedAt: note.startedAt,
        recordingStartedAt: unconfirmedWrite.recordingStartedAt,
        state: changes.isStopped ? 'transcribed' : 'recording',
        firstLineIndex: confirmed.lineCount,
        lines: getLines(transcript).slice(confirmed.lineCount, changes.lineCount),
      });
    case 'riskScreen':
      return submitRiskScreen(apiClient, {
        requestId,
        noteId: id,
        version,
        answers: changes.riskScreen.answers,
        rating: changes.riskScreen.rating,
        quotes: changes.riskScreen.quotes.map(({ lineIndex, text }) => ({
          lineIndex,
          text,
        })),
      });
    case 'sections':
      return submitSections(apiClient, id, {
        requestId,
        version,
        sections: changes.sections,
        // A note copied to a new id has a model draft that the server has no record of.
        isModelDrafted: note.generation !== null,
      });
    case 'discard':
      return submitDiscard(apiClient, id, {
        requestId,
        appointmentId: appointment.id,
      });
    default:
      throw new Error(`Unknown write type "${type}"`);
  }
}

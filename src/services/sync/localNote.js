import { RISK_ITEMS } from '../../utils/risk';
import { SECTIONS } from '../../utils/sections';

/**
 * A note as the phone holds it. Its transcript is stored separately.
 *
 * `confirmed` is the note as the server last confirmed it, and any difference
 * from it is a pending write. `unconfirmedWrite` is a request that the server may
 * have applied. `refusal` is the error that suspends the note's writes.
 */
export function createLocalNote({ id, userId, appointment, startedAt }) {
  return {
    id,
    userId,
    appointment,
    state: 'recording',
    startedAt,
    recordingStartedAt: null,
    elapsedMs: 0,
    partial: null,
    bookmarks: [],
    unsentText: '',
    riskScreen: null,
    sections: null,
    generation: null,
    confirmed: {
      version: 0,
      lineCount: 0,
      isStopped: false,
      riskScreen: null,
      sections: null,
    },
    unconfirmedWrite: null,
    refusal: null,
  };
}

/** Holds no clinical text, and exists until the server confirms the discard. */
export function createDiscardedNote({ id, userId, appointment }) {
  return {
    ...createLocalNote({ id, userId, appointment, startedAt: null }),
    state: 'discarded',
  };
}

export function getConfirmedFields(serverNote) {
  return {
    version: serverNote.version,
    lineCount: serverNote.lines.length,
    isStopped: serverNote.state !== 'recording',
    riskScreen: serverNote.riskScreen,
    sections: serverNote.sections,
  };
}

export function convertServerNote(serverNote, userId) {
  return {
    ...createLocalNote({ ...serverNote, userId }),
    state: serverNote.state,
    recordingStartedAt: serverNote.recordingStartedAt,
    elapsedMs: serverNote.lines[serverNote.lines.length - 1]?.offsetMs ?? 0,
    riskScreen: serverNote.riskScreen,
    sections: serverNote.sections,
    generation: serverNote.generation,
    confirmed: getConfirmedFields(serverNote),
  };
}

export function isClosed({ state }) {
  return state === 'approved' || state === 'discarded';
}

export function areSectionsEqual(first, second) {
  if (!first || !second) {
    return first === second;
  }
  return SECTIONS.every(({ key }) => first[key] === second[key]);
}

export function areRiskScreensEqual(first, second) {
  if (!first || !second) {
    return first === second;
  }
  return (
    first.rating === second.rating &&
    RISK_ITEMS.every(({ key }) => first.answers[key] === second.answers[key]) &&
    first.quotes.length === second.quotes.length &&
    first.quotes.every(
      (quote, index) =>
        quote.lineIndex === second.quotes[index].lineIndex &&
        quote.text === second.quotes[index].text,
    )
  );
}

export function hasChangedRiskScreen(note) {
  return !areRiskScreensEqual(note.riskScreen, note.confirmed.riskScreen);
}

/**
 * True if the server's only change since `confirmed` is an unedited model draft,
 * which is what a draft request with a lost response leaves behind.
 */
export function isOnlyRedrafted({ confirmed }, serverNote) {
  return (
    serverNote.version > confirmed.version &&
    serverNote.generation !== null &&
    serverNote.lines.length === confirmed.lineCount &&
    areRiskScreensEqual(serverNote.riskScreen, confirmed.riskScreen) &&
    areSectionsEqual(serverNote.sections, {
      ...serverNote.generation.sections,
      risk: confirmed.sections?.risk ?? '',
    })
  );
}

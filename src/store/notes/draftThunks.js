import { v4 as createUuid } from 'uuid';

import { requestDraft } from '../../api/notes';
import { isConflict, NoteError } from '../../services/sync/errors';
import { hasEnoughWordsToDraft } from '../../utils/transcript';
import { requireCompleteRiskScreen, requireNote, requireStoppedNote } from './preconditions';
import { selectLines, selectNote } from './selectors';
import { flushNote, handleRefusal } from './sendThunks';
import { draftEnded, draftReceived, draftStarted } from './slice';

/** `replaceableSections` are those that the counsellor agreed to lose, or null. */
function fetchDraft(noteId, replaceableSections) {
  return async (dispatch, getState, { apiClient }) => {
    const sentNote = await dispatch(flushNote(noteId));
    if (sentNote.sections !== replaceableSections) {
      return;
    }
    const { version } = sentNote.confirmed;
    try {
      const body = { requestId: createUuid(), version };
      const serverNote = await requestDraft(apiClient, noteId, body);
      const note = selectNote(getState(), noteId);
      if (note?.confirmed.version === version) {
        const replacesSections = note.sections === replaceableSections;
        dispatch(draftReceived({ serverNote, replacesSections }));
      }
    } catch (error) {
      if (!isConflict(error)) {
        throw error;
      }
      // After a lost response, the conflict is with the earlier attempt's draft, which this adopts.
      await dispatch(handleRefusal(sentNote, error, replaceableSections));
      const note = requireNote(getState(), noteId);
      if (note.refusal || note.sections === replaceableSections) {
        throw error;
      }
    }
  };
}

/**
 * Asks the model for a draft. A note that has sections keeps them unless `isRegeneration` is
 * true, and sections edited during the request are always kept. Calls made during a request
 * share its result.
 */
export function draftNote({ noteId, isRegeneration = false }) {
  return async (dispatch, getState, { noteSync: { runningDrafts } }) => {
    if (runningDrafts.has(noteId)) {
      return runningDrafts.get(noteId);
    }
    const note = requireStoppedNote(getState(), noteId);
    if (note.sections && !isRegeneration) {
      return undefined;
    }
    requireCompleteRiskScreen(note);
    if (!hasEnoughWordsToDraft(selectLines(getState(), noteId))) {
      throw new NoteError('transcript_too_short', `Note ${noteId} has too few words to draft`);
    }

    const promise = dispatch(fetchDraft(noteId, note.sections)).finally(() => {
      runningDrafts.delete(noteId);
      dispatch(draftEnded(noteId));
    });
    runningDrafts.set(noteId, promise);
    dispatch(draftStarted(noteId));
    return promise;
  };
}

import { v5 as deriveUuid } from 'uuid';

import { submitApproval } from '../../api/notes';
import { isConflict, NoteError } from '../../services/sync/errors';
import { areRiskScreensEqual, areSectionsEqual } from '../../services/sync/localNote';
import { isSummaryEmpty } from '../../utils/sections';
import { requireCompleteRiskScreen, requireConnection, requireNote } from './preconditions';
import { closeNote, flushNote, handleRefusal } from './sendThunks';
import { submitSignedRequest } from './signedRequest';

/** Approves the server's copy of the note only while it equals `displayedNote`. */
function sendApproval(displayedNote, signatureFields) {
  return async (dispatch, getState, { apiClient }) => {
    const note = await dispatch(flushNote(displayedNote.id));
    const { version, sections, riskScreen } = note.confirmed;
    if (
      !areSectionsEqual(sections, displayedNote.sections) ||
      !areRiskScreensEqual(riskScreen, displayedNote.riskScreen)
    ) {
      throw new NoteError('note_changed', `Note ${note.id} changed after approveNote was called`);
    }
    // Derived, so that a retry after a lost response repeats it, even after a restart.
    const requestId = deriveUuid(`approve:${version}`, note.id);
    try {
      return await submitApproval(apiClient, note.id, { requestId, version, ...signatureFields });
    } catch (error) {
      if (!isConflict(error)) {
        throw error;
      }
      await dispatch(handleRefusal(note, error));
      const { refusal, confirmed } = requireNote(getState(), note.id);
      if (refusal || confirmed.version === version) {
        throw error;
      }
      // The conflict was with an unseen model draft, which the displayed text now replaces.
      return dispatch(sendApproval(displayedNote, signatureFields));
    }
  };
}

/**
 * Approves the text that the store holds at the time of the call, and removes the note from the
 * phone. Resolves to the summary, or to null if the biometric prompt was cancelled.
 */
export function approveNote(noteId) {
  return async (dispatch, getState, { noteSync }) => {
    const note = requireNote(getState(), noteId);
    requireCompleteRiskScreen(note);
    if (!note.sections || isSummaryEmpty(note.sections)) {
      throw new NoteError('summary_empty', `Note ${noteId} has no section text`);
    }
    requireConnection(getState());

    const summary = await dispatch(
      submitSignedRequest(signatureFields => dispatch(sendApproval(note, signatureFields))),
    );
    if (summary) {
      dispatch(closeNote(note, 'approved', summary));
      await noteSync.save();
    }
    return summary;
  };
}

import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { submitAddendum } from '../../api/notes';
import { NoteError } from '../../services/sync/errors';
import { checkLength, MAX_ADDENDUM_LENGTH, sanitizeText } from '../../services/sync/textRules';
import { requireConnection, requireUserId } from './preconditions';
import { selectAddendum, selectAddendumText } from './selectors';
import { submitSignedRequest } from './signedRequest';
import { addendumAdded, addendumRemoved, addendumStored } from './slice';

/** Keeps the unsent text on the phone. Resolves to false if storage failed. */
export function saveAddendumText({ noteId, text }) {
  return async (dispatch, getState, { noteSync }) => {
    const userId = requireUserId(getState());
    const id = selectAddendum(getState(), noteId)?.id ?? createUuid();
    dispatch(text === '' ? addendumRemoved(id) : addendumStored({ id, userId, noteId, text }));
    return noteSync.save();
  };
}

/** Sends the saved text. Resolves to the summary, or to null if the prompt was cancelled. */
export function addAddendum(noteId) {
  return async (dispatch, getState, { apiClient, noteSync }) => {
    const text = sanitizeText(selectAddendumText(getState(), noteId)).trim();
    if (text === '') {
      throw new NoteError('addendum_empty', `Note ${noteId} has no addendum text`);
    }
    checkLength(text.length, MAX_ADDENDUM_LENGTH, 'addendum_too_long');
    requireConnection(getState());

    const addendum = selectAddendum(getState(), noteId);
    // Derived, so that the same text is a repeat after a lost response and edited text is not.
    const requestId = deriveUuid(text, addendum.id);
    const summary = await dispatch(
      submitSignedRequest(signatureFields =>
        submitAddendum(apiClient, noteId, { requestId, text, ...signatureFields }),
      ),
    );
    if (summary) {
      dispatch(addendumAdded({ userId: addendum.userId, summary, addendum }));
      await noteSync.save();
    }
    return summary;
  };
}

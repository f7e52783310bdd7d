/* Views of cached client files and summaries, which the server cannot audit by itself. */
import { v4 as createUuid } from 'uuid';

import { getServerTimestamp } from '../auth/authSlice';
import { requireUserId } from './preconditions';
import { viewEventHeld, viewEventQueued, viewEventReleased } from './slice';

function createViewEvent(state, { entity, entityId }) {
  const userId = requireUserId(state);
  return { id: createUuid(), userId, entity, entityId, at: getServerTimestamp(state) };
}

/** Resolves to true once the event is in storage, or to false if storage failed. */
export function queueViewEvent(view) {
  return async (dispatch, getState, { noteSync }) => {
    dispatch(viewEventQueued(createViewEvent(getState(), view)));
    return noteSync.save();
  };
}

/**
 * Stores the view before calling `fetchRecord`, so that a kill or sign-out cannot lose it, and
 * deletes it unsent if that resolves to true, because the server has then audited the fetch.
 */
export function auditCachedView(view, fetchRecord) {
  return async (dispatch, getState) => {
    const viewEvent = createViewEvent(getState(), view);
    dispatch(viewEventHeld(viewEvent));
    const isAudited = await fetchRecord();
    dispatch(viewEventReleased({ id: viewEvent.id, isAudited }));
  };
}

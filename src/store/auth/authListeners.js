import { isAnyOf } from '@reduxjs/toolkit';

import { unlockFailed, unlocked } from '../lock/lockSlice';
import { selectIsRecordingActive } from '../recordingSlice';
import { clockOffsetMeasured, selectIsSessionExpired, selectUser, signedIn } from './authSlice';
import { signOut } from './authThunks';
import { writeSavedSession } from './savedSession';

function isSignOutDue(state) {
  return selectIsSessionExpired(state) && !selectIsRecordingActive(state);
}

export function registerAuthListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      isSignOutDue(state) && !isSignOutDue(previousState),
    effect: (action, { dispatch }) => dispatch(signOut('session_expired')),
  });

  startListening({
    matcher: isAnyOf(signedIn, clockOffsetMeasured, unlocked, unlockFailed),
    effect: async (action, { getState, extra: { keychain } }) => {
      if (selectUser(getState())) {
        // The session stays usable in memory, and the next unlock writes it again.
        await writeSavedSession(keychain, getState()).catch(() => {});
      }
    },
  });
}

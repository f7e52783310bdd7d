import { restoreFailed } from './auth/authSlice';
import { checkSessionExpiry, restoreSession } from './auth/authThunks';
import { deleteSavedSession } from './auth/savedSession';
import { retryFailedPrefetch } from './cache/cacheThunks';
import { connectivityChanged } from './connectivitySlice';
import { appStateChanged } from './lock/lockSlice';

const CHECK_INTERVAL_MS = 30000;

function waitForRehydration(persistor) {
  return new Promise(resolve => {
    const unsubscribe = persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) {
        unsubscribe();
        resolve();
      }
    });
    persistor.persist();
  });
}

/** Loads the cache, the pending writes and the sign-in session. Safe to repeat after a failure. */
export function restoreSavedState() {
  return async (dispatch, getState, { encryptedStorage, persistor, noteSync }) => {
    try {
      // Opened first, because redux-persist overwrites what it once failed to read.
      await encryptedStorage.open();
      if (!persistor.getState().bootstrapped) {
        await waitForRehydration(persistor);
        noteSync.start();
      }
      await dispatch(restoreSession());
    } catch (error) {
      dispatch(restoreFailed({ isKeyMissing: error.code === 'key_missing' }));
    }
  };
}

/** Deletes rows whose encryption key is gone, and starts again from Sign-in. */
export function eraseSavedState() {
  return async (dispatch, getState, { encryptedStorage, keychain }) => {
    await Promise.allSettled([encryptedStorage.erase(), deleteSavedSession(keychain)]);
    await dispatch(restoreSavedState());
  };
}

/** Connects the store to the device, and returns the function that disconnects it. */
export function startApp() {
  return (dispatch, getState, { appState, network, documentFiles, persistor, noteSync }) => {
    function handleAppState(nextAppState) {
      dispatch(appStateChanged({ appState: nextAppState, time: Date.now() }));
      dispatch(checkSessionExpiry());
      if (nextAppState === 'background') {
        // redux-persist writes from a timer, and timers stop in the background.
        persistor.flush();
      }
    }

    handleAppState(appState.getCurrentState());
    const unsubscribeAppState = appState.subscribe(handleAppState);
    const unsubscribeNetwork = network.subscribe(isConnected =>
      dispatch(connectivityChanged(isConnected)),
    );
    const checkTimer = setInterval(() => {
      dispatch(checkSessionExpiry());
      dispatch(retryFailedPrefetch());
    }, CHECK_INTERVAL_MS);

    // A kill with a document open leaves its file behind; a failure here waits for the next launch.
    documentFiles.removeAll().catch(() => {});
    dispatch(restoreSavedState());

    return () => {
      unsubscribeAppState();
      unsubscribeNetwork();
      clearInterval(checkTimer);
      noteSync.stop();
    };
  };
}

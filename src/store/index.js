import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createApiClient } from '../api/client';
import { createEncryptedStorage } from '../services/storage/encryptedStorage';
import { registerAuthListeners } from './auth/authListeners';
import { selectSession, sessionExpired } from './auth/authSlice';
import { registerCacheListeners } from './cache/cacheListeners';
import { registerLockListeners } from './lock/lockListeners';
import { createNoteSync } from './notes/noteSync';
import { createRootReducer } from './rootReducer';

/** Creates the store without side effects; dispatch `startApp()` to load it. */
export function createAppStore(services) {
  const extra = {
    ...services,
    encryptedStorage: createEncryptedStorage(services),
    apiClient: createApiClient({
      baseUrl: services.apiBaseUrl,
      adapter: services.apiAdapter,
      getToken: () => selectSession(store.getState())?.token,
      onSessionExpired: () => store.dispatch(sessionExpired()),
    }),
  };

  const listeners = createListenerMiddleware({ extra });
  registerAuthListeners(listeners.startListening);
  registerLockListeners(listeners.startListening);
  registerCacheListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(extra),
    // The state holds the token and clinical text.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks would walk every transcript line and client on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  extra.persistor = persistStore(store, { manualPersist: true });
  extra.noteSync = createNoteSync(store, extra);
  return store;
}

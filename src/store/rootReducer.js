import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { authReducer } from './auth/authSlice';
import { cacheReducer } from './cache/cacheSlice';
import { createCacheStorage } from './cache/cacheStorage';
import { requestsReducer } from './cache/requestsSlice';
import { connectivityReducer } from './connectivitySlice';
import { crisisReducer } from './crisisSlice';
import { lockReducer } from './lock/lockSlice';
import { notesReducer } from './notes/slice';
import { preferencesReducer } from './preferencesSlice';
import { recordingReducer } from './recordingSlice';

// With its default timeout, redux-persist replaces slowly read state with empty state.
const NO_TIMEOUT = { timeout: 0 };

export function createRootReducer({ storage, encryptedStorage }) {
  return combineReducers({
    auth: authReducer,
    connectivity: connectivityReducer,
    lock: lockReducer,
    notes: notesReducer,
    recording: recordingReducer,
    requests: requestsReducer,
    cache: persistReducer(
      {
        ...NO_TIMEOUT,
        key: 'cache',
        keyPrefix: '',
        storage: createCacheStorage(encryptedStorage),
        serialize: false,
        deserialize: false,
      },
      cacheReducer,
    ),
    // These two hold nothing about a client, and must be readable without the encryption key.
    crisis: persistReducer(
      { ...NO_TIMEOUT, key: 'crisis', storage, whitelist: ['practiceLines'] },
      crisisReducer,
    ),
    preferences: persistReducer({ ...NO_TIMEOUT, key: 'preferences', storage }, preferencesReducer),
  });
}

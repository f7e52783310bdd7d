import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from '../auth/authSlice';

const IDLE_REQUEST = { isPending: false, errorCode: null };

/** The progress of the latest request for each cache key. */
const requestsSlice = createSlice({
  name: 'requests',
  initialState: {},
  reducers: {
    requestStarted(state, { payload: { key, requestId } }) {
      state[key] = { ...IDLE_REQUEST, ...state[key], requestId };
      state[key].isPending = true;
    },
    requestFinished(state, { payload: { key, errorCode } }) {
      state[key] = { isPending: false, errorCode };
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => ({}));
  },
  selectors: {
    selectRequest: (state, key) => state[key] ?? IDLE_REQUEST,
  },
});

export const requestsReducer = requestsSlice.reducer;
export const { requestStarted, requestFinished } = requestsSlice.actions;
export const { selectRequest } = requestsSlice.selectors;

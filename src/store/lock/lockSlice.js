import { createSlice } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '../auth/authSlice';

export const MAX_FAILED_UNLOCK_COUNT = 3;

// Android reports 'background' for the app's own system prompts, and reports
// nothing more if the user then leaves. These limits bound that exemption.
const PROMPT_TIMEOUT_MS = 30000;
const RESUME_TIMEOUT_MS = 2000;

const initialState = {
  appState: 'active',
  /** Distinguishes one return to 'active' from the next when React batches the changes. */
  appStateChangeCount: 0,
  isLocked: true,
  isPromptPending: false,
  /** True until the Lock screen has raised its prompt without a tap, once. */
  isAutoPromptDue: true,
  /** While a prompt holds the app in the background: the latest return that stays unlocked. */
  returnDeadline: null,
  failedUnlockCount: 0,
  /** `{signedAt, signature}` from the last biometric prompt. Never persisted. */
  approvalSignature: null,
};

function applyLock(state) {
  // A prompt that ends on the Lock screen must not raise another.
  state.isAutoPromptDue ||= !state.isLocked;
  state.isLocked = true;
  state.returnDeadline = null;
  state.approvalSignature = null;
}

function applyBackground(state, time) {
  // iOS passes through 'inactive', and reaches 'background' only when the user leaves.
  const isOwnPrompt = state.isPromptPending && state.appState === 'active';
  if (isOwnPrompt) {
    state.returnDeadline = time + PROMPT_TIMEOUT_MS;
  } else {
    applyLock(state);
    state.isAutoPromptDue = true;
  }
}

function applyReturn(state, time) {
  if (state.returnDeadline !== null && time > state.returnDeadline) {
    applyLock(state);
  }
  state.returnDeadline = null;
}

function hasUserLeft(state) {
  return state.appState === 'background' && state.returnDeadline === null;
}

const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appStateChanged(state, { payload: { appState, time } }) {
      if (appState === state.appState) {
        return;
      }
      if (appState === 'background') {
        applyBackground(state, time);
      } else {
        applyReturn(state, time);
      }
      state.appState = appState;
      state.appStateChangeCount += 1;
    },
    systemPromptStarted(state) {
      state.isPromptPending = true;
      state.isAutoPromptDue = false;
    },
    systemPromptEnded(state, { payload: { isAuthenticated, time } }) {
      state.isPromptPending = false;
      if (state.returnDeadline === null) {
        return;
      }
      if (isAuthenticated) {
        // Android can deliver the result just before it reports 'active'.
        state.returnDeadline = time + RESUME_TIMEOUT_MS;
      } else {
        applyLock(state);
      }
    },
    /** The payload is the approval signature, or null after the passcode. */
    unlocked(state, { payload: approvalSignature }) {
      state.failedUnlockCount = 0;
      if (!hasUserLeft(state)) {
        state.isLocked = false;
        state.isAutoPromptDue = false;
        state.approvalSignature = approvalSignature;
      }
    },
    unlockFailed(state) {
      state.failedUnlockCount += 1;
    },
    approvalSigned(state, { payload: approvalSignature }) {
      if (!state.isLocked) {
        state.approvalSignature = approvalSignature;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.failedUnlockCount = payload.failedUnlockCount ?? 0;
      })
      .addCase(signedOut, applyLock);
  },
  selectors: {
    selectAppState: state => state.appState,
    selectAppStateChangeCount: state => state.appStateChangeCount,
    selectIsLocked: state => state.isLocked,
    selectIsCovered: state => state.appState !== 'active',
    selectCanPrompt: state => state.appState === 'active' && !state.isPromptPending,
    selectIsAutoPromptDue: state => state.isAutoPromptDue,
    selectRemainingUnlockCount: state => MAX_FAILED_UNLOCK_COUNT - state.failedUnlockCount,
    selectApprovalSignature: state => state.approvalSignature,
  },
});

export const lockReducer = lockSlice.reducer;

export const {
  appStateChanged,
  systemPromptStarted,
  systemPromptEnded,
  unlocked,
  unlockFailed,
  approvalSigned,
} = lockSlice.actions;

export const {
  selectAppState,
  selectAppStateChangeCount,
  selectIsLocked,
  selectIsCovered,
  selectCanPrompt,
  selectIsAutoPromptDue,
  selectRemainingUnlockCount,
  selectApprovalSignature,
} = lockSlice.selectors;

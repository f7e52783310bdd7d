import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** @type {'restoring'|'restoreFailed'|'keyMissing'|'signedOut'|'secondFactor'|'enrolling'|'signedIn'} */
  status: 'restoring',
  /** Null until sign-in is complete. */
  user: null,
  /** `{id, token, expiresAt, clockOffsetMs}`, from the second factor on. */
  session: null,
  /** `{challengeId, passkeyOptions}`, between the two factors. */
  challenge: null,
  /** The user who has passed both factors and has yet to enrol biometrics. */
  enrollingUser: null,
  /** The last email entered, so that a repeated sign-in needs only the password. */
  email: '',
  /** True from expiry until sign-out, which waits for a recording to stop. */
  isSessionExpired: false,
  /** Why the Sign-in screen is showing, unless the user chose to sign out. */
  signOutReason: null,
};

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    restoreFailed(state, { payload: { isKeyMissing } }) {
      state.status = isKeyMissing ? 'keyMissing' : 'restoreFailed';
    },
    passwordAccepted: (state, { payload: { email, challenge } }) => ({
      ...initialState,
      status: 'secondFactor',
      email,
      challenge,
    }),
    secondFactorAccepted: (state, { payload: { user, session } }) => ({
      ...initialState,
      status: 'enrolling',
      email: user.email,
      enrollingUser: user,
      session,
    }),
    signedIn: (state, { payload: { user, session } }) => ({
      ...initialState,
      status: 'signedIn',
      email: user.email,
      user,
      session,
    }),
    clockOffsetMeasured(state, { payload: clockOffsetMs }) {
      if (state.session) {
        state.session.clockOffsetMs = clockOffsetMs;
      }
    },
    sessionExpired(state) {
      state.isSessionExpired = state.session !== null;
    },
    signedOut: (state, { payload: { reason } }) => ({
      ...initialState,
      status: 'signedOut',
      email: state.email,
      signOutReason: reason,
    }),
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectUser: state => state.user,
    selectSession: state => state.session,
    selectChallenge: state => state.challenge,
    selectEnrollingUser: state => state.enrollingUser,
    selectLastEmail: state => state.email,
    selectIsSessionExpired: state => state.isSessionExpired,
    selectSignOutReason: state => state.signOutReason,
  },
});

export const authReducer = authSlice.reducer;

export const {
  restoreFailed,
  passwordAccepted,
  secondFactorAccepted,
  signedIn,
  clockOffsetMeasured,
  sessionExpired,
  signedOut,
} = authSlice.actions;

export const {
  selectAuthStatus,
  selectUser,
  selectSession,
  selectChallenge,
  selectEnrollingUser,
  selectLastEmail,
  selectIsSessionExpired,
  selectSignOutReason,
} = authSlice.selectors;

/** Returns the current time on the server's clock, in epoch milliseconds. */
export function getServerTime(state) {
  return Date.now() + (selectSession(state)?.clockOffsetMs ?? 0);
}

/** Returns the current time on the server's clock, in ISO format. */
export function getServerTimestamp(state) {
  return new Date(getServerTime(state)).toISOString();
}

export function getClockOffset(serverTime) {
  return Date.parse(serverTime) - Date.now();
}

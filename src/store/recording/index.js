import { createSlice } from '@reduxjs/toolkit';

// Mirrors the recording controller's status for the lock and for sign-out.
const recordingSlice = createSlice({
  name: 'recording',
  initialState: { status: 'idle' },
  reducers: {
    recordingStatusChanged(state, { payload: status }) {
      state.status = status;
    },
  },
});

export const recordingReducer = recordingSlice.reducer;
export const { recordingStatusChanged } = recordingSlice.actions;

export const selectIsRecordingActive = state => state.recording.status !== 'idle';

export const selectIsRecordingPaused = state => state.recording.status === 'paused';

import { createSlice } from '@reduxjs/toolkit';

/** A recording is active from its start until its transcript is closed, including pauses. */
const recordingSlice = createSlice({
  name: 'recording',
  initialState: { isActive: false },
  reducers: {
    recordingActivityChanged(state, { payload: isActive }) {
      state.isActive = isActive;
    },
  },
  selectors: {
    selectIsRecordingActive: state => state.isActive,
  },
});

export const recordingReducer = recordingSlice.reducer;
export const { recordingActivityChanged } = recordingSlice.actions;
export const { selectIsRecordingActive } = recordingSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_CRISIS_LINES } from '../utils/crisisLines';
import { practiceLoaded } from './cache/cacheSlice';
import { appStateChanged } from './lock/lockSlice';

const crisisSlice = createSlice({
  name: 'crisis',
  initialState: { practiceLines: [], isSheetOpen: false },
  reducers: {
    crisisSheetOpened(state) {
      state.isSheetOpen = true;
    },
    crisisSheetClosed(state) {
      state.isSheetOpen = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(practiceLoaded, (state, { payload: practice }) => {
        state.practiceLines = practice.crisisLines;
      })
      // The sheet is a native modal, which would draw above the Lock screen.
      .addCase(appStateChanged, (state, { payload: { appState } }) => {
        if (appState === 'background') {
          state.isSheetOpen = false;
        }
      });
  },
  selectors: {
    selectCrisisLines: ({ practiceLines }) =>
      practiceLines.length > 0 ? practiceLines : DEFAULT_CRISIS_LINES,
    selectIsCrisisSheetOpen: state => state.isSheetOpen,
  },
});

export const crisisReducer = crisisSlice.reducer;
export const { crisisSheetOpened, crisisSheetClosed } = crisisSlice.actions;
export const { selectCrisisLines, selectIsCrisisSheetOpen } = crisisSlice.selectors;

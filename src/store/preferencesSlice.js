import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system' },
  reducers: {
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
  },
  selectors: {
    selectAppearance: state => state.appearance,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { appearanceChanged } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;

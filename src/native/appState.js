import { AppState } from 'react-native';

// iOS reports 'unknown' until the scene has connected.
function normalizeState(state) {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appState = {
  getCurrentState() {
    return normalizeState(AppState.currentState);
  },

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};

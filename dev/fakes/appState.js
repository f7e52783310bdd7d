import { createEmitter } from './emitter';

export function createFakeAppState() {
  const changes = createEmitter();
  let currentState = 'active';

  function setAppState(state) {
    currentState = state;
    changes.emit(state);
  }

  return {
    service: { getCurrentState: () => currentState, subscribe: changes.subscribe },
    controls: {
      setAppState,
      /** Follows the iOS event order. */
      goToBackground() {
        setAppState('inactive');
        setAppState('background');
      },
      goToForeground: () => setAppState('active'),
    },
  };
}

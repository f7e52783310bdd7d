import { syncNow } from '../notes';
import { selectIsLocked } from './lockSlice';

export function registerLockListeners(startListening) {
  // On lock because the system may suspend the app next, and on unlock because it may have.
  startListening({
    predicate: (action, state, previousState) =>
      selectIsLocked(state) !== selectIsLocked(previousState),
    effect: (action, { dispatch }) => dispatch(syncNow()),
  });
}

import { selectIsOnline } from '../connectivitySlice';
import { selectIsLocked } from '../lock/lockSlice';
import { prefetchDay } from './cacheThunks';

function canPrefetch(state) {
  return !selectIsLocked(state) && selectIsOnline(state);
}

export function registerCacheListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) => canPrefetch(state) && !canPrefetch(previousState),
    effect: (action, { dispatch }) => dispatch(prefetchDay()),
  });
}

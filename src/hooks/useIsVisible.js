import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsLocked } from '../store/lock/lockSlice';

/** True while the screen is on top and the app is unlocked. */
export function useIsVisible() {
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);
  return isFocused && !isLocked;
}

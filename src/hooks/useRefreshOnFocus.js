import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/connectivitySlice';
import { selectIsLocked } from '../store/lock/lockSlice';

/** Calls `refresh` whenever the screen comes into view, and when the connection changes. */
export function useRefreshOnFocus(refresh) {
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (isFocused && !isLocked) {
      refresh();
    }
  }, [refresh, isFocused, isLocked, isOnline]);
}

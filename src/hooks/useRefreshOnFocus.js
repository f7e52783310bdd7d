import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/connectivitySlice';
import { useIsVisible } from './useIsVisible';

/** Calls `refresh` whenever the screen comes into view, and when the connection changes. */
export function useRefreshOnFocus(refresh) {
  const isVisible = useIsVisible();
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (isVisible) {
      refresh();
    }
  }, [refresh, isVisible, isOnline]);
}

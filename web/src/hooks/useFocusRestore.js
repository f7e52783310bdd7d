import { useLayoutEffect } from 'react';

/**
 * Returns focus to the control that opened a modal. Mantine does this when `opened` turns false,
 * but not when an open modal is unmounted.
 */
export function useFocusRestore() {
  useLayoutEffect(() => {
    const opener = document.activeElement;
    return () => {
      const target = opener.isConnected ? opener : document.querySelector('main');
      target?.focus({ preventScroll: true });
    };
  }, []);
}

import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Longer than a double tap, and too short to read the next screen.
const DOUBLE_TAP_TIMEOUT_MS = 400;

const DoubleTapContext = createContext(() => {});

/**
 * Absorbs the second tap of a double tap. A pressed button is often replaced by another at the
 * same position, such as Start recording by Stop, or Continue by Approve.
 */
export function DoubleTapProvider({ children }) {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockNextTap = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) {
      return undefined;
    }
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return (
    <DoubleTapContext value={blockNextTap}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </DoubleTapContext>
  );
}

/** Returns a press handler that calls `onPress` and ignores a second tap straight after it. */
export function useSinglePress(onPress) {
  const blockNextTap = useContext(DoubleTapContext);
  return event => {
    blockNextTap();
    onPress?.(event);
  };
}

import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';

const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME = { colors: DARK_COLORS, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

/** @param {{appearance: 'system' | 'light' | 'dark'}} props */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds a style sheet from the current palette. `createStyles` must be a module constant. */
export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}

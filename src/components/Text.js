import { Text as NativeText, StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { TYPOGRAPHY } from '../theme/tokens';

const HEADING_VARIANTS = ['display', 'heading', 'title', 'section'];
const MUTED_VARIANTS = ['secondary', 'caption', 'overline'];

/** `variant` is a key of `TYPOGRAPHY`, and `color` is a key of the palette. */
export function Text({ variant = 'body', color, isCentered = false, style, ...props }) {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : 2}
      style={[styles[variant], { color: colors[colorName] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });

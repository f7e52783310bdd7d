import { Text as NativeText, StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { TYPOGRAPHY } from '../theme/tokens';

const MAX_FONT_SCALE = 2;
// Larger headings scale less, but each stays larger than body text at MAX_FONT_SCALE.
const MAX_HEADING_SCALES = { display: 1.5, heading: 1.6, title: 1.8, section: 2 };
const MUTED_VARIANTS = ['secondary', 'caption', 'overline'];

/** `variant` is a key of `TYPOGRAPHY`, and `color` is a key of the palette. */
export function Text({ variant = 'body', color, isCentered = false, style, ...props }) {
  const { colors } = useTheme();
  const isHeading = variant in MAX_HEADING_SCALES;
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[colorName] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });

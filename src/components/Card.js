import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeContext';
import { RADIUS, SHADOWS, SPACING } from '../theme/tokens';

export function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

const createStyles = colors =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.card,
    },
  });

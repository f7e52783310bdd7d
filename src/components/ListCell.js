import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeContext';
import { RADIUS } from '../theme/tokens';

/** One row's part of a card, so that the items of a virtualised list join into one card. */
export function ListCell({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    cell: {
      overflow: 'hidden',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  });

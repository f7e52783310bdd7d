import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeContext';
import { RADIUS } from '../theme/tokens';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: 6,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    fill: { height: '100%', backgroundColor: colors.primary },
  });

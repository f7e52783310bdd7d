import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { formatOffset } from '../../utils/transcript';

/** One line with its time. `children` go below the text. */
export function TranscriptLine({ line, isMuted = false, trailing, style, children }) {
  const isInterruption = line.inputType === 'interruption';
  const textColor = isMuted ? 'textSecondary' : 'text';
  return (
    <View style={[styles.row, style]}>
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.time}>
        {line.inputType === 'typed' ? 'Typed' : formatOffset(line.offsetMs)}
      </Text>
      <View style={styles.content}>
        {isInterruption ? (
          <Text variant="label" color="warning" style={styles.interruption}>
            {line.text}
          </Text>
        ) : (
          <Text color={textColor}>{line.text}</Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  time: { minWidth: 44, lineHeight: 22, fontVariant: ['tabular-nums'] },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  interruption: { lineHeight: 22 },
});

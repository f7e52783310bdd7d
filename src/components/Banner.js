import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getToneColors } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function Banner({ message, tone = 'warning', icon: Icon, actionLabel, onAction, style }) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  useAnnouncement(tone === 'danger' || tone === 'warning' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: background }, style]}>
      {Icon && <Icon size={18} color={foreground} />}
      <View style={styles.content}>
        <Text
          variant="label"
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.message, { color: foreground }]}
        >
          {message}
        </Text>
        {onAction && <TextButton label={actionLabel} onPress={onAction} color="text" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: 10 },
});

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { getToneColors } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon: Icon, style }) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {Icon && <Icon size={13} color={foreground} strokeWidth={2.5} />}
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.6}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 16,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { SPACING } from '../theme/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({
  leading,
  icon,
  tone,
  title,
  subtitle,
  badge,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  accessibilityLabel,
}) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} aria-label={accessibilityLabel} style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // The badge moves below the text instead of making the text wrap.
  text: { flexGrow: 1, flexShrink: 1, minWidth: 120 },
  badge: { maxWidth: '100%' },
});

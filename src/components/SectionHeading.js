import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Badge } from './Badge';
import { Text } from './Text';

export function SectionHeading({ title, count, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.heading}>
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        {count > 0 && <Badge label={String(count)} tone="primary" />}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});

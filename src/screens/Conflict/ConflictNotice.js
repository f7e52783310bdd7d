import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

export function ConflictNotice({ icon, title, message }) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone="warning" />
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});

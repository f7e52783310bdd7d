import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxl, paddingHorizontal: 20 },
});

import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { formatTime } from '../../utils/dates';

const STATUS_BADGES = {
  scheduled: { label: 'Scheduled', tone: 'neutral' },
  inProgress: { label: 'In progress', tone: 'primary' },
  done: { label: 'Done', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'warning' },
};

export function AppointmentRow({ appointment: { client, startsAt, type, status }, onPress }) {
  const time = formatTime(startsAt);
  const [clockTime, period] = time.split(' ');
  const badge = STATUS_BADGES[status];
  return (
    <ListRow
      leading={
        <View style={styles.leading}>
          <View style={styles.time}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.1} style={styles.clockTime}>
              {clockTime}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.1}>
              {period}
            </Text>
          </View>
          <Avatar name={client.fullName} />
        </View>
      }
      title={client.fullName}
      subtitle={type}
      badge={<Badge {...badge} />}
      hasChevron={false}
      accessibilityLabel={[client.fullName, time, type, badge.label].join(', ')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  time: { minWidth: 44, alignItems: 'flex-end' },
  clockTime: { fontSize: 14, lineHeight: 18 },
});

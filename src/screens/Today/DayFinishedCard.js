import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatCount } from '../../utils/plural';
import { countUnstartedAppointments } from './schedule';

function describeRemainingWork(openNoteCount, unstartedCount) {
  if (openNoteCount > 0) {
    return `${formatCount(openNoteCount, 'note')} left to finish.`;
  }
  if (unstartedCount > 0) {
    return `${formatCount(unstartedCount, 'session has', 'sessions have')} no notes. Tap one below to add them.`;
  }
  return 'Your notes are up to date.';
}

export function DayFinishedCard({ appointments, openNoteCount }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={CircleCheck} tone="success" size={52} />
      <View style={styles.text}>
        <Text variant="title">No more sessions today</Text>
        <Text color="textSecondary">
          {describeRemainingWork(openNoteCount, countUnstartedAppointments(appointments))}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { formatDayAndTime } from '../../utils/dates';
import { getNoteRoute } from './schedule';

const NEXT_STEP_BADGES = {
  resolve: { label: 'Couldn’t send', tone: 'danger' },
  risk: { label: 'Needs rating', tone: 'warning' },
  summary: { label: 'Needs summary', tone: 'warning' },
  review: { label: 'Draft ready', tone: 'primary' },
};

export function NoteRow({ note, now }) {
  const navigation = useNavigation();
  const { client, startsAt } = note.appointment;
  const badge = NEXT_STEP_BADGES[note.nextStep];
  const details = [formatDayAndTime(startsAt, now)];
  if (note.isOnPhoneOnly) {
    details.push('On this phone only');
  }
  return (
    <ListRow
      leading={<Avatar name={client.fullName} />}
      title={client.fullName}
      subtitle={details.join('\n')}
      badge={<Badge {...badge} />}
      accessibilityLabel={[client.fullName, ...details, badge.label].join(', ')}
      onPress={() => navigation.navigate(...getNoteRoute(note))}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatDayAndTime } from '../../utils/dates';
import { getNoteRoute } from './schedule';
import { SessionCardHeading } from './SessionCardHeading';

export function UnfinishedSessionCard({ note, now }) {
  const navigation = useNavigation();
  const { client, startsAt, type } = note.appointment;
  return (
    <Card>
      <SessionCardHeading
        overline="Unfinished session"
        overlineColor="warning"
        client={client}
        detail={`${formatDayAndTime(startsAt, now)} · ${type}`}
      />
      <Text color="textSecondary">
        {note.isOnPhoneOnly
          ? 'What you have so far is saved on this phone only.'
          : 'What you have so far is saved.'}
      </Text>
      <Button
        label="Resume or finish"
        icon={Play}
        variant="tonal"
        onPress={() => navigation.navigate(...getNoteRoute(note))}
      />
    </Card>
  );
}

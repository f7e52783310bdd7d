import PenLine from 'lucide-react-native/icons/pen-line';

import { Button } from '../../components/Button';
import { ConsentRow } from '../../components/ConsentRow';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { BlockerNotice } from './BlockerNotice';

export function BlockedView({ header, capture: { appointment, readiness }, onChangeMode }) {
  const { blocker, consents, now } = readiness;
  const isChecking = blocker === 'checking';
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Type notes"
          icon={PenLine}
          variant={isChecking ? 'tonal' : 'filled'}
          onPress={() => onChangeMode('typing')}
        />
      }
    >
      {isChecking ? (
        <Skeleton hasHero rowCount={2} />
      ) : (
        <BlockerNotice readiness={readiness} client={appointment.client} />
      )}
      {blocker === 'noConsent' && (
        <ListCard>
          <ConsentRow kind="recording" consents={consents} now={now} />
          <ConsentRow kind="aiProcessing" consents={consents} now={now} />
        </ListCard>
      )}
    </Screen>
  );
}

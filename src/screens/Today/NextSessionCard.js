import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { selectClientFile } from '../../store/cache/cacheSlice';
import { refreshStaleClientFile } from '../../store/cache/cacheThunks';
import { hasValidConsent } from '../../utils/consents';
import { formatTimeRange } from '../../utils/dates';
import { LastSessionPanel } from './LastSessionPanel';
import { describeTimeUntil } from './schedule';
import { SessionCardHeading } from './SessionCardHeading';

// Above zero because each fetch is an audited view of the client's file.
const CONSENT_MAX_AGE_MS = 60000;

function ConsentBadge({ isValid, validLabel, invalidLabel }) {
  return isValid ? (
    <Badge label={validLabel} tone="success" icon={Check} />
  ) : (
    <Badge label={invalidLabel} tone="warning" icon={X} />
  );
}

export function NextSessionCard({ appointment, now }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { client, startsAt, endsAt, type } = appointment;
  const clientFile = useSelector(state => selectClientFile(state, client.id));
  const hasConsent = kind => hasValidConsent(clientFile.consents, kind, now);
  const lastSummary = clientFile?.summaries[0];

  const refreshConsents = useCallback(
    () => dispatch(refreshStaleClientFile(client.id, CONSENT_MAX_AGE_MS)),
    [dispatch, client.id],
  );
  useRefreshOnFocus(refreshConsents);

  return (
    <Card>
      <SessionCardHeading
        overline={`Next session · ${describeTimeUntil(startsAt, now)}`}
        client={client}
        detail={`${formatTimeRange(startsAt, endsAt)} · ${type}`}
      />
      {clientFile && (
        <View style={styles.badges}>
          <ConsentBadge
            isValid={hasConsent('recording')}
            validLabel="Can record"
            invalidLabel="No recording consent"
          />
          <ConsentBadge
            isValid={hasConsent('aiProcessing')}
            validLabel="Can draft"
            invalidLabel="No drafting consent"
          />
        </View>
      )}
      {lastSummary && <LastSessionPanel summary={lastSummary} />}
      <Button
        label="Start session"
        icon={clientFile && !hasConsent('recording') ? PenLine : Mic}
        onPress={() => navigation.navigate('Capture', { appointment })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { isConnectionError } from '../../api/client';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { selectAddendumText } from '../../store/notes';
import { SPACING } from '../../theme/tokens';
import { formatDate, formatTime } from '../../utils/dates';
import { getRatingLabel, getRatingTone } from '../../utils/risk';
import { SECTIONS } from '../../utils/sections';
import { RiskRecord } from '../Session/RiskRecord';
import { useSummary } from './useSummary';

function formatTimestamp(date) {
  return `${formatDate(date)}, ${formatTime(date)}`;
}

export function SummaryScreen({ route, navigation }) {
  const { summary, error, reloadSummary } = useSummary(route.params);
  const hasUnsentAddendum = useSelector(
    state => selectAddendumText(state, route.params.noteId) !== '',
  );

  if (!summary) {
    return (
      <Screen header={<Header title="Summary" onBack={navigation.goBack} />}>
        {error ? (
          <ErrorState
            title={
              isConnectionError(error)
                ? 'This summary needs a connection'
                : 'This summary didn’t load'
            }
            message="It’s safe in the client’s record. Try again in a moment."
            onRetry={reloadSummary}
          />
        ) : (
          <Skeleton rowCount={5} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={summary.client.fullName}
          subtitle={`${formatDate(summary.sessionStartsAt)} · ${summary.appointmentType}`}
          onBack={navigation.goBack}
          trailing={<Badge label="Read-only" icon={Lock} />}
        />
      }
      footer={
        <Button
          label={hasUnsentAddendum ? 'Continue addendum' : 'Add an addendum'}
          icon={hasUnsentAddendum ? PenLine : Plus}
          variant="tonal"
          onPress={() => navigation.navigate('Addendum', route.params)}
        />
      }
    >
      {error && (
        <Banner
          icon={CloudOff}
          message="This is the copy on your phone. Newer addenda may be missing."
          actionLabel="Retry"
          onAction={reloadSummary}
        />
      )}
      <ListCard>
        <ListRow
          icon={BadgeCheck}
          tone="success"
          title={`Approved by ${summary.approvedBy.displayName}`}
          subtitle={formatTimestamp(summary.approvedAt)}
        />
        <ListRow
          icon={summary.isModelDrafted ? Sparkles : PenLine}
          title={summary.isModelDrafted ? 'Drafted by AI' : 'Written by the counsellor'}
          subtitle={summary.isModelDrafted ? 'Reviewed by the counsellor' : 'No AI draft'}
        />
      </ListCard>
      {summary.addenda.length > 0 && (
        <Banner
          tone="primary"
          icon={PenLine}
          message="This summary has been added to. See Addenda below."
        />
      )}
      {SECTIONS.map(section => (
        <ApprovedSection key={section.key} section={section} summary={summary} />
      ))}
      {summary.addenda.length > 0 && (
        <SectionHeading title="Addenda" count={summary.addenda.length} />
      )}
      {summary.addenda.map(addendum => (
        <Card key={addendum.id} style={styles.card}>
          <Text>{addendum.text}</Text>
          <Text variant="secondary">
            {`${addendum.author.displayName} · ${formatTimestamp(addendum.createdAt)}`}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

function ApprovedSection({ section, summary }) {
  const text = summary.sections[section.key].trim();
  const { rating } = summary.riskScreen;
  const isRisk = section.key === 'risk';
  return (
    <Card style={styles.card}>
      <SectionHeading
        title={section.label}
        trailing={isRisk && <Badge label={getRatingLabel(rating)} tone={getRatingTone(rating)} />}
        style={styles.heading}
      />
      {isRisk && <RiskRecord riskScreen={summary.riskScreen} />}
      {text !== '' && <Text>{text}</Text>}
      {text === '' && !isRisk && <Text color="textSecondary">Nothing written.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, heading: { minHeight: 0 } });

import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RatingBadge } from '../../components/RatingBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { formatDay } from '../../utils/dates';
import { formatCount } from '../../utils/plural';
import { SECTIONS } from '../../utils/sections';
import { RatingsPlot } from './RatingsPlot';

function getExcerpt(sections) {
  return SECTIONS.map(({ key }) => sections[key].trim()).find(text => text !== '');
}

function describeApproval({ approvedBy, addenda }) {
  const approval = `Approved by ${approvedBy.displayName}`;
  return addenda.length > 0
    ? `${approval} · ${formatCount(addenda.length, 'addendum', 'addenda')}`
    : approval;
}

function SummaryCard({ summary, now, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="section" role="none">
            {formatDay(summary.sessionStartsAt, now)}
          </Text>
          <RatingBadge rating={summary.riskScreen.rating} />
        </View>
        <Text numberOfLines={2}>{getExcerpt(summary.sections)}</Text>
        <View style={styles.approval}>
          <BadgeCheck size={15} color={colors.textSecondary} />
          <Text variant="secondary" style={styles.approvalText}>
            {describeApproval(summary)}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function SummariesTab({ clientFile: { id: clientId, summaries }, now }) {
  const navigation = useNavigation();

  if (summaries.length === 0) {
    return (
      <EmptyState
        icon={FileText}
        title="No summaries yet"
        message="A summary appears here once you have read and approved it."
      />
    );
  }
  return (
    <>
      {summaries.length > 1 && <RatingsPlot summaries={summaries} />}
      {summaries.map(summary => (
        <SummaryCard
          key={summary.id}
          summary={summary}
          now={now}
          onPress={() => navigation.navigate('Summary', { noteId: summary.id, clientId })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  approval: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  approvalText: { flex: 1 },
});

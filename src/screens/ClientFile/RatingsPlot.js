import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectUser } from '../../store/auth/authSlice';
import { SPACING } from '../../theme/tokens';
import { formatShortDate } from '../../utils/dates';

// As many dated columns as fit on a screen 320 wide.
const MAX_COLUMN_COUNT = 6;

const BARS = {
  none: { label: 'None', height: 8, color: 'primary', opacity: 0.3 },
  low: { label: 'Low', height: 26, color: 'primary', opacity: 0.55 },
  moderate: { label: 'Mod', height: 44, color: 'primary', opacity: 0.85 },
  high: { label: 'High', height: 62, color: 'danger', opacity: 1 },
};

function RatingColumn({ summary: { riskScreen, sessionStartsAt } }) {
  const { colors } = useTheme();
  const { label, height, color, opacity } = BARS[riskScreen.rating];
  const date = formatShortDate(sessionStartsAt);
  return (
    <View accessible role="img" aria-label={`${date}: ${riskScreen.rating}`} style={styles.column}>
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.rating}>
        {label}
      </Text>
      <View style={[styles.bar, { height, opacity, backgroundColor: colors[color] }]} />
      <Text variant="caption" maxFontSizeMultiplier={1.3} isCentered style={styles.date}>
        {date}
      </Text>
    </View>
  );
}

/** Plots the latest ratings of `summaries` (newest first) from oldest to newest. */
export function RatingsPlot({ summaries }) {
  const user = useSelector(selectUser);
  const plottedSummaries = summaries.slice(0, MAX_COLUMN_COUNT).reverse();
  const areOwnRatings = plottedSummaries.every(summary => summary.approvedBy.id === user.id);
  return (
    <Card style={styles.card}>
      <SectionHeading
        title={areOwnRatings ? 'Your risk ratings' : 'Risk ratings'}
        trailing={<Text variant="secondary">Last {plottedSummaries.length} sessions</Text>}
      />
      <View style={styles.columns}>
        {plottedSummaries.map(summary => (
          <RatingColumn key={summary.id} summary={summary} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { width: 34, borderRadius: 7 },
  rating: { fontSize: 11, fontWeight: '700' },
  date: { fontSize: 11 },
});

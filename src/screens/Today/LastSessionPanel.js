import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { RatingBadge } from '../../components/RatingBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { queueViewEvent } from '../../store/notes';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { formatShortDate } from '../../utils/dates';
import { formatCount } from '../../utils/plural';

/** Collapsed at first, because the client may be able to see the phone. */
export function LastSessionPanel({ summary }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function toggleExpanded() {
    if (!isExpanded) {
      dispatch(queueViewEvent({ entity: 'note', entityId: summary.id }));
    }
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.panel}>
      <Touchable aria-expanded={isExpanded} onPress={toggleExpanded} style={styles.toggle}>
        <History size={16} color={colors.textSecondary} />
        <Text variant="label" style={styles.label}>
          Last session, {formatShortDate(summary.sessionStartsAt)}
        </Text>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <View style={styles.planHeading}>
            <Text variant="overline">Plan</Text>
            <RatingBadge rating={summary.riskScreen.rating} />
          </View>
          <Text>{summary.sections.plan.trim() || 'No plan was recorded.'}</Text>
          {summary.addenda.length > 0 && (
            <Text variant="secondary">
              {formatCount(summary.addenda.length, 'addendum', 'addenda')} in the client file
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    panel: { borderRadius: RADIUS.input, backgroundColor: colors.background },
    toggle: {
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
    },
    label: { flex: 1, fontSize: 14 },
    details: { gap: SPACING.xs, padding: SPACING.md, paddingTop: 0 },
    planHeading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });

import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { RatingBadge } from '../../components/RatingBadge';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { areRiskScreensEqual } from '../../services/sync/localNote';
import { SPACING } from '../../theme/tokens';
import { SECTIONS } from '../../utils/sections';
import { RiskRecord } from '../Session/RiskRecord';

function listParts(note, comparedNote) {
  const sectionParts = SECTIONS.map(({ key, label }) => ({
    title: label,
    text: note.sections?.[key] ?? '',
    isDifferent:
      Boolean(comparedNote) &&
      (note.sections?.[key] ?? '') !== (comparedNote.sections?.[key] ?? ''),
  })).filter(part => part.text !== '' || (part.isDifferent && note.sections));
  const riskPart = note.riskScreen && {
    title: 'Risk screen',
    riskScreen: note.riskScreen,
    isDifferent:
      Boolean(comparedNote) && !areRiskScreensEqual(note.riskScreen, comparedNote.riskScreen),
  };
  const unsentPart = note.unsentText && { title: 'Still being typed', text: note.unsentText };
  const parts = [...sectionParts, riskPart, unsentPart].filter(Boolean);
  return [...parts.filter(part => part.isDifferent), ...parts.filter(part => !part.isDifferent)];
}

/**
 * A read-only note, up to the heading of its transcript. The parts that differ from
 * `comparedNote` come first, marked with `differenceLabel`.
 */
export function NoteVersion({ note, comparedNote, differenceLabel }) {
  return (
    <>
      {listParts(note, comparedNote).map(({ title, text, riskScreen, isDifferent }) => (
        <Card key={title} style={styles.card}>
          <SectionHeading
            title={title}
            trailing={
              <View style={styles.badges}>
                {riskScreen?.rating && <RatingBadge rating={riskScreen.rating} />}
                {isDifferent && <Badge label={differenceLabel} tone="warning" />}
              </View>
            }
          />
          {riskScreen ? (
            <RiskRecord riskScreen={riskScreen} />
          ) : (
            <Text color={text ? 'text' : 'textSecondary'}>{text || 'Nothing written.'}</Text>
          )}
        </Card>
      ))}
      {note.lines.length > 0 && <SectionHeading title="Transcript" count={note.lines.length} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/plural';
import { getRatingLabel, getRatingTone, isRiskScreenComplete } from '../../utils/risk';
import { MAX_SECTION_LENGTH } from '../../utils/sections';
import { LongTextField } from '../Session/LongTextField';
import { RiskRecord } from '../Session/RiskRecord';
import {
  countSources,
  getDraftedSentences,
  getFlaggedSentences,
  getFlagReason,
} from './generation';

const PLACEHOLDERS = {
  presentingConcerns: 'What the client brought today',
  sessionContent: 'What you talked about',
  interventions: 'What you did or tried',
  risk: 'Add your own notes on risk (optional)',
  plan: 'What happens next',
};

export function SectionCard({ note, section, ...fieldProps }) {
  const navigation = useNavigation();
  const sentences = getDraftedSentences(note.generation, section.key);
  const sourceCount = countSources(sentences);
  const sourcesLabel = formatCount(sourceCount, 'source');

  const sourcesButton = sourceCount > 0 && (
    <TextButton
      label={sourcesLabel}
      accessibilityLabel={`${sourcesLabel} for ${section.label}`}
      icon={Link}
      style={styles.headingButton}
      isDisabled={fieldProps.isReadOnly}
      onPress={() => navigation.navigate('Sources', { noteId: note.id, section: section.key })}
    />
  );

  return (
    <Card style={styles.card}>
      <SectionHeading title={section.label} trailing={sourcesButton} style={styles.heading} />
      <SectionField note={note} section={section} {...fieldProps} />
      {getFlaggedSentences(sentences, note.sections[section.key]).map((sentence, index) => (
        <Banner
          key={index}
          icon={ScanSearch}
          message={`Check this, ${getFlagReason(sentence)}: “${sentence.text}”`}
        />
      ))}
    </Card>
  );
}

export function RiskSectionCard({ note, section, ...fieldProps }) {
  const navigation = useNavigation();
  const { riskScreen } = note;

  const trailing = (
    <View style={styles.riskActions}>
      {riskScreen?.rating && (
        <Badge label={getRatingLabel(riskScreen.rating)} tone={getRatingTone(riskScreen.rating)} />
      )}
      <TextButton
        label="Change"
        style={styles.headingButton}
        accessibilityLabel="Change the risk screen"
        isDisabled={fieldProps.isReadOnly}
        onPress={() => navigation.navigate('Risk', { noteId: note.id })}
      />
    </View>
  );

  return (
    <Card style={styles.card}>
      <SectionHeading title={section.label} trailing={trailing} style={styles.heading} />
      {!isRiskScreenComplete(riskScreen) && (
        <Banner icon={CircleAlert} message="Finish the risk screen before you approve." />
      )}
      {riskScreen && <RiskRecord riskScreen={riskScreen} />}
      <SectionField note={note} section={section} {...fieldProps} />
    </Card>
  );
}

/** Drafted text reads as prose until it is focused. Other text keeps the look of a field. */
function SectionField({ note, section, isReadOnly, onChangeText }) {
  const isProse = note.generation !== null && section.key !== 'risk';
  return (
    <LongTextField
      label={section.label}
      isLabelHidden
      placeholder={PLACEHOLDERS[section.key]}
      value={note.sections[section.key]}
      onChangeText={onChangeText}
      readOnly={isReadOnly}
      maxLength={MAX_SECTION_LENGTH}
      boxStyle={isProse && styles.proseBox}
      inputStyle={isProse ? styles.proseInput : styles.input}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  heading: { zIndex: 1, minHeight: 0, rowGap: SPACING.xs },
  // The touch target extends into the card's padding instead of adding to its height.
  headingButton: { marginVertical: -10 },
  riskActions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  proseBox: {
    marginHorizontal: -9,
    marginVertical: -6,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
  },
  proseInput: { minHeight: 44, padding: SPACING.sm, paddingTop: SPACING.sm },
  input: { minHeight: 68 },
});

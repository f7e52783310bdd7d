import { useNavigation } from '@react-navigation/native';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';
import { selectLines } from '../../store/notes';
import { SPACING } from '../../theme/tokens';
import { getSectionLabel } from '../../utils/sections';
import { NoteLoader } from '../Session/NoteLoader';
import { TranscriptLine } from '../Session/TranscriptLine';
import {
  getDraftedSentences,
  getFlagReason,
  getSourceContext,
  isSentenceInText,
} from './generation';

const TITLE = 'Sources';

export function SourcesScreen({ route }) {
  return (
    <NoteLoader title={TITLE}>
      {note => <Sources note={note} sectionKey={route.params.section} />}
    </NoteLoader>
  );
}

function Sources({ note, sectionKey }) {
  const navigation = useNavigation();
  const lines = useSelector(state => selectLines(state, note.id));
  return (
    <Screen
      header={
        <Header title={TITLE} subtitle={getSectionLabel(sectionKey)} onBack={navigation.goBack} />
      }
      footer={
        <Button
          label="Read the transcript"
          icon={TextAlignStart}
          variant="tonal"
          onPress={() => navigation.navigate('Transcript', { noteId: note.id })}
        />
      }
    >
      <Text variant="secondary">
        Each sentence cites the highlighted lines. The lines around them help you tell who was
        speaking.
      </Text>
      {getDraftedSentences(note.generation, sectionKey).map((sentence, index) => (
        <SentenceCard
          key={index}
          sentence={sentence}
          lines={lines}
          isInSummary={isSentenceInText(sentence, note.sections[sectionKey])}
        />
      ))}
    </Screen>
  );
}

function SentenceCard({ sentence, lines, isInSummary }) {
  const styles = useStyles(createStyles);
  const flagReason = getFlagReason(sentence);
  return (
    <Card style={styles.card}>
      <View style={styles.sentence}>
        <Text variant="bodyStrong">{sentence.text}</Text>
        {!isInSummary && <Badge label="You changed or removed this" style={styles.badge} />}
        {isInSummary && flagReason && (
          <Banner icon={ScanSearch} message={`Check this, ${flagReason}.`} />
        )}
      </View>
      {getSourceContext(sentence, lines.length).map(
        ({ lineIndex, isSource, isAfterGap }, index) => (
          <View
            key={lineIndex}
            accessible
            role="group"
            aria-label={`${isSource ? 'Source' : 'Nearby line'}: ${lines[lineIndex].text}`}
            style={(index === 0 || isAfterGap) && styles.divided}
          >
            <TranscriptLine
              line={lines[lineIndex]}
              isMuted={!isSource}
              style={[styles.line, isSource && styles.sourceLine]}
            />
          </View>
        ),
      )}
    </Card>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: 'hidden' },
    sentence: { gap: SPACING.sm, padding: SPACING.lg },
    badge: { alignSelf: 'flex-start' },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
    line: { paddingVertical: 9, borderLeftWidth: 3, borderLeftColor: 'transparent' },
    sourceLine: { borderLeftColor: colors.primary, backgroundColor: colors.primaryContainer },
  });

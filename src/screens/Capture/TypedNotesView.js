import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { MAX_LINE_LENGTH } from '../../services/sync/textRules';
import { ActionRow } from '../Session/ActionRow';
import { LongTextField } from '../Session/LongTextField';
import { useDiscardNote } from '../Session/useDiscardNote';

export function TypedNotesView({ header, capture, onChangeMode }) {
  const { note, readiness, hasRecorded, typedText } = capture;
  const confirmDiscard = useDiscardNote(note);
  const canShowRecording = hasRecorded || readiness.blocker === null;

  function handleChangeText(text) {
    // Keeps this view open when the counsellor deletes everything in a reopened note.
    onChangeMode('typing');
    capture.changeTypedText(text);
  }

  const actions = (
    <ActionRow>
      {canShowRecording && (
        <TextButton
          label={hasRecorded ? 'Back to recording' : 'Record instead'}
          icon={Mic}
          onPress={() => onChangeMode('recording')}
        />
      )}
      {note && (
        <TextButton label="Discard" icon={Trash} color="textSecondary" onPress={confirmDiscard} />
      )}
    </ActionRow>
  );

  return (
    <Screen
      header={header}
      footerAccessory={actions}
      footer={<Button label="Continue" trailingIcon={ArrowRight} onPress={capture.finishSession} />}
    >
      <StorageFailureBanner />
      <Card>
        <Text variant="section">Session notes</Text>
        <LongTextField
          label="Session notes"
          isLabelHidden
          placeholder="What came up, what you did, and what you agreed"
          value={typedText}
          onChangeText={handleChangeText}
          maxLength={MAX_LINE_LENGTH}
          autoFocus={typedText === ''}
          inputStyle={styles.input}
        />
        <Text variant="secondary">
          {hasRecorded && 'These notes are added after the recording. '}
          Saved as you type. Put the client’s own words on a new line, so that you can quote them.
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 220 } });

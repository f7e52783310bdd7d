import { useNavigation } from '@react-navigation/native';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { MAX_LINE_LENGTH, sanitizeText } from '../../services/sync/textRules';
import { appendLine, saveUnsentText } from '../../store/notes';
import { getFirstName } from '../../utils/names';
import { ActionRow } from '../Session/ActionRow';
import { LongTextField } from '../Session/LongTextField';

/** Adds a typed line to the transcript and attaches it as a quote. */
export function TypedQuoteForm({ note, lines, onAttach, onShowTranscript }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [error, setError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const firstName = getFirstName(note.appointment.client.fullName);

  function handleChangeText(text) {
    setError(null);
    dispatch(saveUnsentText({ noteId: note.id, text }));
  }

  async function attachQuote() {
    const line = {
      text: sanitizeText(note.unsentText).trim(),
      offsetMs: lines.at(-1)?.offsetMs ?? 0,
      inputType: 'typed',
    };
    if (line.text === '') {
      setError(`Type what ${firstName} said first.`);
      return;
    }
    setIsSaving(true);
    try {
      await dispatch(appendLine({ noteId: note.id, ...line }));
    } catch {
      setIsSaving(false);
      setError('The transcript is full, so this can’t be added.');
      return;
    }
    onAttach({ lineIndex: lines.length, text: line.text });
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title="Type a quote" onBack={navigation.goBack} />}
      footerAccessory={
        lines.length > 0 && (
          <ActionRow>
            <TextButton
              label="Choose from the transcript"
              icon={TextAlignStart}
              onPress={onShowTranscript}
            />
          </ActionRow>
        )
      }
      footer={<Button label="Attach quote" isLoading={isSaving} onPress={attachQuote} />}
    >
      <StorageFailureBanner />
      <Card>
        <LongTextField
          label={`What ${firstName} said`}
          value={note.unsentText}
          onChangeText={handleChangeText}
          maxLength={MAX_LINE_LENGTH}
          error={error}
          autoFocus
        />
        <Text variant="secondary">
          For words that were misheard, or said after you stopped. They’re added to the transcript,
          and the summary shows that you typed them.
        </Text>
      </Card>
    </Screen>
  );
}

import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { TextButton } from '../../components/TextButton';
import { VirtualListCard } from '../../components/VirtualListCard';
import { selectLines, selectOwnNote } from '../../store/notes';
import { SPACING } from '../../theme/tokens';
import { ActionRow } from '../Session/ActionRow';
import { describeSession } from '../Session/describeSession';
import { NoteUnavailable } from '../Session/NoteUnavailable';
import { TranscriptLine } from '../Session/TranscriptLine';
import { ConflictNotice } from './ConflictNotice';
import { describeConflict } from './describeConflict';
import { NoteVersion } from './NoteVersion';
import { OtherNoteStatus } from './OtherNoteStatus';
import { useChooseResolution } from './useChooseResolution';
import { useOtherNote } from './useOtherNote';

const TITLE = 'Choose what to keep';

const VERSION_OPTIONS = [
  { value: 'local', label: 'This phone' },
  { value: 'other', label: 'Other version' },
];

export function ConflictScreen() {
  const { noteId } = useRoute().params;
  const note = useSelector(state => selectOwnNote(state, noteId));
  const chooseResolution = useChooseResolution();

  // The refusal is gone between a choice and the navigation that follows it.
  return note?.refusal ? (
    <Conflict note={note} onChoose={chooseResolution} />
  ) : (
    <NoteUnavailable title={TITLE} />
  );
}

function getComparison(note, otherNote, isOtherSelected) {
  if (otherNote) {
    return { comparedNote: isOtherSelected ? note : otherNote, differenceLabel: 'Differs' };
  }
  const isOnServer = note.confirmed.version > 0;
  return { comparedNote: isOnServer ? note.confirmed : null, differenceLabel: 'Not sent' };
}

function Conflict({ note, onChoose }) {
  const navigation = useNavigation();
  const lines = useSelector(state => selectLines(state, note.id));
  const { otherNote, error, reload, hasOtherNote } = useOtherNote(note);
  const [selectedVersion, setSelectedVersion] = useState('local');

  const { choices, ...notice } = describeConflict({ note, lines, otherNote });
  const [mainChoice, ...otherChoices] = choices;
  const isOtherSelected = hasOtherNote && selectedVersion === 'other';
  const shownNote = isOtherSelected ? otherNote : { ...note, lines };
  const shownLines = shownNote?.lines ?? [];

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={TITLE}
          subtitle={describeSession(note.appointment)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={mainChoice.label}
          isDisabled={mainChoice.isDisabled}
          onPress={() => onChoose(mainChoice)}
        />
      }
      footerAccessory={
        otherChoices.length > 0 && (
          <ActionRow>
            {otherChoices.map(choice => (
              <TextButton
                key={choice.label}
                label={choice.label}
                icon={choice.icon}
                color={choice.color}
                isDisabled={choice.isDisabled}
                onPress={() => onChoose(choice)}
              />
            ))}
          </ActionRow>
        )
      }
    >
      <VirtualListCard
        data={shownLines}
        renderRow={line => <TranscriptLine line={line} />}
        ListHeaderComponent={
          <View style={styles.overview}>
            <StorageFailureBanner />
            <ConflictNotice {...notice} />
            {hasOtherNote && (
              <SegmentedControl
                label="Version"
                options={VERSION_OPTIONS}
                value={selectedVersion}
                onChange={setSelectedVersion}
                isOnBackground
              />
            )}
            {hasOtherNote && !otherNote && (
              <OtherNoteStatus error={error} isSelected={isOtherSelected} onRetry={reload} />
            )}
            {shownNote && (
              <NoteVersion note={shownNote} {...getComparison(note, otherNote, isOtherSelected)} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.md, paddingBottom: SPACING.sm } });

import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme/tokens';
import { ActionRow } from '../Session/ActionRow';
import { useDiscardNote } from '../Session/useDiscardNote';
import { BlockerNotice } from './BlockerNotice';
import { LiveTranscript } from './LiveTranscript';
import { getRecordingNotices } from './recordingNotices';
import { TimerCard } from './TimerCard';

export function RecordingView({
  header,
  capture,
  isAtLimit,
  isTranscriptHidden,
  onToggleTranscript,
  onChangeMode,
}) {
  const navigation = useNavigation();
  const { appointment, note, lines, readiness, recording, hasRecorded } = capture;
  const confirmDiscard = useDiscardNote(note);
  // A recording that was reopened has no controller yet, and shows as paused.
  const status = recording.status === 'ready' && hasRecorded ? 'paused' : recording.status;
  const isBlocked = status === 'paused' && ![null, 'checking'].includes(readiness.blocker);

  // The client may have withdrawn consent, so the microphone goes off before the question.
  function pauseAndDiscard() {
    recording.pause();
    confirmDiscard();
  }

  function pauseAndType() {
    recording.pause();
    onChangeMode('typing');
  }

  function renderButtons() {
    if (isAtLimit) {
      const openRiskScreen = () => navigation.replace('Risk', { noteId: note.id });
      return <Button label="Continue" trailingIcon={ArrowRight} onPress={openRiskScreen} />;
    }
    if (status === 'ready') {
      return <Button label="Start recording" icon={Mic} onPress={capture.startRecording} />;
    }
    const isPaused = status === 'paused';
    const isStopping = status === 'stopping' || status === 'stopped';
    return (
      <>
        {isPaused ? (
          <Button
            label="Resume"
            icon={Mic}
            isDisabled={readiness.blocker !== null}
            onPress={capture.startRecording}
            style={styles.button}
          />
        ) : (
          <Button
            label="Pause"
            icon={Pause}
            variant="tonal"
            isDisabled={isStopping}
            onPress={recording.pause}
            style={styles.button}
          />
        )}
        <Button
          label="Stop"
          icon={Square}
          variant={isPaused && !isBlocked ? 'tonal' : 'filled'}
          isLoading={isStopping}
          onPress={capture.finishSession}
          style={styles.button}
        />
      </>
    );
  }

  const actions = (
    <ActionRow>
      <TextButton
        label={capture.typedText === '' ? 'Type notes' : 'Your typed notes'}
        icon={PenLine}
        onPress={pauseAndType}
      />
      {hasRecorded && (
        <TextButton
          label="Stop and discard"
          icon={Trash}
          color="textSecondary"
          onPress={pauseAndDiscard}
        />
      )}
    </ActionRow>
  );

  return (
    <Screen header={header} footerAccessory={isAtLimit ? null : actions} footer={renderButtons()}>
      <StorageFailureBanner />
      {getRecordingNotices({ recording, note, isAtLimit }).map(notice => (
        <Banner key={notice.message} {...notice} />
      ))}
      {isBlocked && <BlockerNotice readiness={readiness} client={appointment.client} />}
      <TimerCard status={status} signal={recording.signal} elapsedMs={recording.elapsedMs} />
      <LiveTranscript
        note={note}
        lines={lines}
        partial={recording.partial}
        isHidden={isTranscriptHidden}
        onToggleHidden={onToggleTranscript}
        status={status}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps both buttons on one row, and at one width, on a narrow phone.
  button: { minWidth: 104, paddingHorizontal: SPACING.xs },
});

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState } from 'react';

import { useShowDialog } from '../../context/DialogContext';
import { MAX_RECORDING_MS } from '../../services/recording/recordingController';
import { formatTime } from '../../utils/dates';
import { NoteUnavailable } from '../Session/NoteUnavailable';
import { SessionHeader } from '../Session/SessionHeader';
import { BlockedView } from './BlockedView';
import { RecordingView } from './RecordingView';
import { TypedNotesView } from './TypedNotesView';
import { useCapture } from './useCapture';

export function CaptureScreen({ route, navigation }) {
  const capture = useCapture(route.params);
  const { appointment, note, recording, readiness, hasRecorded, isNoteFinished, typedText } =
    capture;
  const [chosenMode, setChosenMode] = useState(null);
  const [isTranscriptHidden, setIsTranscriptHidden] = useState(false);
  const isAtLimit = recording.status === 'stopped' && recording.elapsedMs >= MAX_RECORDING_MS;

  useLeaveConfirmation(recording.status === 'listening');

  // At the time limit the client may be in the room, so the risk screen waits for a tap.
  useEffect(() => {
    if (isNoteFinished && !isAtLimit) {
      navigation.replace('Risk', { noteId: note.id });
    }
  }, [isNoteFinished, isAtLimit, navigation, note?.id]);

  if (capture.isNoteUnavailable) {
    return <NoteUnavailable title={appointment.client.fullName} {...capture.loadState} />;
  }

  const header = (
    <SessionHeader
      step="Session"
      title={appointment.client.fullName}
      subtitle={`${appointment.type} · ${formatTime(appointment.startsAt)}`}
    />
  );
  const mode = chosenMode ?? (typedText === '' ? 'recording' : 'typing');
  const viewProps = { header, capture, onChangeMode: setChosenMode };

  if (mode === 'typing') {
    return <TypedNotesView {...viewProps} />;
  }
  if (readiness.blocker && !hasRecorded) {
    return <BlockedView {...viewProps} />;
  }
  return (
    <RecordingView
      {...viewProps}
      isAtLimit={isAtLimit}
      isTranscriptHidden={isTranscriptHidden}
      onToggleTranscript={() => setIsTranscriptHidden(!isTranscriptHidden)}
    />
  );
}

/** Keeps a stray back gesture from ending a recording unnoticed. */
function useLeaveConfirmation(isListening) {
  const navigation = useNavigation();
  const showDialog = useShowDialog();

  usePreventRemove(isListening, async ({ data }) => {
    const isConfirmed = await showDialog({
      icon: Mic,
      tone: 'primary',
      title: 'Pause and leave?',
      message: 'The microphone turns off and everything so far is kept. You can resume from Today.',
      actions: [{ label: 'Pause and leave', value: true }],
      cancelLabel: 'Stay here',
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}

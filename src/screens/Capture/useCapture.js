import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useShowToast } from '../../context/ToastContext';
import { useNote } from '../../hooks/useNote';
import { RESUMED_TEXT } from '../../services/recording/interruptions';
import { selectIsLocked } from '../../store/lock/lockSlice';
import {
  appendLine,
  markRecordingStarted,
  saveCheckpoint,
  saveUnsentText,
  selectLines,
  startNote,
  stopNote,
} from '../../store/notes';
import { useRecording } from './useRecording';
import { useRecordingReadiness } from './useRecordingReadiness';

/** The state and actions of the capture screen. A note exists only after the first action. */
export function useCapture({ appointment, noteId: initialNoteId }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [noteId, setNoteId] = useState(initialNoteId);
  const { note, ...loadState } = useNote(noteId);
  const lines = useSelector(state => selectLines(state, noteId));
  const readiness = useRecordingReadiness({
    clientId: appointment.client.id,
    recordingStartedAt: note?.recordingStartedAt,
  });
  const isNoteFinished = Boolean(note) && note.state !== 'recording';
  const recording = useRecording({
    initialElapsedMs: Math.max(note?.elapsedMs ?? 0, lines.at(-1)?.offsetMs ?? 0),
    isNoteFinished,
    onLine: saveLine,
    onCheckpoint: (id, checkpoint) =>
      dispatch(saveCheckpoint({ noteId: id, ...checkpoint })).catch(reportSaveError),
  });
  const typedText = note?.unsentText ?? '';

  function ensureNote() {
    const id = dispatch(startNote({ appointment }));
    setNoteId(id);
    return id;
  }

  function reportSaveError() {
    // A last result can arrive after the note was discarded and the screen was left.
    if (navigation.isFocused()) {
      showToast('A line couldn’t be added to the transcript.', { tone: 'danger' });
    }
  }

  function saveLine(id, line) {
    dispatch(appendLine({ noteId: id, ...line })).catch(reportSaveError);
  }

  async function startRecording() {
    const isPermitted = await readiness.ensurePermission();
    // The counsellor may have left, or the app may have locked, during the permission prompt.
    if (!isPermitted || !navigation.isFocused() || selectIsLocked(store.getState())) {
      return;
    }
    const id = ensureNote();
    if (recording.status === 'ready' && lines.at(-1)?.inputType === 'speech') {
      saveLine(id, {
        text: RESUMED_TEXT,
        offsetMs: recording.elapsedMs,
        inputType: 'interruption',
      });
    }
    dispatch(markRecordingStarted(id));
    await recording.start(id);
  }

  function closeTranscript() {
    const id = ensureNote();
    for (const paragraph of typedText.split('\n')) {
      saveLine(id, { text: paragraph.trim(), offsetMs: recording.elapsedMs, inputType: 'typed' });
    }
    dispatch(stopNote(id));
  }

  // The controller reaches 'stopped' after its last line, from a tap or at the time limit.
  const handleStopped = useEffectEvent(closeTranscript);
  useEffect(() => {
    if (recording.status === 'stopped') {
      handleStopped();
    }
  }, [recording.status]);

  // The consent refetch can finish after the counsellor has started.
  const handleConsentMissing = useEffectEvent(recording.pause);
  useEffect(() => {
    if (readiness.blocker === 'noConsent') {
      handleConsentMissing();
    }
  }, [readiness.blocker, recording.status]);

  return {
    appointment,
    note,
    isNoteUnavailable: Boolean(noteId) && !note,
    isNoteFinished,
    loadState,
    lines,
    readiness,
    recording,
    typedText,
    hasRecorded: Boolean(note?.recordingStartedAt),
    startRecording,
    changeTypedText: text => dispatch(saveUnsentText({ noteId: ensureNote(), text })),
    finishSession: () => (recording.status === 'ready' ? closeTranscript() : recording.stop()),
  };
}

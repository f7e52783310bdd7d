import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import {
  createRecordingController,
  createRecordingState,
} from '../../services/recording/recordingController';
import { recordingActivityChanged } from '../../store/recordingSlice';

/** Connects a recording controller to the store for as long as the screen is mounted. */
export function useRecording({ initialElapsedMs, isNoteFinished, onLine, onCheckpoint }) {
  const dispatch = useDispatch();
  const { recognizer, appState, keepAwake } = useServices();
  const controllerRef = useRef(null);
  const [liveState, setLiveState] = useState(null);
  const state = liveState ?? createRecordingState(initialElapsedMs);

  // A deferred sign-out runs once this is false, so it stays true until the transcript is closed.
  const isActive = state.status !== 'ready' && !isNoteFinished;
  useEffect(() => {
    dispatch(recordingActivityChanged(isActive));
  }, [dispatch, isActive]);

  useEffect(
    () => () => {
      controllerRef.current?.dispose().then(() => dispatch(recordingActivityChanged(false)));
    },
    [dispatch],
  );

  function createController(noteId) {
    const controller = createRecordingController({
      recognizer,
      appState,
      keepAwake,
      initialElapsedMs,
      onChange: setLiveState,
      onLine: line => onLine(noteId, line),
      onCheckpoint: partial =>
        onCheckpoint(noteId, {
          partialText: partial?.text ?? '',
          offsetMs: partial?.offsetMs ?? 0,
          elapsedMs: controller.getElapsedMs(),
        }),
    });
    return controller;
  }

  return {
    ...state,
    start(noteId) {
      controllerRef.current ??= createController(noteId);
      return controllerRef.current.start();
    },
    pause: () => controllerRef.current?.pause(),
    stop: () => controllerRef.current?.stop(),
  };
}

import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import {
  createRecordingController,
  createRecordingState,
} from '../../services/recording/recordingController';
import { recordingStatusChanged } from '../../store/recording';

const STORE_STATUSES = {
  ready: 'idle',
  listening: 'listening',
  paused: 'paused',
  stopping: 'paused',
  stopped: 'paused',
};

/** Connects a recording controller to the store for as long as the screen is mounted. */
export function useRecording({ initialElapsedMs, isNoteFinished, onLine, onCheckpoint }) {
  const dispatch = useDispatch();
  const { recognizer, appState, keepAwake } = useServices();
  const controllerRef = useRef(null);
  const [liveState, setLiveState] = useState(null);
  const state = liveState ?? createRecordingState(initialElapsedMs);

  // A deferred sign-out follows 'idle', so the transcript must be closed before it.
  const storeStatus = isNoteFinished ? 'idle' : STORE_STATUSES[state.status];
  useEffect(() => {
    dispatch(recordingStatusChanged(storeStatus));
  }, [dispatch, storeStatus]);

  useEffect(
    () => () => {
      controllerRef.current?.dispose().then(() => dispatch(recordingStatusChanged('idle')));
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

import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import {
  createRecordingController,
  createRecordingState,
} from '../../services/recording/recordingController';
import { saveCheckpoint } from '../../store/notes';
import { recordingStatusChanged } from '../../store/recording';

const STORE_STATUSES = {
  ready: 'idle',
  listening: 'listening',
  paused: 'paused',
  stopping: 'paused',
  stopped: 'paused',
};

/** Connects a recording controller to the store for as long as the screen is mounted. */
export function useRecording({ initialElapsedMs, onLine }) {
  const dispatch = useDispatch();
  const { recognizer, appState, keepAwake } = useServices();
  const controllerRef = useRef(null);
  const [liveState, setLiveState] = useState(null);
  const state = liveState ?? createRecordingState(initialElapsedMs);

  useEffect(() => {
    dispatch(recordingStatusChanged(STORE_STATUSES[state.status]));
  }, [dispatch, state.status]);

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
        dispatch(
          saveCheckpoint({
            noteId,
            partialText: partial?.text ?? '',
            offsetMs: partial?.offsetMs ?? 0,
            elapsedMs: controller.getElapsedMs(),
          }),
        ),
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

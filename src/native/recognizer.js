import { Platform } from 'react-native';

import NativeRecognizer from './specs/NativeRecognizer';

const INTERRUPTION_REASONS = ['call', 'microphoneLost'];
// The dBFS that map to levels 0 and 1, so that room noise is below 0.5 and speech above it.
// Android's VOICE_RECOGNITION source has no gain control and is much quieter than iOS's input.
const DECIBEL_RANGE = Platform.OS === 'ios' ? { min: -65, max: -15 } : { min: -80, max: -35 };

function createChannel() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
  };
}

function convertAmplitudeToLevel(amplitude) {
  const decibels = 20 * Math.log10(amplitude);
  const level = (decibels - DECIBEL_RANGE.min) / (DECIBEL_RANGE.max - DECIBEL_RANGE.min);
  return Math.min(1, Math.max(0, level));
}

// Neither engine promises to repeat a partial as a final, so the last partial is held here until
// it is replaced or known to be final.
function createResultTracker({ emitPartial, emitFinal }) {
  let pendingPartial = null;

  function finalizePendingPartial() {
    const text = pendingPartial?.text;
    pendingPartial = null;
    if (text) {
      emitFinal(text);
    }
  }

  function addResult({ text: rawText, isFinal, startSeconds, endSeconds }) {
    const text = rawText.trim();
    const hasRange = startSeconds !== undefined;

    // Android sends empty results around a phrase, sometimes in place of its final.
    if (!text && !hasRange) {
      if (isFinal) {
        finalizePendingPartial();
      }
      return;
    }
    // On iOS a result for later audio means that the partial will not be revised.
    if (hasRange && pendingPartial && startSeconds >= pendingPartial.endSeconds) {
      finalizePendingPartial();
    }

    if (isFinal && text) {
      pendingPartial = null;
      emitFinal(text);
    } else {
      pendingPartial = { text, endSeconds };
      emitPartial(text);
    }
  }

  return { addResult, finalizePendingPartial };
}

/**
 * Listening ends with the last onFinal, followed by exactly one of: pause() or stop() resolving,
 * onInterruption, onEnd, onError. No result or level follows until the next start().
 */
export function createRecognizer() {
  const partials = createChannel();
  const finals = createChannel();
  const levels = createChannel();
  const interruptions = createChannel();
  const ends = createChannel();
  const errors = createChannel();
  const results = createResultTracker({ emitPartial: partials.emit, emitFinal: finals.emit });
  let status = 'idle';
  let lastCommand = Promise.resolve();

  // The native modules expect start and stop never to overlap.
  function enqueueCommand(command) {
    lastCommand = lastCommand.then(command, command);
    return lastCommand;
  }

  async function startListening() {
    if (status === 'listening') {
      return;
    }
    status = 'listening';
    try {
      await NativeRecognizer.start();
    } catch (error) {
      status = 'idle';
      throw error;
    }
  }

  async function stopListening() {
    if (status === 'idle') {
      return;
    }
    status = 'stopping';
    try {
      await NativeRecognizer.stop();
    } finally {
      status = 'idle';
      results.finalizePendingPartial();
    }
  }

  function handleEnd(reason) {
    if (status !== 'listening') {
      return;
    }
    status = 'idle';
    results.finalizePendingPartial();
    if (reason === 'completed') {
      ends.emit();
    } else if (INTERRUPTION_REASONS.includes(reason)) {
      interruptions.emit(reason);
    } else {
      errors.emit({ code: reason });
    }
  }

  NativeRecognizer.onEnd(handleEnd);
  NativeRecognizer.onResult(result => {
    if (status !== 'idle') {
      results.addResult(result);
    }
  });
  NativeRecognizer.onAmplitude(amplitude => {
    if (status === 'listening') {
      levels.emit(convertAmplitudeToLevel(amplitude));
    }
  });

  return {
    getAvailability: () => NativeRecognizer.getAvailability(),
    downloadModel: () => NativeRecognizer.downloadModel(),
    start: () => enqueueCommand(startListening),
    // Neither engine can resume, so a pause ends the native session and start begins a new one.
    pause: () => enqueueCommand(stopListening),
    stop: () => enqueueCommand(stopListening),
    onPartial: partials.subscribe,
    onFinal: finals.subscribe,
    onLevel: levels.subscribe,
    onInterruption: interruptions.subscribe,
    onEnd: ends.subscribe,
    onError: errors.subscribe,
    onDownloadProgress(listener) {
      const subscription = NativeRecognizer.onDownloadProgress(listener);
      return () => subscription.remove();
    },
  };
}

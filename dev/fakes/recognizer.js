import { createEmitter } from './emitter';
import SESSION_SCRIPT from './sessionScript.json';

const LEVEL_INTERVAL_MS = 100;
const DOWNLOAD_STEP_COUNT = 10;
const DOWNLOAD_STEP_MS = 300;

/**
 * Speaks the scripted session one word at a time, as partials and then a final for each line.
 * With `wordIntervalMs` null it starts no timer, and emits only what its controls are told to.
 */
export function createFakeRecognizer({ wordIntervalMs }) {
  const partial = createEmitter();
  const final = createEmitter();
  const level = createEmitter();
  const downloadProgress = createEmitter();
  const interruption = createEmitter();
  const end = createEmitter();
  const error = createEmitter();

  let availability = 'ready';
  let isListening = false;
  let scriptIntervalMs = wordIntervalMs;
  let lineIndex = 0;
  let spokenWordCount = 0;
  let pendingText = '';
  let timers = [];

  function emitPartial(text) {
    pendingText = text;
    partial.emit(text);
  }

  function emitFinal(text) {
    pendingText = '';
    final.emit(text);
  }

  function finishScriptLine() {
    emitFinal(SESSION_SCRIPT[lineIndex]);
    lineIndex += 1;
    spokenWordCount = 0;
  }

  function speakNextWord() {
    const words = SESSION_SCRIPT[lineIndex]?.split(' ');
    if (!words) {
      return;
    }
    spokenWordCount += 1;
    if (spokenWordCount < words.length) {
      emitPartial(words.slice(0, spokenWordCount).join(' '));
    } else {
      finishScriptLine();
    }
  }

  function restartTimers() {
    timers.forEach(clearInterval);
    timers = [];
    if (isListening && wordIntervalMs !== null) {
      const emitLevel = () => level.emit(pendingText ? 0.3 + Math.random() * 0.6 : 0.05);
      timers.push(setInterval(emitLevel, LEVEL_INTERVAL_MS));
    }
    if (isListening && scriptIntervalMs !== null) {
      timers.push(setInterval(speakNextWord, scriptIntervalMs));
    }
  }

  /** Like the native modules, delivers the unfinished sentence as a final before it stops. */
  function stopListening() {
    if (spokenWordCount > 0) {
      finishScriptLine();
    } else if (pendingText) {
      emitFinal(pendingText);
    }
    isListening = false;
    restartTimers();
  }

  const stopThenEmit = emitter => value => {
    stopListening();
    emitter.emit(value);
  };

  return {
    service: {
      getAvailability: async () => availability,
      async downloadModel() {
        availability = 'downloading';
        for (let step = 1; step <= DOWNLOAD_STEP_COUNT; step += 1) {
          await new Promise(resolve => setTimeout(resolve, wordIntervalMs ? DOWNLOAD_STEP_MS : 0));
          downloadProgress.emit(step / DOWNLOAD_STEP_COUNT);
        }
        availability = 'ready';
      },
      async start() {
        isListening = true;
        restartTimers();
      },
      pause: async () => stopListening(),
      async stop() {
        stopListening();
        lineIndex = 0;
      },
      onPartial: partial.subscribe,
      onFinal: final.subscribe,
      onLevel: level.subscribe,
      onDownloadProgress: downloadProgress.subscribe,
      onInterruption: interruption.subscribe,
      onEnd: end.subscribe,
      onError: error.subscribe,
    },
    controls: {
      emitPartial,
      emitFinal,
      emitLevel: level.emit,
      emitInterruption: stopThenEmit(interruption),
      emitEnd: stopThenEmit(end),
      emitError: stopThenEmit(error),
      isListening: () => isListening,
      setAvailability(value) {
        availability = value;
      },
      setScriptInterval(intervalMs) {
        scriptIntervalMs = intervalMs;
        restartTimers();
      },
      finishScript() {
        while (lineIndex < SESSION_SCRIPT.length) {
          finishScriptLine();
        }
      },
    },
  };
}

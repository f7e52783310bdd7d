import { createRecordingController } from '../recordingController';

const LEVEL_INTERVAL_MS = 100;

/**
 * A controller on a recognizer whose events the test emits one by one, in the
 * order of the platform under test. Needs Jest's fake timers.
 */
export function createRecordingHarness({ initialElapsedMs = 0 } = {}) {
  const listeners = {};
  const createSubscriber = eventName => listener => {
    listeners[eventName] = listener;
    return () => delete listeners[eventName];
  };

  const harness = {
    lines: [],
    checkpoints: [],
    state: null,
    appState: 'active',
    isMicrophoneOn: false,
    isScreenAwake: false,

    emit: (eventName, payload) => listeners[eventName]?.(payload),
    getLineTexts: () => harness.lines.map(line => line.text),
    flushPromises: () => jest.advanceTimersByTimeAsync(0),

    setAppState(appState) {
      harness.appState = appState;
      harness.emit('appState', appState);
    },

    /** Advances the clock while the microphone reports `level`. */
    async playAudio(durationMs, level = 0.05) {
      for (let timeMs = 0; timeMs < durationMs; timeMs += LEVEL_INTERVAL_MS) {
        harness.emit('level', level);
        await jest.advanceTimersByTimeAsync(LEVEL_INTERVAL_MS);
      }
    },

    /** Holds the recognizer's next `method` call until the result is called. */
    deferNextCall(method) {
      let resolveCall;
      const promise = new Promise(resolve => {
        resolveCall = resolve;
      });
      harness.recognizer[method].mockImplementationOnce(async () => {
        await promise;
        harness.isMicrophoneOn = method === 'start';
      });
      return resolveCall;
    },
  };

  const createMethod = isMicrophoneOn =>
    jest.fn(async () => {
      harness.isMicrophoneOn = isMicrophoneOn;
    });

  harness.recognizer = {
    start: createMethod(true),
    pause: createMethod(false),
    stop: createMethod(false),
    onPartial: createSubscriber('partial'),
    onFinal: createSubscriber('final'),
    onLevel: createSubscriber('level'),
    onInterruption: createSubscriber('interruption'),
    onEnd: createSubscriber('end'),
    onError: createSubscriber('error'),
  };

  harness.controller = createRecordingController({
    recognizer: harness.recognizer,
    appState: {
      getCurrentState: () => harness.appState,
      subscribe: createSubscriber('appState'),
    },
    keepAwake: {
      activate: () => (harness.isScreenAwake = true),
      deactivate: () => (harness.isScreenAwake = false),
    },
    initialElapsedMs,
    onLine: line => harness.lines.push(line),
    onCheckpoint: partial => harness.checkpoints.push(partial),
    onChange: state => (harness.state = state),
  });

  return harness;
}

export async function startRecording(options) {
  const harness = createRecordingHarness(options);
  await harness.controller.start();
  return harness;
}

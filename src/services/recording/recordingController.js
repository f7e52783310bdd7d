import { createEngineSupervisor } from './engineSupervisor';
import { INTERRUPTION_TEXTS } from './interruptions';
import { createLineAssembler } from './lineAssembler';
import { createSignalMonitor } from './signalMonitor';
import { createStopwatch } from './stopwatch';

export const LIMIT_WARNING_MS = 115 * 60 * 1000;
export const MAX_RECORDING_MS = 120 * 60 * 1000;
const STALL_RESTART_INTERVAL_MS = 30000;

const TICK_INTERVAL_MS = 500;

/**
 * @typedef {object} RecordingState
 * @property {'ready' | 'listening' | 'paused' | 'stopping' | 'stopped'} status
 * @property {'healthy' | 'silent' | 'stalled'} signal
 * @property {?string} interruptionReason A key of INTERRUPTION_TEXTS.
 * @property {number} elapsedMs Time spent listening, without the pauses.
 * @property {?{text: string, offsetMs: number}} partial
 */

/** @returns {RecordingState} */
export function createRecordingState(elapsedMs) {
  return {
    status: 'ready',
    signal: 'healthy',
    interruptionReason: null,
    elapsedMs,
    partial: null,
  };
}

/**
 * Runs one recording. Only `start` turns the microphone on.
 *
 * `onLine(line)` receives each finished line, `onCheckpoint(partial)` the
 * unfinished one (or null) every few seconds, and `onChange(state)` each RecordingState.
 */
export function createRecordingController({
  recognizer,
  appState,
  keepAwake,
  initialElapsedMs,
  onLine,
  onCheckpoint,
  onChange,
}) {
  let state = createRecordingState(initialElapsedMs);
  let tickTimer = null;
  let lastStallRestartAt = null;
  let isAcceptingResults = false;
  let pendingHalt = null;

  const stopwatch = createStopwatch(initialElapsedMs);
  const signalMonitor = createSignalMonitor();
  const lineAssembler = createLineAssembler({
    getOffsetMs: getElapsedMs,
    onLine,
    onCheckpoint,
    onPartial: partial => setState({ partial }),
  });
  const engine = createEngineSupervisor({
    recognizer,
    onRunEnd: lineAssembler.flushPartial,
    onFailure: pauseFor,
  });

  function getElapsedMs() {
    return Math.min(stopwatch.getElapsedMs(), MAX_RECORDING_MS);
  }

  function setState(changes) {
    state = { ...state, ...changes, elapsedMs: getElapsedMs() };
    onChange(state);
  }

  async function start() {
    await pendingHalt;
    if (state.status !== 'ready' && state.status !== 'paused') {
      return;
    }
    if (getElapsedMs() >= MAX_RECORDING_MS) {
      await stop();
      return;
    }
    isAcceptingResults = true;
    lastStallRestartAt = null;
    signalMonitor.reset();
    stopwatch.start();
    keepAwake.activate();
    tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
    setState({ status: 'listening', interruptionReason: null });
    await engine.start();
    // The app may have left the foreground during the permission prompt.
    handleAppState(appState.getCurrentState());
  }

  async function haltEngine(method) {
    clearInterval(tickTimer);
    stopwatch.pause();
    keepAwake.deactivate();
    // iOS may suspend the app before the recognizer delivers its last final.
    lineAssembler.saveCheckpoint();
    await engine.halt(method);
    isAcceptingResults = false;
  }

  /** Pauses; `interruptionReason` is null when the counsellor asked for it. */
  function pauseFor(interruptionReason) {
    if (state.status === 'listening') {
      pendingHalt = haltEngine('pause').then(() => {
        if (interruptionReason) {
          onLine({
            text: INTERRUPTION_TEXTS[interruptionReason],
            offsetMs: getElapsedMs(),
            inputType: 'interruption',
          });
        }
      });
      setState({ status: 'paused', signal: 'healthy', interruptionReason });
    }
    return pendingHalt;
  }

  function stop() {
    if (state.status !== 'stopping' && state.status !== 'stopped') {
      const halting =
        state.status === 'listening' ? haltEngine('stop') : haltAfterPause(pendingHalt);
      pendingHalt = halting.then(() => setState({ status: 'stopped' }));
      setState({ status: 'stopping', signal: 'healthy' });
    }
    return pendingHalt;
  }

  async function haltAfterPause(pendingPause) {
    if (pendingPause) {
      await pendingPause;
      await engine.halt('stop');
    }
  }

  function handleTick() {
    if (getElapsedMs() >= MAX_RECORDING_MS) {
      stop();
      return;
    }
    const signal = signalMonitor.getSignal();
    setState({ signal });
    if (signal === 'stalled') {
      restartStalledEngine();
    }
  }

  function restartStalledEngine() {
    if (
      lastStallRestartAt === null ||
      Date.now() - lastStallRestartAt >= STALL_RESTART_INTERVAL_MS
    ) {
      lastStallRestartAt = Date.now();
      engine.restart();
    }
  }

  // iOS reports 'inactive' for Control Centre and banners, which do not pause.
  function handleAppState(nextAppState) {
    if (nextAppState === 'background') {
      pauseFor('background');
    }
  }

  function createResultListener(addResult) {
    return text => {
      if (!isAcceptingResults) {
        return;
      }
      if (text !== '') {
        signalMonitor.recordText();
      }
      addResult(text);
    };
  }

  const subscriptions = [
    recognizer.onPartial(createResultListener(lineAssembler.addPartial)),
    recognizer.onFinal(createResultListener(lineAssembler.addFinal)),
    recognizer.onLevel(signalMonitor.recordLevel),
    recognizer.onInterruption(pauseFor),
    appState.subscribe(handleAppState),
  ];

  /** Turns the microphone off, keeps the last sentence, and unsubscribes. */
  async function dispose() {
    pauseFor('navigation');
    await stop();
    engine.dispose();
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return { start, pause: () => pauseFor(null), stop, dispose, getElapsedMs };
}

import { HALT_TIMEOUT_MS } from './engineSupervisor';
import { MAX_RECORDING_MS } from './recordingController';
import { createRecordingHarness, startRecording } from './testing/createRecordingHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('lines', () => {
  test('a line carries the time of its first partial', async () => {
    const recording = await startRecording();
    await recording.playAudio(2000);
    recording.emit('partial', 'I wake');
    await recording.playAudio(1000);

    recording.emit('final', 'I wake at three.');

    expect(recording.lines).toEqual([
      { text: 'I wake at three.', offsetMs: 2000, inputType: 'speech' },
    ]);
  });

  test('iOS: a withdrawn partial does not become a line', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'uh');
    recording.emit('partial', '');

    await recording.controller.stop();

    expect(recording.lines).toEqual([]);
  });

  test('a growing partial is checkpointed within five seconds', async () => {
    const recording = await startRecording();

    for (const text of ['I', 'I wake', 'I wake at', 'I wake at three']) {
      recording.emit('partial', text);
      await recording.playAudio(1200);
    }

    expect(recording.checkpoints).toEqual([{ text: 'I wake at', offsetMs: 0 }]);
  });

  test('a partial that became a line is not checkpointed', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'I wake');
    recording.emit('final', 'I wake at three.');

    await recording.playAudio(5000);

    expect(recording.checkpoints).toEqual([]);
  });
});

describe('the screen', () => {
  test('stays awake while listening', async () => {
    const recording = await startRecording();

    expect(recording.isScreenAwake).toBe(true);
  });

  test.each(['pause', 'stop', 'dispose'])('may sleep after %s', async method => {
    const recording = await startRecording();

    await recording.controller[method]();

    expect(recording.isScreenAwake).toBe(false);
  });
});

describe('pause', () => {
  test('adds no interruption line', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'one moment');

    await recording.controller.pause();

    expect(recording.getLineTexts()).toEqual(['one moment']);
  });

  test('does not count towards the elapsed time', async () => {
    const recording = await startRecording();
    await recording.playAudio(3000);
    await recording.controller.pause();
    await jest.advanceTimersByTimeAsync(600000);

    await recording.controller.start();
    await recording.playAudio(1000);

    expect(recording.state.elapsedMs).toBe(4000);
  });

  test('finishes before an immediate resume starts the recognizer', async () => {
    const recording = await startRecording();
    const resolvePause = recording.deferNextCall('pause');
    recording.controller.pause();
    const resuming = recording.controller.start();
    await recording.flushPromises();

    resolvePause();
    await resuming;

    expect(recording.isMicrophoneOn).toBe(true);
  });
});

describe('stop', () => {
  test('iOS: keeps the final that arrives while the analyzer finishes', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'see you next');
    const resolveStop = recording.deferNextCall('stop');

    const stopping = recording.controller.stop();
    await recording.flushPromises();
    recording.emit('final', 'See you next Tuesday.');
    resolveStop();
    await stopping;

    expect(recording.getLineTexts()).toEqual(['See you next Tuesday.']);
  });

  test('iOS: keeps a volatile result that is never reissued as final', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'see you next');

    await recording.controller.stop();

    expect(recording.getLineTexts()).toEqual(['see you next']);
  });

  test('Android: a final that arrives after the stop is not added twice', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'see you next');
    await recording.controller.stop();

    recording.emit('final', 'See you next.');

    expect(recording.getLineTexts()).toEqual(['see you next']);
  });

  test('completes when the recognizer never answers', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'see you next');
    recording.deferNextCall('stop');

    recording.controller.stop();
    await jest.advanceTimersByTimeAsync(HALT_TIMEOUT_MS);

    expect(recording.state.status).toBe('stopped');
    expect(recording.getLineTexts()).toEqual(['see you next']);
  });

  test('cannot be undone by start', async () => {
    const recording = await startRecording();
    await recording.controller.stop();

    await recording.controller.start();

    expect(recording.isMicrophoneOn).toBe(false);
  });
});

describe('the 120-minute limit', () => {
  test('stops the recording and keeps the last sentence', async () => {
    const recording = await startRecording({
      initialElapsedMs: MAX_RECORDING_MS - 2000,
    });
    recording.emit('partial', 'before we finish');

    await recording.playAudio(2000);

    expect(recording.state.status).toBe('stopped');
    expect(recording.isMicrophoneOn).toBe(false);
    expect(recording.getLineTexts()).toEqual(['before we finish']);
  });

  test('refuses to resume a recording that has reached it', async () => {
    const recording = await startRecording({
      initialElapsedMs: MAX_RECORDING_MS,
    });

    expect(recording.recognizer.start).not.toHaveBeenCalled();
  });
});

describe('dispose', () => {
  test('turns the microphone off and marks the gap', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'and then');

    await recording.controller.dispose();

    expect(recording.isMicrophoneOn).toBe(false);
    expect(recording.getLineTexts()).toEqual(['and then', 'Paused when you left the session']);
  });

  test('turns off a microphone that opens after the timeout', async () => {
    const recording = createRecordingHarness();
    const resolveStart = recording.deferNextCall('start');
    recording.controller.start();
    await recording.flushPromises();
    recording.controller.dispose();
    await jest.advanceTimersByTimeAsync(HALT_TIMEOUT_MS * 3);

    resolveStart();
    await recording.flushPromises();

    expect(recording.isMicrophoneOn).toBe(false);
  });
});

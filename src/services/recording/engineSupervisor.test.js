import { RESTART_DELAYS_MS } from './engineSupervisor';
import { AUDIO_TIMEOUT_MS, SILENCE_WARNING_MS } from './signalMonitor';
import { createRecordingHarness, startRecording } from './testing/createRecordingHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('silence', () => {
  test('iOS: a quiet room shows a notice and keeps listening', async () => {
    const recording = await startRecording();

    await recording.playAudio(SILENCE_WARNING_MS);

    expect(recording.state).toMatchObject({
      status: 'listening',
      signal: 'silent',
    });
  });

  test('Android: repeated no-match endings never end listening', async () => {
    const recording = await startRecording();

    for (let endCount = 0; endCount < 20; endCount += 1) {
      await recording.playAudio(5000);
      recording.emit('end');
    }
    await recording.playAudio(100);

    expect(recording.state.status).toBe('listening');
    expect(recording.isMicrophoneOn).toBe(true);
  });

  test('speech clears the notice', async () => {
    const recording = await startRecording();
    await recording.playAudio(SILENCE_WARNING_MS);

    recording.emit('partial', 'sorry');
    await recording.playAudio(500);

    expect(recording.state.signal).toBe('healthy');
  });
});

describe('an engine that ends by itself', () => {
  test('keeps its partial apart from the next run', async () => {
    const recording = await startRecording();
    recording.emit('partial', 'I was saying');

    recording.emit('end');
    await recording.playAudio(100);
    recording.emit('final', 'That it helps.');

    expect(recording.getLineTexts()).toEqual(['I was saying', 'That it helps.']);
  });

  test('Android: an error followed by an end restarts it once', async () => {
    const recording = await startRecording();

    recording.emit('error', { code: 'engine' });
    recording.emit('end');
    await recording.playAudio(1000);

    expect(recording.recognizer.start).toHaveBeenCalledTimes(2);
  });

  test('Android: a busy engine is retried until it starts', async () => {
    const recording = createRecordingHarness();
    recording.recognizer.start
      .mockRejectedValueOnce({ code: 'busy' })
      .mockRejectedValueOnce({ code: 'busy' });

    await recording.controller.start();
    await recording.playAudio(1000);

    expect(recording.isMicrophoneOn).toBe(true);
  });

  test('pauses with a reason once every retry has failed', async () => {
    const recording = createRecordingHarness();
    recording.recognizer.start.mockRejectedValue({ code: 'engine' });

    await recording.controller.start();
    await recording.playAudio(10000);

    expect(recording.state).toMatchObject({
      status: 'paused',
      interruptionReason: 'engine',
    });
    expect(recording.recognizer.start).toHaveBeenCalledTimes(RESTART_DELAYS_MS.length + 1);
  });

  test.each(['permission', 'language'])('is not restarted after a %s error', async code => {
    const recording = await startRecording();

    recording.emit('error', { code });
    recording.emit('end');
    await recording.playAudio(1000);

    expect(recording.state.interruptionReason).toBe(code);
    expect(recording.recognizer.start).toHaveBeenCalledTimes(1);
  });

  test('is not restarted when stop comes first', async () => {
    const recording = await startRecording();
    recording.emit('end');

    await recording.controller.stop();
    await recording.playAudio(5000);

    expect(recording.isMicrophoneOn).toBe(false);
  });
});

describe('a stalled engine', () => {
  test('is reported when no audio arrives', async () => {
    const recording = await startRecording();

    await jest.advanceTimersByTimeAsync(AUDIO_TIMEOUT_MS);

    expect(recording.state.signal).toBe('stalled');
  });

  test('iOS: is reported when speech arrives but no text does', async () => {
    const recording = await startRecording();

    await recording.playAudio(31000, 0.8);

    expect(recording.state.signal).toBe('stalled');
  });

  test('is restarted', async () => {
    const recording = await startRecording();

    await jest.advanceTimersByTimeAsync(AUDIO_TIMEOUT_MS + 1000);

    expect(recording.recognizer.start).toHaveBeenCalledTimes(2);
  });

  test('recovers when audio arrives again', async () => {
    const recording = await startRecording();
    await jest.advanceTimersByTimeAsync(AUDIO_TIMEOUT_MS);

    await recording.playAudio(500);

    expect(recording.state.signal).toBe('healthy');
  });
});

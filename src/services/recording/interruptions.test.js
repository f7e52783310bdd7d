import { INTERRUPTION_TEXTS } from './interruptions';
import { createRecordingHarness, startRecording } from './testing/createRecordingHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const INTERRUPTIONS = [
  {
    name: 'iOS: an answered call',
    reason: 'call',
    emitEvents(recording) {
      recording.setAppState('inactive');
      recording.emit('interruption', 'call');
      recording.setAppState('background');
    },
  },
  {
    name: 'iOS: a call shown as a banner',
    reason: 'call',
    emitEvents: recording => recording.emit('interruption', 'call'),
  },
  {
    name: 'Android: a call that rings before its screen opens',
    reason: 'call',
    emitEvents(recording) {
      recording.emit('interruption', 'call');
      recording.setAppState('background');
    },
  },
  {
    name: 'Android: a call whose screen opens first',
    reason: 'background',
    emitEvents(recording) {
      recording.setAppState('background');
      recording.emit('interruption', 'call');
    },
  },
  {
    name: 'iOS: the home gesture',
    reason: 'background',
    emitEvents(recording) {
      recording.setAppState('inactive');
      recording.setAppState('background');
    },
  },
  {
    name: 'Android: the home button',
    reason: 'background',
    emitEvents(recording) {
      recording.setAppState('background');
      recording.emit('error', { code: 'audio' });
    },
  },
  {
    name: 'iOS: a headset that disconnects',
    reason: 'microphoneLost',
    emitEvents(recording) {
      recording.emit('interruption', 'microphoneLost');
      recording.emit('end');
    },
  },
];

describe.each(INTERRUPTIONS)('$name', ({ reason, emitEvents }) => {
  async function interruptRecording() {
    const recording = await startRecording();
    recording.emit('partial', 'some mornings I');
    emitEvents(recording);
    await recording.flushPromises();
    return recording;
  }

  test('keeps the partial and leaves one interruption line', async () => {
    const recording = await interruptRecording();

    expect(recording.lines).toMatchObject([
      { text: 'some mornings I', inputType: 'speech' },
      { text: INTERRUPTION_TEXTS[reason], inputType: 'interruption' },
    ]);
  });

  test('stays paused after the app returns', async () => {
    const recording = await interruptRecording();

    recording.setAppState('active');
    await jest.advanceTimersByTimeAsync(60000);

    expect(recording.state.status).toBe('paused');
    expect(recording.isMicrophoneOn).toBe(false);
  });

  test('resumes on start', async () => {
    const recording = await interruptRecording();
    recording.setAppState('active');

    await recording.controller.start();

    expect(recording.state.status).toBe('listening');
    expect(recording.isMicrophoneOn).toBe(true);
  });
});

test('iOS: Control Centre does not pause', async () => {
  const recording = await startRecording();

  recording.setAppState('inactive');
  recording.setAppState('active');

  expect(recording.state.status).toBe('listening');
});

test('iOS: the partial is checkpointed before the app can be suspended', async () => {
  const recording = await startRecording();
  recording.emit('partial', 'some mornings I');
  recording.deferNextCall('pause');

  recording.setAppState('inactive');
  recording.setAppState('background');

  expect(recording.checkpoints).toEqual([{ text: 'some mornings I', offsetMs: 0 }]);
});

test('iOS: a final delivered during the pause precedes the interruption line', async () => {
  const recording = await startRecording();
  recording.emit('partial', 'some mornings I');
  const resolvePause = recording.deferNextCall('pause');

  recording.emit('interruption', 'call');
  await recording.flushPromises();
  recording.emit('final', 'Some mornings I can’t.');
  resolvePause();
  await recording.flushPromises();

  expect(recording.getLineTexts()).toEqual(['Some mornings I can’t.', INTERRUPTION_TEXTS.call]);
});

test('Android: a start that completes in the background pauses', async () => {
  const recording = createRecordingHarness();
  recording.setAppState('background');

  await recording.controller.start();
  await recording.flushPromises();

  expect(recording.isMicrophoneOn).toBe(false);
});

test('backgrounding a paused recording adds no line', async () => {
  const recording = await startRecording();
  await recording.controller.pause();

  recording.setAppState('background');
  await recording.flushPromises();

  expect(recording.lines).toEqual([]);
});

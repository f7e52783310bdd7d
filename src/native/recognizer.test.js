import { NativeModules, Platform } from 'react-native';

import { createRecognizer } from './recognizer';

const { Recognizer: nativeModule } = NativeModules;

async function startRecognizer() {
  const recognizer = createRecognizer();
  const events = [];
  recognizer.onFinal(text => events.push(`final: ${text}`));
  recognizer.onInterruption(reason => events.push(`interruption: ${reason}`));
  recognizer.onEnd(() => events.push('end'));
  recognizer.onError(({ code }) => events.push(`error: ${code}`));
  await recognizer.start();
  return { recognizer, events };
}

function emitPartial(text, [startSeconds, endSeconds] = []) {
  nativeModule.onResult.emit({ text, isFinal: false, startSeconds, endSeconds });
}

function emitFinal(text, [startSeconds, endSeconds] = []) {
  nativeModule.onResult.emit({ text, isFinal: true, startSeconds, endSeconds });
}

describe('results with an audio range (iOS)', () => {
  test('a final replaces the partials of its range', async () => {
    const { recognizer, events } = await startRecognizer();

    emitPartial('I have', [0, 1]);
    emitPartial('I have knot slept', [0, 2]);
    emitFinal(' I have not slept.', [0, 2]);
    await recognizer.stop();

    expect(events).toEqual(['final: I have not slept.']);
  });

  test('a partial becomes final when a result for later audio arrives', async () => {
    const { events } = await startRecognizer();

    emitPartial('I have not slept.', [0, 2]);
    emitPartial('It is', [2, 3]);

    expect(events).toEqual(['final: I have not slept.']);
  });

  test('an empty result withdraws the partial of its range', async () => {
    const { recognizer, events } = await startRecognizer();

    emitPartial('Um', [0, 1]);
    emitFinal('', [0, 1]);
    await recognizer.stop();

    expect(events).toEqual([]);
  });
});

describe('results without an audio range (Android)', () => {
  test('a later partial replaces the earlier one', async () => {
    const { recognizer, events } = await startRecognizer();

    emitPartial('I have');
    emitPartial('I have not slept');
    await recognizer.stop();

    expect(events).toEqual(['final: I have not slept']);
  });

  test('empty results keep the words of the last partial', async () => {
    const { events } = await startRecognizer();

    emitPartial('I have not slept');
    emitPartial('');
    emitFinal('');

    expect(events).toEqual(['final: I have not slept']);
  });
});

describe('the end of listening', () => {
  test('stop delivers the final that the engine sends while stopping', async () => {
    const { recognizer, events } = await startRecognizer();
    emitPartial('See you next');
    nativeModule.stop.mockImplementation(async () => {
      emitFinal('See you next week.');
      nativeModule.onEnd.emit('completed');
    });

    await recognizer.stop();

    expect(events).toEqual(['final: See you next week.']);
  });

  test.each([
    ['call', 'interruption: call'],
    ['microphoneLost', 'interruption: microphoneLost'],
    ['completed', 'end'],
    ['busy', 'error: busy'],
  ])('the reason %s follows the last words', async (reason, expectedEvent) => {
    const { events } = await startRecognizer();

    emitPartial('I was saying');
    nativeModule.onEnd.emit(reason);

    expect(events).toEqual(['final: I was saying', expectedEvent]);
  });

  test('a result after a pause is dropped', async () => {
    const { recognizer, events } = await startRecognizer();
    await recognizer.pause();

    emitFinal('Off the record.');

    expect(events).toEqual([]);
  });
});

describe('commands', () => {
  test('a stop during a pending start still turns the microphone off', async () => {
    const recognizer = createRecognizer();

    await Promise.all([recognizer.start(), recognizer.stop()]);

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test('a start while listening does not open a second session', async () => {
    const { recognizer } = await startRecognizer();

    await recognizer.start();

    expect(nativeModule.start).toHaveBeenCalledTimes(1);
  });

  test('a refused start rejects with its code and can be repeated', async () => {
    const recognizer = createRecognizer();
    nativeModule.start.mockRejectedValueOnce({ code: 'audio' });

    await expect(recognizer.start()).rejects.toMatchObject({ code: 'audio' });
    await recognizer.start();

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });
});

test.each([
  [0, 0],
  [Platform.select({ ios: 0.01, android: 0.00133 }), 0.5],
  [1, 1],
])('the amplitude %p is the level %p', async (amplitude, expectedLevel) => {
  const { recognizer } = await startRecognizer();
  const listener = jest.fn();
  recognizer.onLevel(listener);

  nativeModule.onAmplitude.emit(amplitude);

  expect(listener).toHaveBeenCalledWith(expect.closeTo(expectedLevel));
});

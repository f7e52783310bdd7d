import { createSyncQueue } from './syncQueue';

const INTERVAL_MS = 10000;

function createQueue(keys, sendKey) {
  const send = jest.fn(sendKey);
  const queue = createSyncQueue({
    listPendingKeys: () => keys,
    send,
    getIntervalMs: () => INTERVAL_MS,
  });
  return { queue, send };
}

async function failSend() {
  throw new Error('Network Error');
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('the backoff doubles up to one minute', async () => {
  const attemptSeconds = [];
  const { queue } = createQueue(['a'], () => {
    attemptSeconds.push(Date.now() / 1000);
    return failSend();
  });

  await queue.sendDue();
  await jest.advanceTimersByTimeAsync(200000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a key is not sent again within its interval', async () => {
  const { queue, send } = createQueue(['a']);
  await queue.sendDue();

  await jest.advanceTimersByTimeAsync(INTERVAL_MS - 1);
  await queue.sendDue();

  expect(send).toHaveBeenCalledTimes(1);
});

test('flush ignores the backoff and reports the failure', async () => {
  const { queue, send } = createQueue(['a'], failSend);
  await queue.sendDue();

  await expect(queue.flush('a')).rejects.toThrow('Network Error');

  expect(send).toHaveBeenCalledTimes(2);
});

test('a key has at most one send in progress', async () => {
  const { queue, send } = createQueue(['a'], () => new Promise(() => {}));

  queue.sendDue();
  queue.flush('a');
  queue.flushAll();
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(send).toHaveBeenCalledTimes(1);
});

test('a key that never finishes delays no other', async () => {
  const { queue, send } = createQueue(['a', 'b'], key => key === 'a' && new Promise(() => {}));

  queue.sendDue();
  await jest.advanceTimersByTimeAsync(0);

  expect(send).toHaveBeenCalledWith('b');
});

test('stop cancels the retries', async () => {
  const { queue } = createQueue(['a'], failSend);
  await queue.sendDue();

  queue.stop();

  expect(jest.getTimerCount()).toBe(0);
});

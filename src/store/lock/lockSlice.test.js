import {
  appStateChanged,
  approvalSigned,
  lockReducer,
  systemPromptEnded,
  systemPromptStarted,
  unlocked,
} from './lockSlice';

const SIGNATURE = { signedAt: 0, signature: 'signature' };

const reportAppState = (appState, time = 0) => appStateChanged({ appState, time });
const endPrompt = (isAuthenticated, time = 0) => systemPromptEnded({ isAuthenticated, time });

function applyEvents(events) {
  return events.reduce(lockReducer, undefined);
}

function applyEventsAfterUnlock(events) {
  return applyEvents([unlocked(SIGNATURE), ...events]);
}

describe('Android', () => {
  test('a permission dialog does not lock', () => {
    const state = applyEventsAfterUnlock([
      systemPromptStarted(),
      reportAppState('background'),
      reportAppState('active', 4000),
      endPrompt(false, 4000),
    ]);

    expect(state.isLocked).toBe(false);
  });

  test('leaving during a prompt locks when the system cancels the prompt', () => {
    const state = applyEventsAfterUnlock([
      systemPromptStarted(),
      reportAppState('background'),
      endPrompt(false),
    ]);

    expect(state).toMatchObject({ isLocked: true, isAutoPromptDue: true });
  });

  test('leaving for minutes under a dialog that stays open locks on return', () => {
    const state = applyEventsAfterUnlock([
      systemPromptStarted(),
      reportAppState('background'),
      reportAppState('active', 300000),
    ]);

    expect(state.isLocked).toBe(true);
  });

  test('leaving just after a successful prompt locks on return', () => {
    const state = applyEvents([
      systemPromptStarted(),
      reportAppState('background'),
      endPrompt(true, 1000),
      unlocked(SIGNATURE),
      reportAppState('active', 10000),
    ]);

    expect(state).toMatchObject({ isLocked: true, approvalSignature: null });
  });
});

describe('iOS', () => {
  test('a permission alert does not lock', () => {
    const state = applyEventsAfterUnlock([
      systemPromptStarted(),
      reportAppState('inactive'),
      endPrompt(false),
      reportAppState('active'),
    ]);

    expect(state.isLocked).toBe(false);
  });

  test('leaving during a prompt locks at once', () => {
    const state = applyEventsAfterUnlock([
      systemPromptStarted(),
      reportAppState('inactive'),
      reportAppState('background'),
    ]);

    expect(state.isLocked).toBe(true);
  });

  test('a success delivered after the user left does not unlock', () => {
    const state = applyEvents([
      systemPromptStarted(),
      reportAppState('inactive'),
      reportAppState('background'),
      endPrompt(true),
      unlocked(SIGNATURE),
    ]);

    expect(state.isLocked).toBe(true);
  });
});

test('locking erases the approval signature', () => {
  const state = applyEventsAfterUnlock([reportAppState('background')]);

  expect(state.approvalSignature).toBeNull();
});

test('a signature that arrives while locked is not kept', () => {
  const state = applyEvents([approvalSigned(SIGNATURE)]);

  expect(state.approvalSignature).toBeNull();
});

import { AppState } from 'react-native';

import { appState } from './appState';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('the system state %s is reported as %s', (systemState, expectedState) => {
  AppState.currentState = systemState;

  expect(appState.getCurrentState()).toBe(expectedState);
});

test('a subscriber receives each change', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange('background');

  expect(listener).toHaveBeenCalledWith('background');
});

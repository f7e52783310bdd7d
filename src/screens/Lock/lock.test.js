import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { createFakeServices } from '../../../dev/fakes';
import { recordingActivityChanged } from '../../store/recordingSlice';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import { pressButton, pressTab, typeText } from '../../testing/userActions';

function queryLock() {
  return screen.queryByRole('heading', { name: 'Stillnote is locked' });
}

function queryToday() {
  return screen.queryByRole('heading', { name: 'Today' });
}

function queryCover() {
  return screen.queryByTestId('privacy-cover');
}

function renderLockedApp(biometricResult = 'cancelled') {
  const fakes = createFakeServices();
  fakes.controls.setBiometricResult(biometricResult);
  return renderApp({ fakes });
}

async function reportAppStates(controls, appStates) {
  for (const appState of appStates) {
    await actAndSettle(() => controls.setAppState(appState));
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('cold open', () => {
  test('locks and raises one prompt', async () => {
    const { controls } = await renderLockedApp();

    expect(queryLock()).toBeOnTheScreen();
    expect(controls.getPromptCount()).toBe(1);
  });

  test('fetches nothing before the unlock', async () => {
    const { api } = await renderLockedApp();

    expect(api.requests).toEqual([]);
  });

  test('in the background, waits until the app is active to prompt', async () => {
    const fakes = createFakeServices();
    fakes.controls.setAppState('background');
    await renderApp({ fakes });
    const promptCountInBackground = fakes.controls.getPromptCount();

    await reportAppStates(fakes.controls, ['active']);

    expect([promptCountInBackground, fakes.controls.getPromptCount()]).toEqual([0, 1]);
  });
});

describe.each([
  { platform: 'iOS', leaving: ['inactive', 'background'], promptState: 'inactive' },
  { platform: 'Android', leaving: ['background'], promptState: 'background' },
])('$platform', ({ leaving, promptState }) => {
  test('the first event of leaving shows the cover', async () => {
    const { controls } = await renderApp();

    await reportAppStates(controls, leaving.slice(0, 1));

    expect(queryCover()).toBeOnTheScreen();
    expect(queryToday()).toBeNull();
  });

  test('a return shows Lock and raises a prompt', async () => {
    const { controls } = await renderApp();
    controls.setBiometricResult('pending');

    await reportAppStates(controls, [...leaving, 'active']);

    expect(queryLock()).toBeOnTheScreen();
    expect(controls.getPromptCount()).toBe(2);
  });

  test('a prompt that succeeds before the app is active does not lock again', async () => {
    const { controls } = await renderLockedApp('pending');

    await reportAppStates(controls, [promptState]);
    await actAndSettle(() => controls.setBiometricResult('success'));
    await reportAppStates(controls, ['active']);

    expect(queryToday()).toBeOnTheScreen();
    expect(controls.getPromptCount()).toBe(1);
  });

  test('a prompt that succeeds after the app is active does not lock again', async () => {
    const { controls } = await renderLockedApp('pending');

    await reportAppStates(controls, [promptState, 'active']);
    await actAndSettle(() => controls.setBiometricResult('success'));

    expect(queryToday()).toBeOnTheScreen();
    expect(controls.getPromptCount()).toBe(1);
  });

  test('a cancelled prompt is not raised again without a tap', async () => {
    const { controls } = await renderLockedApp('pending');

    await reportAppStates(controls, [promptState]);
    await actAndSettle(() => controls.setBiometricResult('cancelled'));
    await reportAppStates(controls, ['active']);

    expect(queryLock()).toBeOnTheScreen();
    expect(controls.getPromptCount()).toBe(1);
  });

  test('the crisis sheet shows above neither the cover nor Lock', async () => {
    const { controls } = await renderApp();
    controls.setBiometricResult('cancelled');
    await pressButton('Crisis lines');

    await reportAppStates(controls, leaving.slice(0, 1));
    const sheetOverCover = screen.queryByText(/^Tap to call/);
    await reportAppStates(controls, [...leaving.slice(1), 'active']);

    expect(sheetOverCover).toBeNull();
    expect(screen.queryByText(/^Tap to call/)).toBeNull();
  });
});

test('iOS Control Centre covers the app without locking it', async () => {
  const { controls } = await renderApp();

  await reportAppStates(controls, ['inactive', 'active']);

  expect(queryToday()).toBeOnTheScreen();
  expect(controls.getPromptCount()).toBe(1);
});

test('the native cover is dismissed only once Lock is rendered', async () => {
  const { controls, services } = await renderApp();
  controls.setBiometricResult('pending');
  await actAndSettle(controls.goToBackground);
  const lockPresence = [];
  services.privacyCover.hide = () => lockPresence.push(queryLock() !== null);

  await actAndSettle(controls.goToForeground);

  expect(lockPresence).toEqual([true]);
});

test('the native cover is dismissed when leaving and returning arrive in one batch', async () => {
  const { controls, services } = await renderApp();
  services.privacyCover.hide = jest.fn();

  await actAndSettle(() => {
    controls.goToBackground();
    controls.goToForeground();
  });

  expect(services.privacyCover.hide).toHaveBeenCalledTimes(1);
});

describe('while locked', () => {
  test('content stays mounted but is hidden from screen readers', async () => {
    await renderLockedApp();

    expect(queryToday()).toBeNull();
    expect(screen.getByText('Hannah', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('the keyboard is dismissed', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await renderLockedApp();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('Android back leaves the app rather than the concealed screen', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderLockedApp();

    const [, topmostHandler] = addEventListener.mock.lastCall;

    expect(topmostHandler()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });

  test('a crisis line can be dialled', async () => {
    const { controls } = await renderLockedApp();

    await pressButton('Crisis lines');
    await pressButton('Call Lifeline, 13 11 14');

    expect(controls.getDialledNumbers()).toEqual(['13 11 14']);
  });

  test('a paused recording is reported', async () => {
    const { store } = await renderLockedApp();

    await actAndSettle(() => store.dispatch(recordingActivityChanged(true)));

    expect(screen.getByText('Recording paused. Your transcript is safe.')).toBeOnTheScreen();
  });
});

describe('unlocking', () => {
  test('returns to the same screen with its text', async () => {
    const { controls } = await renderApp();
    await pressTab('Clients');
    await typeText('Search by name', 'may');

    await reportAppStates(controls, ['inactive', 'background', 'active']);

    expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('may');
  });

  test('works offline', async () => {
    const { controls, setOnline } = await renderLockedApp();
    await setOnline(false);
    controls.setBiometricResult('success');

    await pressButton('Unlock');

    expect(queryToday()).toBeOnTheScreen();
  });

  test('accepts the passcode when the sensor is unavailable', async () => {
    await renderLockedApp('unavailable');

    await pressButton('Use passcode');

    expect(queryToday()).toBeOnTheScreen();
  });

  test('a second tap during a prompt raises no second prompt', async () => {
    const { controls } = await renderLockedApp('pending');

    await pressButton('Use passcode');

    expect(controls.getPromptCount()).toBe(1);
  });

  test('an invalidated key leads to Sign-in', async () => {
    await renderLockedApp('keyInvalid');

    expect(screen.getByText(/fingerprints on this phone changed/)).toBeOnTheScreen();
  });
});

describe('failed prompts', () => {
  test('the third signs out, counting the passcode too', async () => {
    const { controls } = await renderLockedApp('failed');
    controls.setPasscodeResult('failed');

    await pressButton('Unlock');
    await pressButton('Use passcode');

    expect(screen.getByText(/signed out after three failed unlocks/)).toBeOnTheScreen();
  });

  test('cancelled prompts are not counted', async () => {
    await renderLockedApp('cancelled');

    await pressButton('Unlock');
    await pressButton('Unlock');

    expect(queryLock()).toBeOnTheScreen();
    expect(screen.queryByText(/attempts? left/)).toBeNull();
  });

  test('the count survives a restart', async () => {
    const { restartApp } = await renderLockedApp('failed');

    await restartApp();

    expect(screen.getByText(/1 attempt left/)).toBeOnTheScreen();
  });

  test('a successful unlock resets the count', async () => {
    const { controls, restartApp } = await renderLockedApp('failed');
    controls.setBiometricResult('success');
    await pressButton('Unlock');
    controls.setBiometricResult('failed');

    await restartApp();

    expect(screen.getByText(/2 attempts left/)).toBeOnTheScreen();
  });
});

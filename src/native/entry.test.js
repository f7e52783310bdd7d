import './testing/hermesGlobals';

import { screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { actAndSettle } from '../testing/renderApp';
import { pressButton, pressByRole, signIn } from '../testing/userActions';
import {
  API_HOST,
  launchApp,
  leaveApp,
  returnToApp,
  showSystemPromptOn,
} from './testing/launchApp';

const { PrivacyCover, ReactNativeBiometrics, Recognizer, RNAsyncStorage, RNPermissions } =
  NativeModules;
const SPOKEN_TEXT = 'I have not slept since Zoë died, and the café where we met is closing down.';
const AUDIO_RANGE = Platform.select({ ios: { startSeconds: 0, endSeconds: 6 }, android: {} });

function emitResult({ isFinal }) {
  return actAndSettle(() =>
    Recognizer.onResult.emit({ text: SPOKEN_TEXT, isFinal, ...AUDIO_RANGE }),
  );
}

async function startRecording() {
  await signIn();
  await pressButton('Start session');
  await pressButton('Start recording');
}

async function runSession() {
  await startRecording();
  await emitResult({ isFinal: true });
  await pressButton('Stop');
  await pressByRole('radio', 'None');
  await pressButton('Continue');
  await pressButton('Approve');
}

function getLines(api) {
  return api.data.notes[0].lines.map(({ inputType, text }) =>
    inputType === 'speech' ? text : inputType,
  );
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  showSystemPromptOn(RNPermissions.request);
  // Android's biometric prompt is a system window that leaves the activity resumed.
  if (Platform.OS === 'ios') {
    showSystemPromptOn(ReactNativeBiometrics.createSignature);
  }
});

test('a counsellor gets from sign-in to an approved note', async () => {
  const { api } = await launchApp();

  await runSession();

  expect(screen.getByText('Summary approved')).toBeOnTheScreen();
  expect(api.data.notes).toMatchObject([{ state: 'approved' }]);
});

test('a release build contacts only its own host, over HTTPS', async () => {
  const { requestUrls } = await launchApp();

  await runSession();

  const origins = new Set(requestUrls.map(url => url.split('/', 3).join('/')));
  expect([...origins]).toEqual([`https://${API_HOST}`]);
});

test('a transcript is stored encrypted and is readable after a restart', async () => {
  const { api } = await launchApp();
  await startRecording();
  api.setOffline(true);
  await emitResult({ isFinal: true });
  screen.unmount();
  const storedText = [...RNAsyncStorage.rows.values()].join();

  await launchApp(api);
  await pressButton(/^Resume/);

  expect(storedText).not.toMatch(/slept|Maya/);
  expect(screen.getByText(SPOKEN_TEXT)).toBeOnTheScreen();
});

test("the app's own permission prompt neither locks it nor pauses the recording", async () => {
  await launchApp();

  await startRecording();

  expect(RNPermissions.request).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a call keeps the unfinished sentence before the interruption line', async () => {
  const { api } = await launchApp();
  await startRecording();
  await emitResult({ isFinal: false });

  await actAndSettle(() => Recognizer.onEnd.emit('call'));
  await pressButton('Stop');
  await pressByRole('radio', 'None');
  await pressButton('Continue');

  expect(getLines(api)).toEqual([SPOKEN_TEXT, 'interruption']);
});

test('leaving the app turns the microphone off until the next tap', async () => {
  await launchApp();
  await startRecording();

  await actAndSettle(leaveApp);
  await actAndSettle(returnToApp);

  expect(Recognizer.stop).toHaveBeenCalledTimes(1);
  expect(Recognizer.start).toHaveBeenCalledTimes(1);
});

test('after a return, the native cover is hidden only once Lock is rendered', async () => {
  await launchApp();
  await signIn();
  await actAndSettle(leaveApp);
  const lockStates = [];
  PrivacyCover.hide.mockImplementation(() =>
    lockStates.push(screen.queryByText('Stillnote is locked') !== null),
  );
  ReactNativeBiometrics.createSignature.mockImplementation(() => new Promise(() => {}));

  await actAndSettle(returnToApp);

  expect(lockStates).toEqual([true]);
});

test('the native cover is hidden after a return to Sign-in', async () => {
  await launchApp();
  await actAndSettle(leaveApp);
  PrivacyCover.hide.mockClear();

  await actAndSettle(returnToApp);

  expect(PrivacyCover.hide).toHaveBeenCalled();
});

test('a reinstall opens on Sign-in although the keychain held a session', async () => {
  const { api } = await launchApp();
  await signIn();
  screen.unmount();
  RNAsyncStorage.rows.clear();

  await launchApp(api);

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

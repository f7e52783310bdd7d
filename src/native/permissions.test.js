import { NativeModules, Platform } from 'react-native';

import { permissions } from './permissions';

const { RNPermissions: nativeModule } = NativeModules;
const REQUIRED_PERMISSIONS = Platform.select({
  ios: ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION'],
  android: ['android.permission.RECORD_AUDIO'],
});

test('the permission is undetermined before the first request', async () => {
  expect(await permissions.checkSpeechPermission()).toBe('undetermined');
});

test('a request asks for each permission of the platform', async () => {
  await permissions.requestSpeechPermission();

  expect(nativeModule.request.mock.calls.flat()).toEqual(REQUIRED_PERMISSIONS);
});

test('the permission is granted after an accepted request', async () => {
  await permissions.requestSpeechPermission();

  expect(await permissions.checkSpeechPermission()).toBe('granted');
});

test('a refused microphone ends the request', async () => {
  nativeModule.request.mockResolvedValue('blocked');

  expect(await permissions.requestSpeechPermission()).toBe('denied');
  expect(nativeModule.request).toHaveBeenCalledTimes(1);
});

test('one blocked permission denies speech', async () => {
  await permissions.requestSpeechPermission();
  nativeModule.results.set(REQUIRED_PERMISSIONS.at(-1), 'blocked');

  expect(await permissions.checkSpeechPermission()).toBe('denied');
});

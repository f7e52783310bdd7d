import { NativeModules, Platform } from 'react-native';

import { passkeys } from './passkeys';

const { Passkey: nativeModule } = NativeModules;
const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'notes.example.com' };

beforeEach(() => {
  const version = Platform.select({ ios: '26.0', android: 34 });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
});

test('an assertion has every field that WebAuthn requires', async () => {
  const assertion = { id: 'aWQ', response: { signature: 'c2ln' } };
  nativeModule.get.mockResolvedValue(
    Platform.select({ ios: assertion, android: JSON.stringify(assertion) }),
  );

  expect(await passkeys.getAssertion(OPTIONS)).toEqual({
    ...assertion,
    rawId: 'aWQ',
    type: 'public-key',
  });
});

test('a cancelled prompt returns null', async () => {
  nativeModule.get.mockRejectedValue({ code: 'UserCancelled' });

  expect(await passkeys.getAssertion(OPTIONS)).toBeNull();
});

test('any other failure rejects with an Error that names it', async () => {
  nativeModule.get.mockRejectedValue({ code: 'NoCredentials' });

  await expect(passkeys.getAssertion(OPTIONS)).rejects.toThrow('NoCredentials');
});

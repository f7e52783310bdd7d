import { act } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { HOUR_MS, MINUTE_MS } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { renderApp } from '../../testing/renderApp';
import { pressButton } from '../../testing/userActions';
import { getApprovalSignature } from './lockThunks';

const NOW = Date.parse('2027-01-12T09:41:00+11:00');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

function requestSignature(store, options) {
  return act(() => store.dispatch(getApprovalSignature(options)));
}

test('the signature from a recent unlock is reused without a prompt', async () => {
  const { api, controls, store } = await renderApp();
  jest.setSystemTime(NOW + 4 * MINUTE_MS);

  const result = await requestSignature(store);

  const signature = `signed:${api.data.sessions[0].sessionId}:${NOW}`;
  expect(result).toEqual({ status: 'success', signedAt: NOW, signature });
  expect(controls.getPromptCount()).toBe(1);
});

test('a signature five minutes old is replaced', async () => {
  const { store } = await renderApp();
  jest.setSystemTime(NOW + 5 * MINUTE_MS);

  const { signedAt } = await requestSignature(store);

  expect(signedAt).toBe(NOW + 5 * MINUTE_MS);
});

test('the signed time is corrected by the server’s clock offset', async () => {
  const { store } = await renderApp({ api: createFakeApi({ clockOffsetMs: HOUR_MS }) });

  const { signedAt } = await requestSignature(store, { forcePrompt: true });

  expect(signedAt).toBe(NOW + HOUR_MS);
});

test('a passcode unlock leaves no signature', async () => {
  const fakes = createFakeServices();
  fakes.controls.setBiometricResult('cancelled');
  const { store } = await renderApp({ fakes });
  await pressButton('Use passcode');

  expect(await requestSignature(store)).toEqual({ status: 'cancelled' });
});

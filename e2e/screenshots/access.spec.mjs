import { editResponses, failRequests, holdRequests } from '../support/apiOverrides.mjs';
import { captureWhenShown } from '../support/captureWhenShown.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { leaveAndReturn } from '../support/lockFlow.mjs';
import { capturePhoneState, emulateSafeAreas } from '../support/screenshots.mjs';
import { openSession, startRecording } from '../support/sessionFlow.mjs';

test.beforeEach(({ page }) => emulateSafeAreas(page));

function getCodeField(phone) {
  return phone.page.getByRole('textbox', { name: '6-digit code' });
}

test('sign-in', async ({ page, phone, practice, server }) => {
  await phone.openApp();
  await captureWhenShown(phone, 'Stay with your client', 'sign-in-empty', { isMainScreen: true });

  await phone.submitPassword({ email: 'hannah', password: '' });
  await captureWhenShown(phone, 'Enter an email like', 'sign-in-invalid-email');

  const abortRequests = await holdRequests(page, '/auth/login');
  await phone.submitPassword();
  await capturePhoneState(page, 'sign-in-submitting');
  await abortRequests();
  await captureWhenShown(phone, 'Sign-in needs a connection', 'sign-in-offline');

  await phone.submitPassword({ ...practice, password: 'not the password' });
  await captureWhenShown(phone, 'don’t match', 'sign-in-wrong-credentials');

  await server.callDevRoute('POST', '/users/lock', { email: practice.email });
  await phone.submitPassword();
  await captureWhenShown(phone, 'Your account is locked', 'sign-in-locked');
});

test('signed out by expiry', async ({ phone, practice, server }) => {
  await phone.signIn();
  await server.callDevRoute('POST', '/users/expire-sessions', { email: practice.email });
  await leaveAndReturn(phone, 'success');
  await captureWhenShown(phone, 'Your sign-in has ended', 'sign-in-expired');
});

test('second factor', async ({ page, phone }) => {
  await phone.openApp();
  await phone.submitPassword();
  await getCodeField(phone).fill('481');
  await capturePhoneState(page, 'second-factor-code', { isMainScreen: true });

  await getCodeField(phone).fill('481000');
  await captureWhenShown(phone, 'That code didn’t work', 'second-factor-wrong-code');

  await failRequests(page, '/auth/mfa', { status: 401, code: 'challenge_expired' });
  await getCodeField(phone).fill('481001');
  await captureWhenShown(phone, 'That took too long', 'second-factor-expired');

  await editResponses(page, '/auth/login', body => ({ ...body, passkeyOptions: {} }));
  await phone.submitPassword();
  await captureWhenShown(phone, 'Use a passkey instead', 'second-factor-passkey');
});

test('biometric enrolment', async ({ phone, practice }) => {
  await phone.openApp();
  await phone.submitPassword();
  await getCodeField(phone).fill(practice.code);
  await captureWhenShown(phone, 'Turn on Face ID', 'enrolment', { isMainScreen: true });

  await phone.control('setSensorType', null);
  await leaveAndReturn(phone, 'success');
  await captureWhenShown(phone, 'Open Settings', 'enrolment-no-biometrics');
});

test('lock and privacy cover', async ({ page, phone }) => {
  await phone.signIn();
  await phone.control('setAppState', 'inactive');
  await capturePhoneState(page, 'privacy-cover');

  await leaveAndReturn(phone, 'cancelled');
  await captureWhenShown(phone, 'Stillnote is locked', 'lock-prompt');

  await leaveAndReturn(phone, 'unavailable');
  await captureWhenShown(phone, 'Unlock with its passcode', 'lock-passcode');

  await leaveAndReturn(phone, 'failed');
  await captureWhenShown(phone, '2 attempts left', 'lock-attempts-left');

  await leaveAndReturn(phone, 'success');
  await openSession(phone);
  await startRecording(phone);
  await leaveAndReturn(phone, 'cancelled');
  await captureWhenShown(phone, 'Your transcript is safe', 'lock-recording-paused', {
    isMainScreen: true,
  });
});

test('crisis sheet', async ({ page, phone }) => {
  await phone.openApp();
  await phone.tapButton('Crisis lines');
  await captureWhenShown(phone, 'Tap to call', 'crisis-defaults', { isMainScreen: true });

  await editResponses(page, '/practice', practice => ({
    ...practice,
    crisisLines: practice.crisisLines.slice(0, 5),
  }));
  await phone.signIn();
  await expect(phone.getText('Can record')).toBeVisible();
  await phone.tapButton('Crisis lines');
  await captureWhenShown(phone, 'Tap to call', 'crisis-practice-lines');

  await phone.control('setCanDial', false);
  await phone.tapButton(/^Call Lifeline/);
  await captureWhenShown(phone, 'can’t make calls', 'crisis-cannot-dial');
});

test('missing encryption key', async ({ page, phone }) => {
  await phone.signIn();
  await expect(phone.getText('Can record')).toBeVisible();
  await page.evaluate(() => window.phoneServices.keychain.deleteSecret('storageKey'));
  await page.reload();
  await captureWhenShown(phone, 'Erase and sign in again', 'storage-key-missing');
});

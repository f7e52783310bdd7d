import { expect } from '../support/fixtures.mjs';
import {
  NEXT_CLIENT,
  recordAndRate,
  SPOKEN_LINES,
  syncDay,
  test,
} from '../support/offlineFlow.mjs';

const getPasswordField = phone => phone.page.getByLabel('Password', { exact: true });

function expectNoteOnServer(otherPhone) {
  return expect
    .poll(() => otherPhone.fetchNote(NEXT_CLIENT))
    .toMatchObject({ lines: SPOKEN_LINES.map(text => ({ text })), riskScreen: { rating: 'low' } });
}

/** Restarts the app with every call of `services[serviceName][methodName]` failing. */
async function restartWithFailure(page, serviceName, methodName) {
  await page.addInitScript(
    names =>
      window.addEventListener('phonecontrolsready', () => {
        const service = window.phoneServices[names.serviceName];
        const method = service[names.methodName];
        service[names.methodName] = () => Promise.reject(new Error('Read failed'));
        window.endFailure = () => {
          service[names.methodName] = method;
        };
      }),
    { serviceName, methodName },
  );
  await page.reload();
}

test.beforeEach(async ({ phone }) => {
  await syncDay(phone);
  await phone.control('setConnected', false);
  await recordAndRate(phone, NEXT_CLIENT);
});

test('a pending note survives an expired sign-in and another user', async ({
  phone,
  server,
  practice,
  otherPhone,
}) => {
  const { id } = await otherPhone.findAppointment(NEXT_CLIENT);
  const query = 'SELECT author_id, line_count FROM session_notes WHERE appointment_id = %s';
  await server.callDevRoute('POST', '/users/expire-sessions', { email: practice.email });
  await phone.control('setConnected', true);
  await expect(getPasswordField(phone)).toBeVisible();
  await phone.signIn({ ...practice, email: practice.colleagueEmail });
  await phone.tapTab('Settings');
  await expect(phone.getText('Up to date')).toBeVisible();
  expect(await server.queryDatabase(query, [id])).toEqual([]);
  await phone.tapButton('Sign out');

  await phone.signIn();

  await expect
    .poll(() => server.queryDatabase(query, [id]))
    .toEqual([{ author_id: practice.userId, line_count: SPOKEN_LINES.length }]);
});

test('a pending note survives sign-out, which warns first', async ({ phone, otherPhone }) => {
  await phone.tapTab('Settings');
  await phone.tapButton('Sign out');
  await expect(phone.getText('2 changes haven’t been sent')).toBeVisible();
  await phone.tapButton('Sign out anyway');
  await expect(getPasswordField(phone)).toBeVisible();

  await phone.control('setConnected', true);
  await phone.signIn();

  await expectNoteOnServer(otherPhone);
});

test('a pending note survives three failed unlocks', async ({ phone, otherPhone }) => {
  await phone.control('setBiometricResult', 'failed');
  await phone.control('goToBackground');
  await phone.control('goToForeground');
  for (const attemptsLeft of [/2 attempts left/, /1 attempt left/]) {
    await expect(phone.getText(attemptsLeft)).toBeVisible();
    await phone.tapButton('Unlock');
  }
  await expect(getPasswordField(phone)).toBeVisible();

  await phone.control('setBiometricResult', 'success');
  await phone.control('setConnected', true);
  await phone.signIn();

  await expectNoteOnServer(otherPhone);
});

for (const [serviceName, methodName] of [
  ['keychain', 'getSecret'],
  ['storage', 'getAllKeys'],
]) {
  test(`a pending note survives a failed ${serviceName} read`, async ({
    page,
    phone,
    otherPhone,
  }) => {
    await restartWithFailure(page, serviceName, methodName);
    const retryButton = phone.getButton('Retry');
    await expect(retryButton).toBeVisible();

    await page.evaluate(() => window.endFailure());
    await retryButton.click();
    await phone.control('setConnected', true);

    await expectNoteOnServer(otherPhone);
  });
}

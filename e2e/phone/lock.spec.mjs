import { expect, test } from '../support/fixtures.mjs';
import { leaveAndReturn } from '../support/lockFlow.mjs';
import { approveSummary, getField, openSession, startRecording } from '../support/sessionFlow.mjs';

const MINUTE_MS = 60 * 1000;

test('unlocking returns to the draft with its edit', async ({ phone }) => {
  await phone.signIn();
  await openSession(phone, 'Tom Nguyen');
  await getField(phone, 'Plan').fill('Walk each morning.');

  await leaveAndReturn(phone, 'pending');
  await expect(getField(phone, 'Plan')).toHaveCount(0);
  await phone.control('setBiometricResult', 'success');

  await expect(getField(phone, 'Plan')).toHaveValue('Walk each morning.');
});

test('an open dialog stays beneath Lock', async ({ page, phone }) => {
  await phone.signIn();
  await openSession(phone, 'Tom Nguyen');
  await phone.tapButton('Discard');
  await expect(page.getByRole('dialog')).toBeVisible();

  await leaveAndReturn(phone, 'cancelled');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.getButton('Unlock').click({ trial: true });
});

test('a phone whose clock is slow can approve', async ({ page, phone }) => {
  await page.clock.install({ time: Date.now() - 10 * MINUTE_MS });
  await phone.signIn();
  await openSession(phone, 'Tom Nguyen');

  await approveSummary(phone);

  expect(await phone.control('getPromptCount')).toBe(1);
});

test('a 401 during a recording signs out after Stop, and keeps the note', async ({
  page,
  phone,
  practice,
  server,
}) => {
  await phone.signIn();
  await phone.control('recognizer.setScriptInterval', null);
  await openSession(phone, 'Maya Okafor');
  await startRecording(phone);
  await server.callDevRoute('POST', '/users/expire-sessions', { email: practice.email });
  await phone.control('recognizer.emitFinal', 'I slept through the night.');
  const refusal = page.waitForResponse(response => response.status() === 401);
  await leaveAndReturn(phone, 'success');
  await refusal;

  await phone.tapButton('Stop');
  await expect(phone.getText('Your sign-in has ended')).toBeVisible();
  await phone.signIn();

  await phone.tapButton(/^Maya Okafor.*Needs rating$/);
  await phone.tapButton('Add quote');
  await expect(page.getByRole('checkbox', { name: 'I slept through the night.' })).toBeVisible();
});

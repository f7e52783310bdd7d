import { expect, test } from '../support/fixtures.mjs';
import {
  approveSummary,
  attachQuote,
  continueToSummary,
  getField,
  openLatestSummary,
  openSession,
  openSummaries,
  rateRisk,
  recordSession,
  SCRIPTED_QUOTE,
  startRecording,
  stopRecording,
} from '../support/sessionFlow.mjs';
import { readBrowserStorage } from '../support/browserStorage.mjs';

const TWO_MINUTES_MS = 2 * 60 * 1000;
const ONE_DAY_MS = 24 * 60 * 60 * 1000;
// Two minutes of speech take about 90 KB in a 6 kbit/s codec, the lowest rate that Opus offers.
const SMALLEST_AUDIO_BYTE_COUNT = 90_000;

async function getNewestNote(server, clientId) {
  const [note] = await server.queryDatabase(
    'SELECT id, state, line_count FROM session_notes WHERE client_id = %s ORDER BY started_at DESC',
    [clientId],
  );
  return note;
}

async function getAuditActions(server, entityId) {
  const events = await server.queryDatabase(
    'SELECT action FROM audit_events WHERE entity_id = %s ORDER BY sequence',
    [entityId],
  );
  return events.map(event => event.action);
}

function getSummaryCards(page) {
  return page.getByRole('button').filter({ hasText: 'Approved by' });
}

test('acceptance 1: no consent blocks recording', async ({ phone }) => {
  await phone.signIn();

  await openSession(phone, 'Daniel Costa');

  await expect(phone.getHeading('This session can’t be recorded')).toBeVisible();
  await expect(phone.getButton('Type notes')).toBeVisible();
  await expect(phone.getButton('Start recording')).toHaveCount(0);
  expect(await phone.control('recognizer.isListening')).toBe(false);
});

test('acceptance 2: audio stays on the device', async ({ page, phone, server, practice }) => {
  const requests = [];
  const socketUrls = [];
  page.on('request', request => requests.push(request));
  page.on('websocket', socket => socketUrls.push(socket.url()));
  await page.clock.install();
  await phone.signIn();

  await openSession(phone);
  await startRecording(phone);
  await page.clock.runFor(TWO_MINUTES_MS);
  await expect(phone.getText('We will meet again next week at the same time.')).toBeVisible();
  await stopRecording(phone);
  await expect
    .poll(() => getNewestNote(server, practice.clientIds['Maya Okafor']))
    .toMatchObject({ state: 'transcribed' });

  const origins = new Set(requests.map(request => new URL(request.url()).origin));
  expect(origins).toEqual(new Set([new URL(process.env.PREVIEW_URL).origin, server.url]));
  expect(socketUrls).toEqual([]);

  const uploads = requests.filter(request => request.postData() !== null);
  const contentTypes = new Set(uploads.map(request => request.headers()['content-type']));
  expect(contentTypes).toEqual(new Set(['application/json']));
  const uploadedText = uploads.map(request => request.url() + request.postData()).join('');
  expect(uploadedText).toContain(SCRIPTED_QUOTE);
  expect(uploadedText.length).toBeLessThan(SMALLEST_AUDIO_BYTE_COUNT / 10);

  const { values, ...binaryStores } = await readBrowserStorage(page);
  expect(binaryStores).toEqual({ databaseNames: [], cacheNames: [], fileNames: [] });
  expect(values.join('')).toContain(SCRIPTED_QUOTE);
  for (const value of values) {
    expect(() => JSON.parse(value)).not.toThrow();
    expect(value, 'a stored value holds encoded binary data').not.toMatch(/[\w+/=]{200}/);
  }
});

test('acceptance 3: drafts are never auto-approved', async ({ page, phone, server, practice }) => {
  await page.clock.install();
  await phone.signIn();
  await openSummaries(phone, 'Tom Nguyen');
  await expect(getSummaryCards(page).first()).toBeVisible();
  const summariesBefore = await getSummaryCards(page).count();
  await phone.tapButton('Back');
  await phone.tapTab('Today');
  await openSession(phone, 'Tom Nguyen');
  await expect(phone.getButton('Approve')).toBeVisible();

  await page.clock.fastForward(ONE_DAY_MS);
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  await phone.signIn();
  await openSession(phone, 'Tom Nguyen');

  await expect(phone.getButton('Approve')).toBeVisible();
  expect((await getNewestNote(server, practice.clientIds['Tom Nguyen'])).state).toBe('drafted');
  await phone.tapButton('Back');
  await openSummaries(phone, 'Tom Nguyen');
  await expect(getSummaryCards(page)).toHaveCount(summariesBefore);
});

test('acceptance 4: one-tap approval', async ({ phone, server, practice }) => {
  await phone.signIn();
  await openSession(phone, 'Tom Nguyen');
  await getField(phone, 'Plan').fill('Walk each morning and meet again in a fortnight.');
  const promptCount = await phone.control('getPromptCount');

  await approveSummary(phone);

  expect(await phone.control('getPromptCount')).toBe(promptCount);
  const note = await getNewestNote(server, practice.clientIds['Tom Nguyen']);
  expect(note.state).toBe('approved');
  expect(await getAuditActions(server, note.id)).toContain('approve');
  await openLatestSummary(phone, 'Tom Nguyen');
  await expect(phone.getText('Walk each morning and meet again in a fortnight.')).toBeVisible();
});

test('acceptance 5: quotes are required for higher ratings', async ({ page, phone }) => {
  await phone.signIn();
  await recordSession(phone);
  await rateRisk(phone, 'Moderate');

  await phone.tapButton('Continue');

  await expect(page.getByRole('alert')).toContainText('quote');
  await expect(phone.getHeading('Risk screen')).toBeVisible();
});

test('acceptance 6: quotes stay verbatim', async ({ phone }) => {
  await phone.signIn();
  await recordSession(phone);
  await rateRisk(phone, 'Moderate');
  await attachQuote(phone);

  await continueToSummary(phone);

  await expect(phone.getText(`“${SCRIPTED_QUOTE}”`)).toHaveText(`“${SCRIPTED_QUOTE}”`);
});

test('acceptance 7: biometric lock on return', async ({ page, phone }) => {
  await phone.signIn();
  await phone.control('setBiometricResult', 'pending');
  const promptCount = await phone.control('getPromptCount');

  await phone.control('goToBackground');
  await expect(page.getByTestId('privacy-cover')).toBeInViewport({ ratio: 1 });
  await phone.control('goToForeground');

  await expect(phone.getHeading('Stillnote is locked')).toBeVisible();
  await expect.poll(() => phone.control('getPromptCount')).toBe(promptCount + 1);
  await expect(phone.getHeading('Today')).toHaveCount(0);
  await phone.control('setBiometricResult', 'success');
  await expect(phone.getHeading('Today')).toBeVisible();
});

test('acceptance 8: crisis line works offline', async ({ page, phone }) => {
  await phone.signIn();
  await phone.control('setConnected', false);
  await page.reload();
  await expect(phone.getHeading('Today')).toBeVisible();

  await phone.tapButton('Crisis lines');
  await phone.tapButton('Call Lifeline, 13 11 14');

  expect(await phone.control('getDialledNumbers')).toEqual(['13 11 14']);
});

test('acceptance 9: client file is read-only', async ({ page, phone, server }) => {
  await phone.signIn();
  await openSummaries(phone, 'Maya Okafor');
  await phone.tapTab('Documents');
  const download = page.waitForResponse(/\/documents\/.+\/content$/);

  await phone.tapButton(/^GP referral/);

  await expect(page.getByTitle('PDF document')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveText(['', 'Crisis']);
  const documentId = (await download).url().split('/').at(-2);
  expect(await getAuditActions(server, documentId)).toEqual(['view']);
});

test('acceptance 10: drafting failure keeps the transcript', async ({ phone, server }) => {
  await phone.signIn();
  await server.setModelBehaviour('error');
  await recordSession(phone);
  await rateRisk(phone, 'None');

  await phone.tapButton('Continue');

  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.tapButton(/^Read the transcript/);
  await expect(phone.getText(SCRIPTED_QUOTE)).toBeVisible();
});

test('acceptance 11: sign-in needs a second factor', async ({ page, phone }) => {
  await phone.openApp();

  await phone.submitPassword();

  await expect(phone.getHeading('Enter your 6-digit code')).toBeVisible();
  await expect(phone.getHeading('Today')).toHaveCount(0);
  await page.reload();
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
});

test.describe('with an empty calendar', () => {
  test.use({ scenario: 'empty' });

  test('acceptance 12: empty day', async ({ phone, server }) => {
    await phone.signIn();

    await expect(phone.getHeading('No sessions today')).toBeVisible();
    await phone.tapButton('Open the web app');

    expect(await phone.control('getOpenedUrls')).toEqual([`${server.url}/app/`]);
  });
});

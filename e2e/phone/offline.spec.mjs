import { readBrowserStorage } from '../support/browserStorage.mjs';
import { expect } from '../support/fixtures.mjs';
import {
  DRAFTED_CLIENT,
  editDraft,
  finishLater,
  killAndReopen,
  LOCAL_PLAN,
  NEXT_CLIENT,
  recordAndRate,
  SPOKEN_LINES,
  syncDay,
  test,
} from '../support/offlineFlow.mjs';
import {
  approveSummary,
  attachQuote,
  continueToSummary,
  getField,
  openSession,
  rateRisk,
  recordSession,
  startRecording,
  stopRecording,
} from '../support/sessionFlow.mjs';

const SIX_CLIENTS = [NEXT_CLIENT, 'Priya', 'Aisha', 'Siobhán', 'Alexandria', 'Ben'];

async function readDecryptedStorage(page) {
  return (await readBrowserStorage(page)).values.join('\n');
}

async function waitUntilSent(phone) {
  await phone.tapTab('Settings');
  await expect(phone.getText('Up to date')).toBeVisible();
  await phone.tapTab('Today');
}

/** The server handles each request whose path matches, and the first response of each is lost. */
async function loseFirstResponses(page, pathPattern) {
  const lostRequestIds = new Set();
  await page.route(pathPattern, async route => {
    const requestId = route.request().postDataJSON()?.requestId;
    if (!requestId || lostRequestIds.has(requestId)) {
      return route.fallback();
    }
    lostRequestIds.add(requestId);
    await route.fetch();
    return route.abort('connectionreset');
  });
  return lostRequestIds;
}

function countAuditEvents(server, noteId, action) {
  return server
    .queryDatabase('SELECT id FROM audit_events WHERE entity_id = %s AND action = %s', [
      noteId,
      action,
    ])
    .then(rows => rows.length);
}

test.beforeEach(({ phone }) => syncDay(phone));

test('six sessions recorded offline reach the server complete, each once', async ({
  phone,
  server,
  practice,
  otherPhone,
}) => {
  test.slow();
  const getLines = clientName => [SPOKEN_LINES[0], `These are the words of ${clientName}.`];
  const countNotes = async () =>
    (
      await server.queryDatabase('SELECT id FROM session_notes WHERE author_id = %s', [
        practice.userId,
      ])
    ).length;
  const seededNoteCount = await countNotes();
  await phone.control('setConnected', false);

  for (const clientName of SIX_CLIENTS) {
    await recordSession(phone, { clientName, lines: getLines(clientName) });
    await rateRisk(phone, 'Moderate');
    await attachQuote(phone, getLines(clientName)[1]);
    await phone.tapButton('Continue');
    if (clientName !== 'Priya') {
      await phone.tapButton(/^Write it yourself/);
    }
    await getField(phone, 'Plan').fill(`The plan for ${clientName}.`);
    await killAndReopen(phone);
  }
  await expect(phone.getText('On this phone only')).toHaveCount(SIX_CLIENTS.length);
  await phone.control('setConnected', true);
  await waitUntilSent(phone);

  expect(await countNotes()).toBe(seededNoteCount + SIX_CLIENTS.length);
  for (const clientName of SIX_CLIENTS) {
    expect(await otherPhone.fetchNote(clientName)).toMatchObject({
      state: 'drafted',
      lines: getLines(clientName).map(text => ({ text })),
      riskScreen: { rating: 'moderate', quotes: [{ text: getLines(clientName)[1] }] },
      sections: { plan: `The plan for ${clientName}.` },
    });
  }
});

test('a kill while recording keeps every line and the partial of 5 seconds earlier', async ({
  page,
  phone,
  otherPhone,
}) => {
  const partialText = 'My sister has been coming round';
  await page.clock.install();
  await phone.control('recognizer.setScriptInterval', null);
  await openSession(phone);
  await startRecording(phone);
  for (const line of SPOKEN_LINES) {
    await phone.control('recognizer.emitFinal', line);
  }
  await phone.control('recognizer.emitPartial', partialText);
  await page.clock.runFor(5000);

  // A reload tells the page first. A kill does not, so nothing may be stored from here on.
  await page.evaluate(() => {
    window.phoneServices.storage.setItem = () => new Promise(() => {});
  });
  await killAndReopen(phone);
  await phone.tapButton('Resume or finish');
  await expect(phone.getButton('Resume')).toBeEnabled();
  await stopRecording(phone);

  await expect
    .poll(() => otherPhone.fetchNote(NEXT_CLIENT))
    .toMatchObject({
      state: 'transcribed',
      lines: [...SPOKEN_LINES, partialText].map(text => ({ text })),
    });
});

test('storage holds no name or clinical text in plaintext', async ({ page, phone }) => {
  await phone.control('setConnected', false);
  await recordAndRate(phone, NEXT_CLIENT);
  await editDraft(phone);

  const storedText = await page.evaluate(() => JSON.stringify({ ...localStorage }));

  const decryptedText = await readDecryptedStorage(page);
  for (const text of [
    NEXT_CLIENT,
    DRAFTED_CLIENT,
    'Grief counselling',
    ...SPOKEN_LINES,
    LOCAL_PLAN,
  ]) {
    expect(decryptedText).toContain(text);
    expect(storedText).not.toContain(text);
  }
});

test('storage holds no transcript of an approved note', async ({ page, phone }) => {
  const unquotedLine = 'The parking out the front was terrible again today.';
  await recordSession(phone, { lines: [...SPOKEN_LINES, ...SPOKEN_LINES, unquotedLine] });
  await rateRisk(phone, 'None');
  await continueToSummary(phone);
  for (const label of ['Presenting concerns', 'Session content', 'Interventions', 'Plan']) {
    await getField(phone, label).fill(LOCAL_PLAN);
  }
  expect(await readDecryptedStorage(page)).toContain(unquotedLine);

  await approveSummary(phone);

  expect(await readDecryptedStorage(page)).not.toContain(unquotedLine);
});

test('a discard offline erases the transcript at once, and reaches the server later', async ({
  page,
  phone,
  otherPhone,
}) => {
  const { lines } = await otherPhone.fetchNote(DRAFTED_CLIENT);
  const storedLines = JSON.stringify(lines[0]);
  await phone.control('setConnected', false);
  await openSession(phone, DRAFTED_CLIENT);
  expect(await readDecryptedStorage(page)).toContain(storedLines);

  await phone.tapButton('Discard');
  await phone.tapButton('Discard note');

  await expect.poll(() => readDecryptedStorage(page)).not.toContain(storedLines);
  await killAndReopen(phone);
  await phone.control('setConnected', true);
  await expect.poll(() => otherPhone.fetchNote(DRAFTED_CLIENT)).toBeNull();
});

test('storage holds no transcript of a note approved on another phone', async ({
  page,
  phone,
  otherPhone,
}) => {
  const { lines } = await otherPhone.fetchNote(DRAFTED_CLIENT);
  await otherPhone.approveNote(DRAFTED_CLIENT);

  await killAndReopen(phone);

  await expect.poll(() => readDecryptedStorage(page)).not.toContain(JSON.stringify(lines[0]));
});

test('writes whose responses are lost are applied once', async ({ page, phone, otherPhone }) => {
  await phone.control('setConnected', false);
  await recordAndRate(phone, NEXT_CLIENT);
  const lostRequestIds = await loseFirstResponses(page, /\/(notes|risk)$/);

  await phone.control('setConnected', true);
  await waitUntilSent(phone);

  expect(lostRequestIds.size).toBe(2);
  expect(await otherPhone.fetchNote(NEXT_CLIENT)).toMatchObject({
    version: 2,
    lines: SPOKEN_LINES.map(text => ({ text })),
    riskScreen: { rating: 'low' },
  });
});

test('a draft whose response is lost appears on Retry', async ({ page, phone, otherPhone }) => {
  await recordSession(phone);
  await rateRisk(phone, 'Low');
  await loseFirstResponses(page, /\/draft$/);
  await phone.tapButton('Continue');
  await expect(phone.getButton('Retry')).toBeVisible();
  await page.unrouteAll();
  const { version, sections } = await otherPhone.fetchNote(NEXT_CLIENT);

  await phone.tapButton('Retry');

  await expect(getField(phone, 'Plan')).toHaveValue(sections.plan);
  expect((await otherPhone.fetchNote(NEXT_CLIENT)).version).toBe(version);
});

test('an approval whose response is lost succeeds on the next tap, audited once', async ({
  page,
  phone,
  server,
  otherPhone,
}) => {
  await openSession(phone, DRAFTED_CLIENT);
  await loseFirstResponses(page, /\/approve$/);
  await phone.tapButton('Approve');
  await expect(phone.getText('This needs a connection')).toBeVisible();

  await approveSummary(phone);

  const { id } = await otherPhone.fetchNote(DRAFTED_CLIENT);
  expect(await countAuditEvents(server, id, 'approve')).toBe(1);
});

test('a failed storage write shows at once, and is retried', async ({ page, phone }) => {
  await phone.control('setConnected', false);
  await phone.control('recognizer.setScriptInterval', null);
  await openSession(phone);
  await startRecording(phone);
  await page.evaluate(() => {
    const { storage } = window.phoneServices;
    window.setStorageItem = storage.setItem;
    storage.setItem = () => Promise.reject(new Error('The disk is full'));
  });

  await phone.control('recognizer.emitFinal', SPOKEN_LINES[0]);
  await expect(phone.getText('This phone can’t save right now')).toBeVisible();
  await page.evaluate(() => {
    window.phoneServices.storage.setItem = window.setStorageItem;
  });

  await expect(phone.getText('This phone can’t save right now')).toBeHidden();
  expect(await readDecryptedStorage(page)).toContain(SPOKEN_LINES[0]);
});

test('a file opened offline is audited with the time of the view', async ({
  phone,
  server,
  practice,
}) => {
  await phone.control('setConnected', false);
  const [{ now: openedAfter }] = await server.queryDatabase('SELECT now()');
  await phone.tapButton(`Open the file of ${NEXT_CLIENT}`);
  await expect(phone.getText(/Last updated/).last()).toBeVisible();
  await killAndReopen(phone);
  const [{ now: reconnectedAt }] = await server.queryDatabase('SELECT now()');

  await phone.control('setConnected', true);

  const query = `SELECT action FROM audit_events WHERE entity_id = %s
    AND at BETWEEN %s::timestamptz - interval '1 second' AND %s AND recorded_at > %s`;
  const parameters = [practice.clientIds[NEXT_CLIENT], openedAfter, reconnectedAt, reconnectedAt];
  await expect.poll(() => server.queryDatabase(query, parameters)).toEqual([{ action: 'view' }]);
});

test('approval offline says that it needs a connection and keeps the edit', async ({ phone }) => {
  await phone.control('setConnected', false);
  await openSession(phone, DRAFTED_CLIENT);
  await getField(phone, 'Plan').fill(LOCAL_PLAN);

  await expect(phone.getText(/needs a connection/i).first()).toBeVisible();
  await finishLater(phone);
  await killAndReopen(phone);
  await openSession(phone, DRAFTED_CLIENT);

  await expect(getField(phone, 'Plan')).toHaveValue(LOCAL_PLAN);
});

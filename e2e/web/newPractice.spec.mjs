import { test as baseTest, expect } from '@playwright/test';

import { startApiServer } from '../support/apiServer.mjs';
import {
  acceptIntakeForm,
  addClient,
  completeIntakeForm,
  createIntakeLink,
  exportRecord,
} from '../support/clients.mjs';
import { createPhoneDriver } from '../support/phone.mjs';
import {
  approveSummary,
  attachQuote,
  continueToSummary,
  getField,
  rateRisk,
  recordSession,
  SCRIPTED_QUOTE,
} from '../support/sessionFlow.mjs';
import { acceptInvitation, chooseClient, getButton, openSidebarLink } from '../support/web.mjs';

const ADMIN = { email: 'noor@example.com', password: 'paperbark river stone' };
const CLIENT = { fullName: 'Ruth Adler' };
const PLAN = 'Ruth will walk with her son on Thursdays.';
const CODE_PERIOD_MS = 30_000;
const PRINT_PDF_TEXT =
  'import sys, pypdf; print(*(page.extract_text() for page in pypdf.PdfReader(sys.argv[1]).pages))';

const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  emptyServer: async ({}, provide) => {
    const server = await startApiServer();
    await provide(server);
    await server.stop();
  },
});

test('a practice goes from an empty database to an exported, audited summary', async ({
  page,
  browser,
  timezoneId,
  emptyServer: server,
}) => {
  test.slow();
  expect(await server.queryDatabase('SELECT id FROM practices')).toEqual([]);

  const authenticator =
    await test.step('create the practice and accept the invitation', async () => {
      const output = await server.runPython([
        ...['-m', 'dev.server.cli', 'create-practice', '--name', 'Paperbark Counselling'],
        ...['--admin-name', 'Noor Haddad', '--admin-email', ADMIN.email, '--time-zone', timezoneId],
      ]);
      return acceptInvitation(page, output.trim().split('\n').at(-1), ADMIN.password);
    });

  await test.step('add a client, who completes the intake form', async () => {
    await addClient(page, CLIENT);
    const link = await createIntakeLink(page);
    const clientPage = await browser.newPage();
    await completeIntakeForm(clientPage, link, CLIENT);
    await clientPage.close();
    await acceptIntakeForm(page, CLIENT.fullName);
  });
  const recordUrl = page.url();

  await test.step('book a session at the next full hour', async () => {
    await openSidebarLink(page, 'Calendar');
    await getButton(page, 'New appointment').click();
    await chooseClient(page, CLIENT.fullName);
    await getButton(page, 'Book appointment').click();
    await expect(page.getByText('Appointment booked.')).toBeVisible();
  });

  await test.step('record and approve the session on the phone', async () => {
    // The enrolment used the current code, and a code works once.
    const code = authenticator.generate({ timestamp: Date.now() + CODE_PERIOD_MS });
    const phonePage = await browser.newPage();
    const phone = await createPhoneDriver({ page: phonePage, server, login: { ...ADMIN, code } });
    await phone.signIn();
    await recordSession(phone);
    await rateRisk(phone, 'Moderate');
    await attachQuote(phone);
    await continueToSummary(phone);
    await getField(phone, 'Plan').fill(PLAN);
    await approveSummary(phone);
    await phonePage.close();
  });

  await test.step('read the summary in the exported PDF', async () => {
    await page.goto(recordUrl);
    const pdfText = await server.runPython(['-c', PRINT_PDF_TEXT, await exportRecord(page)]);
    for (const expectedText of [CLIENT.fullName, PLAN, SCRIPTED_QUOTE, 'Noor Haddad']) {
      expect(pdfText.replaceAll(/\s+/g, ' ')).toContain(expectedText);
    }
  });

  await test.step('find each step in the audit log, newest first', async () => {
    await openSidebarLink(page, 'Audit log');
    const rows = page.getByRole('row');
    await page.getByLabel('Action').selectOption('Export');
    await expect(rows).toContainText([/Noor Haddad.*Exported the client record.*Ruth Adler/]);
    await page.getByLabel('Action').selectOption('Approve');
    await expect(rows).toContainText([
      /Noor Haddad.*Approved a summary.*Ruth Adler/,
      /Noor Haddad.*Accepted an intake form.*Ruth Adler/,
    ]);
    await page.getByLabel('Action').selectOption('Edit');
    await expect(rows).toContainText([
      /Noor Haddad.*Saved a risk screen.*Ruth Adler/,
      /Noor Haddad.*Saved a session note.*Ruth Adler/,
      /Noor Haddad.*Booked or changed an appointment.*Ruth Adler/,
      /Noor Haddad.*Recorded a consent change.*Ruth Adler/,
      /The client.*Sent their intake form.*Ruth Adler/,
      /Noor Haddad.*Created an intake link.*Ruth Adler/,
      /Noor Haddad.*Saved client details.*Ruth Adler/,
      /Noor Haddad.*Accepted an invitation/,
      /Server operator.*Invited Noor Haddad/,
      /Server operator.*Created the practice/,
    ]);
  });
});

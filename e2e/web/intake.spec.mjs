import {
  acceptIntakeForm,
  completeIntakeForm,
  createIntakeLink,
  fillIntakeForm,
  openIntakeReview,
} from '../support/clients.mjs';
import { expect, test as baseTest } from '../support/fixtures.mjs';
import {
  getButton,
  getHeading,
  openSidebarLink,
  signInOnWeb,
  WEB_VIEWPORTS,
} from '../support/web.mjs';

const fullName = 'Daniel Costa';

const test = baseTest.extend({
  intakeUrl: async ({ page, server, practice }, provide) => {
    await signInOnWeb(page, server, practice, `clients/${practice.clientIds[fullName]}`);
    await provide(await createIntakeLink(page));
  },

  /** The client's phone, which has no session, open at the link. */
  clientPage: async ({ browser, intakeUrl }, provide) => {
    const clientPage = await browser.newPage({ viewport: WEB_VIEWPORTS.phone });
    await clientPage.goto(intakeUrl);
    await expect(getButton(clientPage, 'Send form')).toBeVisible();
    await provide(clientPage);
    await clientPage.close();
  },
});

test('no consent is chosen in advance', async ({ clientPage }) => {
  await expect(clientPage.getByRole('radiogroup')).toHaveCount(3);
  await expect(clientPage.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('the form says that nobody reads it at once and offers crisis lines', async ({
  clientPage,
}) => {
  await expect(clientPage.getByText('Nobody reads this form straight away')).toBeVisible();
  await expect(clientPage.getByRole('link', { name: 'Lifeline' })).toHaveAttribute(
    'href',
    'tel:131114',
  );
});

test('the form is completed with the keyboard alone', async ({ clientPage }) => {
  const { keyboard } = clientPage;
  await clientPage.getByLabel('Full name').focus();
  await keyboard.type(fullName);
  await keyboard.press('Enter');
  await expect(clientPage.getByRole('radio').first()).toBeFocused();

  for (const key of ['Space', 'Tab', 'Space', 'Tab', 'Space', 'Tab', 'Enter']) {
    await keyboard.press(key);
  }

  await expect(getHeading(clientPage, 'Thank you')).toBeVisible();
});

test('a failed send keeps the answers for another try', async ({ clientPage }) => {
  await fillIntakeForm(clientPage, { fullName });
  await clientPage.context().setOffline(true);
  await getButton(clientPage, 'Send form').click();
  await expect(clientPage.getByRole('alert')).toContainText('Your answers are still here');
  await clientPage.context().setOffline(false);

  await getButton(clientPage, 'Send form').click();

  await expect(getHeading(clientPage, 'Thank you')).toBeVisible();
});

test('the token is in no URL or header that a server could log', async ({
  clientPage,
  intakeUrl,
}) => {
  const requests = [];
  clientPage.on('request', request => requests.push(request));
  await clientPage.reload();

  await completeIntakeForm(clientPage, intakeUrl, { fullName });

  const loggableText = JSON.stringify(requests.map(request => [request.url(), request.headers()]));
  expect(loggableText).toContain('/intake/submit');
  expect(loggableText).not.toContain(new URL(intakeUrl).hash.slice(1));
});

test('a cancelled link no longer opens', async ({ page, clientPage }) => {
  await openSidebarLink(page, 'Intake forms');
  await getButton(page, `Cancel link for ${fullName}`).click();
  await getButton(page, 'Cancel link').click();
  await expect(page.getByText('Link cancelled')).toBeVisible();

  await clientPage.reload();

  await expect(getHeading(clientPage, 'This link has expired')).toBeVisible();
});

test('accepting updates the client, records consents and files a PDF', async ({
  page,
  clientPage,
  intakeUrl,
}) => {
  await completeIntakeForm(clientPage, intakeUrl, { fullName, agreesToRecording: false });

  await acceptIntakeForm(page, fullName);

  await expect(page.getByText('Sam Adler, son, 0491 570 157')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Consents' })).toContainText(
    /Treatment.*Valid.*Recording.*Not given.*AI drafting.*Valid/,
  );
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByRole('link', { name: 'Open Intake form' })).toBeVisible();
});

test('a dismissed form cannot be accepted', async ({ page, clientPage, intakeUrl }) => {
  await completeIntakeForm(clientPage, intakeUrl, { fullName: 'Someone Else' });
  await openIntakeReview(page, fullName);

  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Dismiss form').click();

  await expect(page.getByText('The client’s file wasn’t changed.')).toBeVisible();
  await expect(getButton(page, 'Accept form')).toBeHidden();
});

test('accepting in a stale tab shows what became of the form', async ({
  page,
  clientPage,
  intakeUrl,
}) => {
  await completeIntakeForm(clientPage, intakeUrl, { fullName });
  await openIntakeReview(page, fullName);
  await page.request.post(`${page.url().replace('/app/', '/')}/dismiss`);

  await getButton(page, 'Accept form').click();

  await expect(page.getByText('The client’s file wasn’t changed.')).toBeVisible();
});

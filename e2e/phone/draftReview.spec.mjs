import { expect, test } from '../support/fixtures.mjs';
import {
  answerRiskItem,
  approveSummary,
  attachQuote,
  continueToSummary,
  getField,
  openLatestSummary,
  openSession,
  rateRisk,
  recordSession,
  SCRIPTED_QUOTE,
} from '../support/sessionFlow.mjs';

const EDITED_PLAN = 'Phone check-in on the twentieth.';

test.beforeEach(({ phone }) => phone.signIn());

async function draftSession(phone) {
  await recordSession(phone);
  await rateRisk(phone, 'None');
  await continueToSummary(phone);
}

test('a session with no risk takes three taps from Stop to approved', async ({ page, phone }) => {
  await recordSession(phone);

  await expect(page.getByRole('radio', { name: 'None' })).toBeInViewport({ ratio: 1 });
  await rateRisk(phone, 'None');
  await phone.tapButton('Continue');
  await phone.tapButton('Approve');

  await expect(phone.getText('Summary approved')).toBeVisible();
});

test('sources show each sentence with its lines and their neighbours', async ({ page, phone }) => {
  await draftSession(phone);

  await phone.tapButton(/sources for Interventions$/);

  await expect(phone.getText('Practised paced breathing together.')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Source: Let's practise/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Nearby line: My shoulders/ })).toBeVisible();
});

test('the transcript is one tap from the draft and searchable', async ({ phone }) => {
  await draftSession(phone);

  await phone.tapButton('Transcript');
  await getField(phone, 'Search the transcript').fill('fish');

  await expect(phone.getText('where he used to fish')).toBeVisible();
  await expect(phone.getText('Come in and get comfortable')).toBeHidden();
});

test.describe('a draft with inventions', () => {
  test.beforeEach(async ({ phone, server }) => {
    await server.setModelBehaviour('invention');
    await draftSession(phone);
  });

  test('flags a sentence until it leaves the text', async ({ phone }) => {
    const flag = phone.getText(/^Check this, no source found: .*returned to work/);
    await expect(flag).toBeVisible();

    await getField(phone, 'Session content').fill('Explored the pattern of waking at 3 am.');

    await expect(flag).toBeHidden();
  });

  test('says that a misquoting sentence was removed', async ({ phone }) => {
    await expect(phone.getText('1 sentence was removed')).toBeVisible();
  });

  test('is still approved with one tap', async ({ phone }) => {
    await phone.tapButton('Approve');

    await expect(phone.getText('Summary approved')).toBeVisible();
  });
});

for (const behaviour of ['refusal', 'cutOff', 'truncation', 'invalidJson', 'rateLimit']) {
  test(`Retry drafts from the kept transcript after ${behaviour}`, async ({ phone, server }) => {
    await server.setModelBehaviour(behaviour);
    await recordSession(phone);
    await rateRisk(phone, 'None');
    await phone.tapButton('Continue');
    await expect(phone.getButton(/^Write it yourself/)).toBeVisible();

    await server.setModelBehaviour('draft');
    await phone.tapButton('Retry');

    await expect(getField(phone, 'Plan')).toHaveValue(/Meet again next week/);
  });
}

test('a failed regeneration keeps the edited draft', async ({ phone, server }) => {
  await draftSession(phone);
  await getField(phone, 'Plan').fill(EDITED_PLAN);
  await server.setModelBehaviour('error');

  await phone.tapButton('Regenerate');
  await phone.tapButton('Replace with a new draft');

  await expect(phone.getButton('Retry')).toBeVisible();
  await expect(getField(phone, 'Plan')).toHaveValue(EDITED_PLAN);
});

test('a transcript under ten words goes to the manual editor', async ({ phone }) => {
  await recordSession(phone, { lines: ['Sorry, I have to leave early.'] });
  await rateRisk(phone, 'None');

  await continueToSummary(phone);

  await expect(phone.getText('too little to draft from')).toBeVisible();
});

test('a high rating offers the crisis lines at once and before approval', async ({ phone }) => {
  await recordSession(phone);
  await rateRisk(phone, 'High');
  await expect(phone.getButton('Show crisis lines')).toBeInViewport();
  await attachQuote(phone);
  await continueToSummary(phone);

  await phone.tapButton('Approve');
  await phone.tapButton('Show crisis lines');

  await expect(phone.getButton(/^Call Lifeline/)).toBeVisible();
});

test('a changed risk screen and earlier edits both reach the record', async ({ phone }) => {
  await draftSession(phone);
  await getField(phone, 'Plan').fill(EDITED_PLAN);

  await phone.tapButton('Change the risk screen');
  await answerRiskItem(phone, 'Hopelessness', 'Yes');
  await rateRisk(phone, 'Moderate');
  await attachQuote(phone);
  await continueToSummary(phone);
  await approveSummary(phone);
  await openLatestSummary(phone, 'Maya Okafor');

  await expect(phone.getText(EDITED_PLAN)).toBeVisible();
  await expect(phone.getText(/^Moderate$/)).toBeVisible();
  await expect(phone.getText(`“${SCRIPTED_QUOTE}”`)).toBeVisible();
});

test('an edit survives a kill', async ({ page, phone }) => {
  await draftSession(phone);
  await phone.control('setConnected', false);
  await getField(phone, 'Plan').fill(EDITED_PLAN);

  await page.reload();
  await openSession(phone, 'Maya Okafor');

  await expect(getField(phone, 'Plan')).toHaveValue(EDITED_PLAN);
});

test('the approved summary names its approver and the model draft', async ({ phone }) => {
  await draftSession(phone);
  await approveSummary(phone);

  await openLatestSummary(phone, 'Maya Okafor');

  await expect(phone.getText(/^Approved by Hannah/)).toBeVisible();
  await expect(phone.getText('Drafted by AI')).toBeVisible();
});

test('an addendum is listed under the original', async ({ phone }) => {
  await openLatestSummary(phone, 'Maya Okafor');

  await phone.tapButton('Add an addendum');
  await getField(phone, 'Addendum').fill('Maya rang on Wednesday.');
  await phone.tapButton('Add to the record');

  await expect(phone.getHeading('Addenda')).toBeVisible();
  await expect(phone.getText('Maya rang on Wednesday.')).toBeVisible();
});

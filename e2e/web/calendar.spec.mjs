import { expect, test } from '../support/fixtures.mjs';
import { getButton, getHeading, signInOnWeb, submitBooking } from '../support/web.mjs';

// A Tuesday without seeded appointments. Sydney's daylight saving ends on 1 April 2040.
const DATE = '2040-03-20';
const MAYA_AT_TEN = { fullName: 'Maya Okafor', date: DATE, time: '10:00' };
const WEEKLY = { repeats: 'Weekly', sessionCount: 3 };

function getEvent(page, text) {
  return page.getByRole('button', { name: text });
}

function getSlot(page, time) {
  return page.locator(`.fc-timegrid-slot-lane[data-time="${time}:00"]`);
}

async function book(page, booking) {
  await submitBooking(page, booking);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getEvent(page, new RegExp(`^${booking.fullName}.*2040`))).toBeVisible();
}

async function dragByHours(page, locator, hourCount) {
  const { height: slotHeight } = await getSlot(page, '10:00').boundingBox();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 2 * hourCount * slotHeight, { steps: 5 });
  await page.mouse.up();
}

test.use({ timezoneId: 'Australia/Sydney' });

test.beforeEach(({ page, server, practice }) =>
  signInOnWeb(page, server, practice, `calendar?date=${DATE}`),
);

test('an appointment can be booked by keyboard alone', async ({ page }) => {
  await getButton(page, 'New appointment').press('Enter');
  await expect(page.getByRole('combobox', { name: 'Client' })).toBeFocused();

  await page.keyboard.type('siobhan');
  await expect(page.getByRole('option', { name: 'Siobhán O’Neill' })).toBeVisible();
  await page.keyboard.press('Enter');
  await getButton(page, 'Book appointment').press('Enter');

  await expect(getEvent(page, /^Siobhán O’Neill.*20 Mar 2040, 9:00–9:50 am/)).toBeVisible();
  await expect(getButton(page, 'New appointment')).toBeFocused();
});

test('an appointment can be moved and resized by keyboard', async ({ page }) => {
  await book(page, MAYA_AT_TEN);

  await getEvent(page, 'Maya Okafor').press('Enter');
  await page.getByLabel('Start time').fill('14:30');
  await page.getByLabel('Length in minutes').fill('90');
  await page.keyboard.press('Enter');

  await expect(getEvent(page, '20 Mar 2040, 2:30–4:00 pm')).toBeVisible();
});

test('a click on a free time starts a booking there', async ({ page }) => {
  await getSlot(page, '13:30').click();

  await expect(page.getByLabel('Date')).toHaveValue('2040-03-21');
  await expect(page.getByLabel('Start time')).toHaveValue('13:30');
  await expect(page.getByLabel('Length in minutes')).toHaveValue('50');
});

test('dragging moves an appointment', async ({ page }) => {
  await book(page, MAYA_AT_TEN);

  await dragByHours(page, getEvent(page, 'Maya Okafor'), 3);
  await expect(page.getByText('Changed to')).toBeVisible();
  await page.reload();

  await expect(getEvent(page, '20 Mar 2040, 1:00–1:50 pm')).toBeVisible();
});

test('dragging its lower edge resizes an appointment', async ({ page }) => {
  await book(page, MAYA_AT_TEN);
  await getEvent(page, 'Maya Okafor').hover();

  await dragByHours(page, page.locator('.fc-event-resizer-end'), 1);

  await expect(getEvent(page, '20 Mar 2040, 10:00–11:50 am')).toBeVisible();
});

test('a drag onto another appointment is undone with the clash named', async ({ page }) => {
  await book(page, MAYA_AT_TEN);
  await book(page, { fullName: 'Jo Russo', date: DATE, time: '13:00' });

  await dragByHours(page, getEvent(page, 'Maya Okafor'), 3);

  await expect(page.getByRole('alert')).toContainText('Jo Russo with Hannah Lee');
  await expect(getEvent(page, /^Maya Okafor.*10:00–10:50 am/)).toBeVisible();
});

test('a double booking names the clash and keeps the form', async ({ page }) => {
  await book(page, MAYA_AT_TEN);

  await submitBooking(page, { fullName: 'Jo Russo', date: DATE, time: '10:30' });

  await expect(page.getByRole('alert')).toContainText(
    'Maya Okafor with Hannah Lee, Tue 20 Mar 2040, 10:00–10:50 am',
  );
  await expect(page.getByLabel('Start time')).toHaveValue('10:30');
});

test('a weekly series keeps its local time across daylight saving', async ({ page }) => {
  await book(page, { ...MAYA_AT_TEN, ...WEEKLY });

  await getButton(page, 'Next week').click();
  await getButton(page, 'Next week').click();

  await expect(getEvent(page, '3 Apr 2040, 10:00–10:50 am')).toBeVisible();
});

test('cancelling this and later appointments keeps the earlier one', async ({ page }) => {
  await book(page, { ...MAYA_AT_TEN, ...WEEKLY });
  await page.getByText('Month', { exact: true }).click();

  await getEvent(page, '27 Mar 2040').click();
  await getButton(page, 'Cancel appointment').click();
  await page.getByLabel('This and later appointments').check();
  await getButton(page, 'Yes, cancel').click();

  await expect(page.getByText('2 appointments cancelled.')).toBeVisible();
  await expect(getEvent(page, 'Maya Okafor')).toHaveText([/20 Mar 2040/]);
});

test('a cancelled appointment is shown on request', async ({ page }) => {
  await book(page, MAYA_AT_TEN);
  await getEvent(page, 'Maya Okafor').click();
  await getButton(page, 'Cancel appointment').click();
  await getButton(page, 'Yes, cancel').click();

  await page.getByLabel('Show cancelled appointments').check();

  await expect(getEvent(page, /^Maya Okafor.*Cancelled$/)).toBeVisible();
});

test('each counsellor has their own calendar', async ({ page }) => {
  await book(page, MAYA_AT_TEN);

  await page.getByLabel('Counsellor').selectOption('Sarah Whitford');

  await expect(page.getByText('No appointments this week')).toBeVisible();
});

test('a day’s heading opens that day', async ({ page }) => {
  await page.getByText('Thu 22').press('Enter');

  await expect(getHeading(page, 'Thursday 22 March 2040')).toBeVisible();
});

test('Escape asks before discarding a changed form', async ({ page }) => {
  await getButton(page, 'New appointment').click();
  await page.getByLabel('Length in minutes').fill('80');

  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Length in minutes')).toHaveValue('80');
});

test('a link from a client’s record opens a booking for them', async ({
  page,
  server,
  practice,
}) => {
  await page.goto(`${server.url}/app/calendar?bookClientId=${practice.clientIds['Jo Russo']}`);

  await expect(page.getByRole('combobox', { name: 'Client' })).toHaveValue('Jo Russo');
});

test('Needs attention leads to an expired consent', async ({ page, practice }) => {
  const attention = page.getByRole('region', { name: 'Needs attention' });
  await expect(attention).toContainText('2 summaries');

  await attention.getByRole('link', { name: 'Jo Russo Recording consent expired' }).click();

  await expect(page).toHaveURL(new RegExp(`/clients/${practice.clientIds['Jo Russo']}/consents$`));
});

test('a series follows the practice’s daylight saving, not the browser’s', async ({
  page,
  server,
  practice,
}) => {
  await server.queryDatabase(
    "UPDATE practices SET time_zone = 'Australia/Brisbane' WHERE id = %s",
    [practice.practiceId],
  );
  await book(page, { ...MAYA_AT_TEN, ...WEEKLY });

  await getButton(page, 'Next week').click();
  await getButton(page, 'Next week').click();

  await expect(getEvent(page, '3 Apr 2040, 9:00–9:50 am')).toBeVisible();
});

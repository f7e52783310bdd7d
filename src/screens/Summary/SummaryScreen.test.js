import { screen } from '@testing-library/react-native';

import { buildAppointment, buildClient, buildNote, buildSummary } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { renderApp } from '../../testing/renderApp';
import { openClientFile, pressButton, typeText } from '../../testing/userActions';

const ADDENDUM = 'Maya rang on Wednesday.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openSummaries(summaryFields) {
  const client = buildClient();
  const summary = buildSummary({ client, ...summaryFields });
  const appointment = buildAppointment({ client, startsAt: summary.sessionStartsAt });
  const note = buildNote({ id: summary.id, state: 'approved', appointment, lines: [], summary });
  const app = await renderApp({ api: createFakeApi({ clients: [client], notes: [note] }) });
  await openClientFile({ tab: 'Summaries' });
  return { ...app, summary };
}

const pressSummary = () => pressButton(/Approved by/);

test.each([
  [true, 'Drafted by AI'],
  [false, 'Written by the counsellor'],
])('isModelDrafted %s shows "%s" and the approver', async (isModelDrafted, expectedText) => {
  await openSummaries({ isModelDrafted });

  await pressSummary();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Approved by Hannah Lee')).toBeOnTheScreen();
});

test('opening it online is one audited read', async () => {
  const { api } = await openSummaries();

  await pressSummary();

  expect(api.getRequests('GET /notes/:id')).toHaveLength(1);
  expect(api.data.viewEvents).toEqual([]);
});

test('a view offline reaches the audit log later', async () => {
  const { api, setOnline, summary } = await openSummaries();
  await setOnline(false);
  await pressSummary();

  await setOnline(true);

  expect(api.data.viewEvents.filter(event => event.entity === 'note')).toMatchObject([
    { entityId: summary.id },
  ]);
});

test('a view whose fetch has no answer reaches the audit log after a kill', async () => {
  const { api, restartApp, summary } = await openSummaries();
  api.holdRoute('GET /notes/:id');
  await pressSummary();

  await restartApp();

  expect(api.data.viewEvents).toMatchObject([{ entity: 'note', entityId: summary.id }]);
});

test('an addendum is listed under the original', async () => {
  await openSummaries();
  await pressSummary();
  await pressButton('Add an addendum');

  await typeText('Addendum', ADDENDUM);
  await pressButton('Add to the record');

  expect(screen.getByRole('heading', { name: 'Addenda' })).toBeOnTheScreen();
  expect(screen.getByText(ADDENDUM)).toBeOnTheScreen();
});

test('an empty addendum is refused', async () => {
  await openSummaries();
  await pressSummary();
  await pressButton('Add an addendum');

  await pressButton('Add to the record');

  expect(screen.getByRole('alert')).toHaveTextContent('Write the addendum first.');
});

test('an unsent addendum is kept after leaving', async () => {
  await openSummaries();
  await pressSummary();
  await pressButton('Add an addendum');
  await typeText('Addendum', ADDENDUM);

  await pressButton('Back');
  await pressButton('Continue addendum');

  expect(screen.getByLabelText('Addendum')).toHaveDisplayValue(ADDENDUM);
});

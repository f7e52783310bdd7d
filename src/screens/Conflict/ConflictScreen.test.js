import { screen } from '@testing-library/react-native';

import { discardNote, editSection } from '../../store/notes';
import { buildNote, buildRiskScreen, buildSections } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import { pressButton, pressByRole } from '../../testing/userActions';

const LOCAL_PLAN = 'Written on this phone.';
const OTHER_PLAN = 'Written on the other phone.';

const editPlan = ({ id }) => editSection({ noteId: id, section: 'plan', text: LOCAL_PLAN });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function editElsewhere(serverNote) {
  serverNote.sections = buildSections({ plan: OTHER_PLAN });
  serverNote.version += 1;
}

/** Makes a local change offline, lets `changeServer` act, reconnects, and opens the refused note. */
async function openConflict(changeServer, createLocalChange = editPlan) {
  const api = createFakeApi();
  const serverNote = buildNote({
    appointment: api.data.appointments[0],
    state: 'drafted',
    riskScreen: buildRiskScreen(),
    sections: buildSections(),
  });
  api.data.notes.push(serverNote);
  const app = await renderApp({ api });
  await app.setOnline(false);
  await actAndSettle(() => app.store.dispatch(createLocalChange(serverNote)));
  changeServer(serverNote, api);
  await app.setOnline(true);
  await pressButton(/Couldn’t send$/);
  return { ...app, serverNote };
}

test('an edit made elsewhere is one tap from this phone’s text', async () => {
  await openConflict(editElsewhere);
  expect(screen.getByText(LOCAL_PLAN)).toBeOnTheScreen();

  await pressByRole('radio', 'Other version');

  expect(screen.getByText(OTHER_PLAN)).toBeOnTheScreen();
});

test('only the parts that differ are marked', async () => {
  await openConflict(editElsewhere);

  expect(screen.getAllByText('Differs')).toHaveLength(1);
});

test('cancelling a confirmation changes neither version', async () => {
  const { serverNote } = await openConflict(editElsewhere);

  await pressButton('Keep the other version');
  await pressButton('Cancel');

  expect(screen.getByText(LOCAL_PLAN)).toBeOnTheScreen();
  expect(serverNote.sections.plan).toBe(OTHER_PLAN);
});

test('neither version can be chosen before the other has loaded', async () => {
  const { setOnline } = await openConflict(editElsewhere);
  await pressButton('Back');
  await setOnline(false);

  await pressButton(/Couldn’t send$/);

  expect(screen.getByText(/^Connect to see the other version/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep this phone’s version' })).toBeDisabled();
});

test('Try again sends a note that was refused for another reason', async () => {
  const { serverNote } = await openConflict((note, api) =>
    api.failNext('PUT /notes/:id/sections', { status: 422, code: 'invalid_request' }),
  );

  await pressButton('Try again');

  expect(serverNote.sections.plan).toBe(LOCAL_PLAN);
});

test('a discard of a note approved elsewhere is explained, and can be dismissed', async () => {
  await openConflict(
    serverNote => {
      serverNote.state = 'approved';
    },
    ({ id, appointment }) => discardNote({ noteId: id, appointment }),
  );
  expect(screen.getByText(/^It had already been approved/)).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.queryByText('Couldn’t send')).toBeNull();
});

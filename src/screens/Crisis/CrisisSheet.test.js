import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { buildPractice } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { renderApp } from '../../testing/renderApp';
import { pressButton, pressTab } from '../../testing/userActions';

const PRACTICE_LINE = 'Call After-hours team, 02 5550 0100';
const DEFAULT_LINE = 'Call 13YARN, 13 92 76';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the default lines show before the first sign-in', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Crisis lines');

  expect(screen.getByRole('button', { name: DEFAULT_LINE })).toBeOnTheScreen();
});

test('the default lines show for a practice that has none', async () => {
  await renderApp({ api: createFakeApi({ practice: buildPractice({ crisisLines: [] }) }) });

  await pressButton('Crisis lines');

  expect(screen.getByRole('button', { name: DEFAULT_LINE })).toBeOnTheScreen();
});

test('the practice’s lines dial offline, after sign-out and a restart', async () => {
  const { controls, setOnline, restartApp } = await renderApp();
  await pressTab('Settings');
  await pressButton('Sign out');
  await setOnline(false);
  await restartApp();

  await pressButton('Crisis lines');
  await pressButton(PRACTICE_LINE);

  expect(controls.getDialledNumbers()).toEqual(['02 5550 0100']);
});

test('a device that cannot dial shows the number', async () => {
  const { controls } = await renderApp();
  controls.setCanDial(false);

  await pressButton('Crisis lines');
  await pressButton(PRACTICE_LINE);

  expect(screen.getByText(/Dial 02 5550 0100 from another phone/)).toBeOnTheScreen();
});

test('Android back closes the sheet', async () => {
  await renderApp();
  await pressButton('Crisis lines');

  fireEvent(screen.getByText(/^Tap to call/), 'requestClose');

  await waitForElementToBeRemoved(() => screen.queryByText(/^Tap to call/));
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

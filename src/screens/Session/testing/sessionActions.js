import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildAppointment, buildClient, buildNote } from '../../../testing/factories';
import { createFakeApi } from '../../../testing/fakeApi';
import { actAndSettle, renderApp, settleApp } from '../../../testing/renderApp';
import { pressButton } from '../../../testing/userActions';

/** Renders the app and opens the capture screen of `client`'s appointment. */
export async function openCapture({ client = buildClient(), fakes } = {}) {
  const app = await renderApp({ api: createFakeApi({ clients: [client] }), fakes });
  await pressButton('Start session');
  return app;
}

/** Opens the capture screen, starts recording and speaks `lines`. */
export async function startRecording({ lines = [], ...options } = {}) {
  const app = await openCapture(options);
  await pressButton('Start recording');
  await actAndSettle(() => lines.forEach(app.controls.recognizer.emitFinal));
  return app;
}

/** Renders Today with one note that awaits its summary. `serverNote` is the fake API's copy. */
export async function renderAppWithNote({ client = buildClient(), fakes, ...noteFields } = {}) {
  const appointment = buildAppointment({ client, status: 'done' });
  const serverNote = buildNote({ appointment, ...noteFields });
  const api = createFakeApi({
    clients: [client],
    appointments: [appointment],
    notes: [serverNote],
  });
  return { ...(await renderApp({ api, fakes })), serverNote };
}

export async function pressNoteRow() {
  fireEvent.press(screen.getAllByRole('button', { name: /^Maya Okafor/ })[0]);
  await settleApp();
}

export async function openNote(options) {
  const app = await renderAppWithNote(options);
  await pressNoteRow();
  return app;
}

export function getRadio(groupLabel, name) {
  return within(screen.getByLabelText(groupLabel)).getByRole('radio', { name });
}

export async function pressRadio(groupLabel, name) {
  fireEvent.press(getRadio(groupLabel, name));
  await settleApp();
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { selectIsRecordingActive } from '../../store/recordingSlice';
import { buildClient, buildConsent, DAY_MS, getIsoTime } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import { pressButton, pressByRole, typeText } from '../../testing/userActions';
import { getHeading, openCapture, startRecording } from '../Session/testing/sessionActions';

const LINE = 'I wake at three and just lie there.';
const REVOKED = { revoked: true, revokedAt: getIsoTime(-DAY_MS) };

const getSentTexts = api => api.data.notes[0].lines.map(line => line.text);

function createFakes(arrange) {
  const fakes = createFakeServices();
  arrange(fakes.controls);
  return fakes;
}

// The fake recognizer sends no levels here, so real time would eventually report a stall.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('consent', () => {
  test.each([
    ['missing', [], /Maya hasn’t consented to recording/],
    ['expired', [buildConsent({ expiresAt: getIsoTime(-DAY_MS) })], /recording expired on/],
    ['revoked', [buildConsent(REVOKED)], /Maya withdrew consent/],
  ])('%s blocks recording and offers typed notes', async (_name, consents, message) => {
    await openCapture({ client: buildClient({ consents }) });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type notes' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
  });

  test('revoked since the last sync blocks recording', async () => {
    const { api } = await renderApp();
    api.data.clients[0].consents = [buildConsent(REVOKED)];

    await pressButton('Start session');

    expect(getHeading('This session can’t be recorded')).toBeOnTheScreen();
  });

  test('found revoked after the start turns the microphone off', async () => {
    const { api, controls } = await renderApp();
    api.data.clients[0].consents = [buildConsent(REVOKED)];
    const releaseClientFile = api.holdRoute('GET /clients/:id');
    await pressButton('Start session');
    await pressButton('Start recording');

    await actAndSettle(releaseClientFile);

    expect(controls.recognizer.isListening()).toBe(false);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeDisabled();
  });

  test('that cannot be checked blocks recording', async () => {
    const api = createFakeApi();
    api.data.clients = [];
    const { setOnline } = await renderApp({ api });
    await setOnline(false);

    await pressButton('Start session');

    expect(getHeading('Consent can’t be checked')).toBeOnTheScreen();
  });
});

describe('the phone', () => {
  test('explains a refused permission and creates no note', async () => {
    const fakes = createFakes(controls => controls.setPermissionResult('denied'));

    const { store } = await startRecording({ fakes });

    expect(getHeading('Stillnote can’t use the microphone')).toBeOnTheScreen();
    expect(store.getState().notes.byId).toEqual({});
  });

  test('can record after the permission is granted in its Settings', async () => {
    const fakes = createFakes(controls => controls.setPermissionStatus('denied'));
    const { controls } = await openCapture({ fakes });

    await actAndSettle(controls.goToBackground);
    controls.setPermissionStatus('granted');
    await actAndSettle(controls.goToForeground);

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  test.each(['unsupportedSystem', 'unsupportedLanguage'])('explains %s', async availability => {
    const fakes = createFakes(controls => controls.setSpeechAvailability(availability));

    await openCapture({ fakes });

    expect(getHeading('This phone can’t record')).toBeOnTheScreen();
  });

  test('can record after it downloads the speech model', async () => {
    await openCapture({
      fakes: createFakes(controls => controls.setSpeechAvailability('modelRequired')),
    });

    await pressButton('Download');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('Stop sends the last sentence and opens the risk screen', async () => {
    const { api, controls } = await startRecording({ lines: [LINE] });
    await actAndSettle(() => controls.recognizer.emitPartial('see you next'));

    await pressButton('Stop');

    expect(getHeading('Risk screen')).toBeOnTheScreen();
    expect(getSentTexts(api)).toEqual([LINE, 'see you next']);
  });

  test('the store reports it as active until Stop', async () => {
    const { store } = await startRecording();
    expect(selectIsRecordingActive(store.getState())).toBe(true);

    await pressButton('Stop');

    expect(selectIsRecordingActive(store.getState())).toBe(false);
  });

  test('after backgrounding and unlocking it shows the gap and waits for Resume', async () => {
    const { controls } = await startRecording({ lines: [LINE] });

    await actAndSettle(controls.goToBackground);
    await actAndSettle(controls.goToForeground);

    expect(screen.getByText('Paused while Stillnote was in the background')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
    expect(controls.recognizer.isListening()).toBe(false);
  });

  test('a stalled engine replaces the timer with a warning', async () => {
    const { controls } = await startRecording();

    await actAndSettle(() => Array(300).fill(0.9).forEach(controls.recognizer.emitLevel));

    expect(await screen.findByText('Nothing is being transcribed')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('hiding the transcript keeps listening', async () => {
    const { controls } = await startRecording({ lines: [LINE] });

    await pressButton('Hide transcript');

    expect(screen.queryByText(LINE)).toBeNull();
    expect(controls.recognizer.isListening()).toBe(true);
  });

  test('a hidden transcript stays hidden after typing notes', async () => {
    await startRecording({ lines: [LINE] });
    await pressButton('Hide transcript');

    await pressButton('Type notes');
    await pressButton('Back to recording');

    expect(screen.queryByText(LINE)).toBeNull();
  });

  test('a bookmarked line is offered in the quote picker', async () => {
    await startRecording({ lines: ['How are the nights?', LINE] });
    await pressByRole('checkbox', `Bookmark: ${LINE}`);
    await pressButton('Stop');
    await pressButton('Add quote');

    await pressByRole('radio', 'Bookmarked 1');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(LINE);
  });

  test('Stop and discard turns the microphone off before it asks', async () => {
    const { controls } = await startRecording({ lines: [LINE] });

    await pressButton('Stop and discard');

    expect(controls.recognizer.isListening()).toBe(false);
    expect(getHeading('Discard this note?')).toBeOnTheScreen();
  });

  test('a confirmed discard erases the lines and returns to Today', async () => {
    const { api } = await startRecording({ lines: [LINE] });

    await pressButton('Stop and discard');
    await pressButton('Discard note');

    expect(api.data.notes).toMatchObject([{ state: 'discarded', lines: [] }]);
    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('asks first and keeps listening meanwhile', async () => {
    const { controls } = await startRecording();

    await pressButton('Back');

    expect(getHeading('Pause and leave?')).toBeOnTheScreen();
    expect(controls.recognizer.isListening()).toBe(true);
  });

  test('turns the microphone off and keeps the session on Today', async () => {
    const { controls } = await startRecording({ lines: [LINE] });

    await pressButton('Back');
    await pressButton('Pause and leave');

    expect(controls.recognizer.isListening()).toBe(false);
    expect(screen.getByRole('button', { name: /^Resume or finish/ })).toBeOnTheScreen();
  });

  test('during the permission prompt never turns the microphone on', async () => {
    const fakes = createFakeServices();
    let resolvePrompt;
    fakes.services.permissions.requestSpeechPermission = () =>
      new Promise(resolve => (resolvePrompt = resolve));
    await startRecording({ fakes });

    await pressButton('Back');
    await actAndSettle(() => resolvePrompt('granted'));

    expect(fakes.controls.recognizer.isListening()).toBe(false);
  });
});

test('the microphone stays off when the app locks during the permission prompt', async () => {
  const fakes = createFakeServices();
  let resolvePrompt;
  fakes.services.permissions.requestSpeechPermission = () =>
    new Promise(resolve => (resolvePrompt = resolve));
  const start = jest.spyOn(fakes.services.recognizer, 'start');
  await startRecording({ fakes });

  await actAndSettle(fakes.controls.goToBackground);
  await actAndSettle(() => resolvePrompt('granted'));

  expect(start).not.toHaveBeenCalled();
});

describe('after a restart', () => {
  test('the recording resumes after its saved lines', async () => {
    const { api, controls, restartApp } = await startRecording({ lines: [LINE] });
    await pressButton('Pause');
    await restartApp();

    await pressButton(/^Resume or finish/);
    await pressButton('Resume');
    await actAndSettle(() => controls.recognizer.emitFinal('Where were we?'));
    await pressButton('Stop');

    expect(getSentTexts(api)).toEqual([LINE, 'Resumed after a gap', 'Where were we?']);
  });

  test('Stop finishes the recording without the microphone', async () => {
    const { api, restartApp } = await startRecording({ lines: [LINE] });
    await restartApp();

    await pressButton(/^Resume or finish/);
    await pressButton('Stop');

    expect(api.data.notes[0].state).toBe('transcribed');
  });

  test('typed notes are still in their field', async () => {
    const { restartApp } = await openCapture();
    await pressButton('Type notes');
    await typeText('Session notes', 'Sleeping better.');
    await restartApp();

    await pressButton(/^Resume or finish/);

    expect(screen.getByLabelText('Session notes')).toHaveDisplayValue('Sleeping better.');
  });
});

describe('typed notes', () => {
  test('become one typed line for each paragraph', async () => {
    const { api } = await openCapture({ client: buildClient({ consents: [] }) });
    await pressButton('Type notes');
    await typeText('Session notes', 'Sleeping better.\n\nI feel lighter.\n');

    await pressButton('Continue');

    expect(api.data.notes[0].lines).toMatchObject([
      { text: 'Sleeping better.', inputType: 'typed' },
      { text: 'I feel lighter.', inputType: 'typed' },
    ]);
  });

  test('follow the recording when Stop ends the session', async () => {
    const { api } = await startRecording({ lines: [LINE] });
    await pressButton('Type notes');
    await typeText('Session notes', 'Tearful at the end.');
    await pressButton('Back to recording');

    await pressButton('Stop');

    expect(getSentTexts(api)).toEqual([LINE, 'Tearful at the end.']);
  });

  test('refuse an over-long paste and keep the earlier text', async () => {
    await openCapture();
    await pressButton('Type notes');
    await typeText('Session notes', 'Sleeping better.');

    await typeText('Session notes', 'a'.repeat(20001));

    expect(screen.getByRole('alert')).toHaveTextContent(/20,000 characters/);
    expect(screen.getByLabelText('Session notes')).toHaveDisplayValue('Sleeping better.');
  });
});

import { AxiosError } from 'axios';

import { createFakeServices } from '../../dev/fakes';
import { createAppStore } from '../store';
import { startApp } from '../store/appLifecycle';
import { signedIn } from '../store/auth/authSlice';
import { appendLine, saveRiskScreen, startNote, stopNote } from '../store/notes';
import { buildRiskScreen } from './factories';
import { createFakeApi } from './fakeApi';
import { createFakeSession } from './fakeAuthRoutes';

const { setImmediate } = jest.requireActual('timers');

export const SPOKEN_LINES = [
  'How have the nights been since we last spoke?',
  'I wake at three and just lie there.',
];

/** Runs every promise callback that is ready, without advancing the timers. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export function createTimeoutError(config) {
  return new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
}

/** After `process.isKilled` is set, calls to the methods neither run nor settle. */
function bindToProcess(methods, process) {
  return Object.fromEntries(
    Object.keys(methods).map(name => [
      name,
      (...args) => (process.isKilled ? new Promise(() => {}) : methods[name](...args)),
    ]),
  );
}

/**
 * The real store without screens, on fake services and the fake API. Storage and the keychain
 * outlive `restart`. Tests must use fake timers.
 */
export function createTestPhone(api = createFakeApi()) {
  const { services, controls } = createFakeServices();
  const transport = { send: api.adapter };
  let process;
  let store;
  let stopApp;

  const phone = {
    api,
    services,
    controls,
    transport,
    dispatch: action => store.dispatch(action),
    select: (selector, ...args) => selector(store.getState(), ...args),

    /** Dispatches `action`, and waits for the storage writes and requests that follow it. */
    async run(action) {
      try {
        return await store.dispatch(action);
      } finally {
        await flushPromises();
      }
    },

    /** Kills the app, with no chance to save, and launches it. */
    async restart() {
      if (process) {
        process.isKilled = true;
        stopApp();
      }
      process = { isKilled: false };
      store = createAppStore({
        ...services,
        storage: bindToProcess(services.storage, process),
        keychain: bindToProcess(services.keychain, process),
        apiAdapter: bindToProcess(transport, process).send,
      });
      stopApp = store.dispatch(startApp());
      await flushPromises();
    },

    async signIn(user = api.data.users[0]) {
      const { sessionId, token, expiresAt } = createFakeSession(api.data, user);
      const session = { id: sessionId, token, expiresAt, clockOffsetMs: 0 };
      await phone.run(signedIn({ user, session }));
    },

    async setOnline(isOnline) {
      api.setOffline(!isOnline);
      controls.setConnected(isOnline);
      await flushPromises();
    },

    async advanceTime(durationMs) {
      await jest.advanceTimersByTimeAsync(durationMs);
      await flushPromises();
    },

    /** The server handles the next request whose URL ends with `path`, but the phone times out. */
    loseNextResponse(path) {
      transport.send = async config => {
        if (!config.url.endsWith(path)) {
          return api.adapter(config);
        }
        transport.send = api.adapter;
        await api.adapter(config);
        throw createTimeoutError(config);
      };
    },

    async listNoteRowKeys() {
      return (await services.storage.getAllKeys()).filter(key => key.includes('/notes/'));
    },

    appendSpeech: (noteId, text) =>
      phone.run(appendLine({ noteId, text, offsetMs: 0, inputType: 'speech' })),

    /** Returns the id of a note that is still recording. */
    async recordNote(appointment = api.data.appointments[0]) {
      const noteId = await phone.run(startNote({ appointment }));
      for (const text of SPOKEN_LINES) {
        await phone.appendSpeech(noteId, text);
      }
      return noteId;
    },

    /** Returns the id of a stopped note with a complete risk screen. */
    async recordRatedNote(appointment) {
      const noteId = await phone.recordNote(appointment);
      await phone.run(stopNote(noteId));
      await phone.run(saveRiskScreen({ noteId, ...buildRiskScreen() }));
      await phone.advanceTime(10000);
      return noteId;
    },
  };
  return phone;
}

export async function launchSignedInPhone(api) {
  const phone = createTestPhone(api);
  await phone.restart();
  await phone.signIn();
  return phone;
}

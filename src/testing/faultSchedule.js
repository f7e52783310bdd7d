/*
 * Runs a schedule of user actions and faults against the real store, and records what the phone
 * reported as saved. Storage writes and network transfers complete only when the schedule says so.
 */
import { AxiosError } from 'axios';

import { signOut } from '../store/auth/authThunks';
import { refreshToday } from '../store/cache/cacheThunks';
import * as notes from '../store/notes';
import { buildAppointment, buildRiskScreen, buildUser } from './factories';
import { createFakeApi } from './fakeApi';
import { createTestPhone, createTimeoutError, flushPromises } from './testPhone';

const USERS = [buildUser(), buildUser({ id: 'user-sarah', email: 'sarah@example.com' })];

function createFaultyPhone() {
  const phone = createTestPhone(createFakeApi({ users: USERS, appointments: [] }));
  const { storage, keychain } = phone.services;
  const device = {
    writes: [],
    transfers: [],
    failingReadPattern: null,
    hasWriteFailed: false,
    isDraftSent: false,
  };

  for (const name of ['setItem', 'removeItem']) {
    const write = storage[name];
    storage[name] = async (key, value) => {
      const isNoteRow = key.includes('/notes/');
      const fault = isNoteRow && (await new Promise(resolve => device.writes.push(resolve)));
      if (fault !== 'failBefore') {
        await write(key, value);
      }
      if (fault) {
        device.hasWriteFailed = true;
        throw new Error(`Write of ${key} failed`);
      }
    };
  }

  for (const [owner, name] of [
    [storage, 'getItem'],
    [keychain, 'getSecret'],
  ]) {
    const read = owner[name];
    owner[name] = async key => {
      if (device.failingReadPattern?.test(key)) {
        throw new Error(`Read of ${key} failed`);
      }
      return read(key);
    };
  }

  const waitForTransfer = () => new Promise(resolve => device.transfers.push(resolve));
  phone.transport.send = async config => {
    device.isDraftSent ||= config.url.endsWith('/draft');
    const fault = await waitForTransfer();
    if (fault === 'serverError') {
      const response = { status: 503, data: '', headers: {}, config };
      throw new AxiosError('Unavailable', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    if (fault === 'delayRequest') {
      waitForTransfer().then(() => Promise.allSettled([phone.api.adapter(config)]));
      throw createTimeoutError(config);
    }
    const response = phone.api.adapter(config);
    await Promise.allSettled([response]);
    if (fault === 'loseResponse') {
      throw createTimeoutError(config);
    }
    await waitForTransfer();
    return response;
  };
  return { phone, device };
}

export function createScheduleRunner() {
  const { phone, device } = createFaultyPhone();
  /** By appointment id: `{userId, lines, edits, discards, partial}`. */
  const histories = new Map();
  const views = [];
  let textCount = 0;

  const createText = () => `Text number ${(textCount += 1)} of this schedule, with enough words.`;
  const getUserId = () => phone.select(notes.selectUserId);

  /** Adds `entry` to `entries`, and marks it once the phone reports that it is saved. */
  function dispatchAndTrack(entries, entry, action) {
    if (!entries.includes(entry)) {
      entries.push(entry);
    }
    phone.dispatch(action).then(isSaved => {
      entry.isSaved ||= isSaved;
    });
  }

  function appendLine({ id, state }, history) {
    const line = history.partial ?? { text: createText() };
    const inputType = state === 'recording' ? 'speech' : 'typed';
    history.partial = null;
    const action = notes.appendLine({ noteId: id, text: line.text, offsetMs: 0, inputType });
    dispatchAndTrack(history.lines, line, action);
  }

  function stopRecording(note, history) {
    if (history.partial) {
      appendLine(note, history);
    }
    phone.dispatch(notes.stopNote(note.id));
  }

  const noteCommands = {
    appendLine,
    saveCheckpoint(note, history) {
      if (note.state === 'recording') {
        history.partial ??= { text: createText() };
        const checkpoint = { partialText: history.partial.text, offsetMs: 0, elapsedMs: 0 };
        const action = notes.saveCheckpoint({ noteId: note.id, ...checkpoint });
        dispatchAndTrack(history.lines, history.partial, action);
      }
    },
    editSection(note, history) {
      stopRecording(note, history);
      const edit = { text: createText() };
      const action = notes.editSection({ noteId: note.id, section: 'plan', text: edit.text });
      dispatchAndTrack(history.edits, edit, action);
    },
    async requestDraft(note, history) {
      stopRecording(note, history);
      phone.dispatch(notes.saveRiskScreen({ noteId: note.id, ...buildRiskScreen() }));
      device.isDraftSent = false;
      const draft = notes.draftNote({ noteId: note.id });
      Promise.allSettled([phone.dispatch(draft)]);
      // Random steps would rarely get past the writes that precede the request.
      await flushPromises();
      await completeOperations(Infinity, () => device.isDraftSent);
    },
    discardNote({ id, appointment }, history) {
      dispatchAndTrack(history.discards, {}, notes.discardNote({ noteId: id, appointment }));
    },
  };

  async function restart(failingReadPattern = null) {
    device.failingReadPattern = failingReadPattern;
    device.writes = [];
    histories.forEach(history => {
      history.partial = null;
    });
    await phone.restart();
  }

  async function completeOperations(roundCount, isDone = () => false) {
    for (let round = 0; round < roundCount && !isDone(); round += 1) {
      const operations = [...device.writes.splice(0), ...device.transfers.splice(0)];
      if (operations.length === 0) {
        return;
      }
      operations.forEach(complete => complete());
      await flushPromises();
    }
  }

  async function switchUser(user) {
    phone.dispatch(signOut());
    await flushPromises();
    await phone.signIn(user);
  }

  function startNote() {
    const appointment = buildAppointment({ client: phone.api.data.clients[0] });
    phone.api.data.appointments.push(appointment);
    histories.set(appointment.id, { userId: getUserId(), lines: [], edits: [], discards: [] });
    return phone.select(notes.selectNote, phone.dispatch(notes.startNote({ appointment })));
  }

  function changeNote({ name, noteIndex }) {
    const liveNotes = phone.select(notes.selectOwnNotes).filter(note => note.state !== 'discarded');
    const note = liveNotes[noteIndex] ?? startNote();
    return noteCommands[name](note, histories.get(note.appointment.id));
  }

  const userCommands = {
    changeNote,
    viewClient() {
      const view = { entityId: createText(), userId: getUserId() };
      dispatchAndTrack(views, view, notes.queueViewEvent({ entity: 'client', ...view }));
    },
    refreshToday() {
      phone.dispatch(refreshToday());
    },
  };

  const environmentCommands = {
    completeOperations: ({ roundCount }) => completeOperations(roundCount),
    failWrite: ({ fault }) => device.writes.shift()?.(fault),
    async failTransfer({ fault, transferIndex }) {
      // A request waits for its own storage write before it is sent.
      while (device.transfers.length === 0 && device.writes.length > 0) {
        await completeOperations(1);
      }
      device.transfers.splice(transferIndex % device.transfers.length, 1)[0]?.(fault);
    },
    kill: ({ failingReadPattern }) => restart(failingReadPattern),
    expireSessions() {
      phone.api.data.sessions = [];
    },
    switchUser: ({ userIndex }) => !device.failingReadPattern && switchUser(USERS[userIndex]),
    setOnline: ({ isOnline }) => phone.setOnline(isOnline),
    advanceTime({ durationMs }) {
      device.failingReadPattern = null;
      jest.advanceTimersByTime(durationMs);
    },
  };

  async function runCommand(command) {
    if (command.type in environmentCommands) {
      await environmentCommands[command.type](command);
    } else if (getUserId()) {
      await userCommands[command.type](command);
    } else if (phone.select(state => state.auth.status) === 'signedOut') {
      await phone.signIn();
    }
    await flushPromises();
  }

  /** Chooses as a counsellor who wants to keep this phone's text. */
  async function keepLocalText({ id, refusal }) {
    if (refusal.code === 'note_discarded') {
      return phone.dispatch(notes.keepAsNewNote(id));
    }
    const serverNote = await phone.dispatch(notes.fetchConflictingNote(id));
    return phone.dispatch(notes.keepLocalVersion(serverNote));
  }

  /** Ends the faults, and lets each user's phone send everything. */
  async function endFaults() {
    const refusalCodes = [];
    let pendingWriteCount = 0;
    await phone.setOnline(true);
    await restart();
    for (const user of USERS) {
      await switchUser(user);
      await completeOperations(Infinity);
      for (const note of phone.select(notes.selectOwnNotes).filter(({ refusal }) => refusal)) {
        refusalCodes.push(note.refusal.code);
        keepLocalText(note);
        await flushPromises();
        await completeOperations(Infinity);
      }
      pendingWriteCount += phone.select(notes.selectPendingWriteCount);
    }
    return { refusalCodes, pendingWriteCount };
  }

  return async function runSchedule(commands) {
    await restart();
    await phone.signIn();
    for (const command of commands) {
      await runCommand(command);
    }
    const recovery = await endFaults();
    const { hasWriteFailed } = device;
    return { ...recovery, histories, views, hasWriteFailed, server: phone.api.data };
  };
}

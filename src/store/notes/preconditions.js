import { NoteError } from '../../services/sync/errors';
import { getRiskScreenProblem } from '../../utils/risk';
import { selectIsOnline } from '../connectivitySlice';
import { selectNote, selectUserId } from './selectors';

export function requireUserId(state) {
  const userId = selectUserId(state);
  if (userId === null) {
    throw new NoteError('session_expired', 'No user is signed in');
  }
  return userId;
}

export function requireNote(state, noteId) {
  const note = selectNote(state, noteId);
  if (!note) {
    throw new NoteError('not_found', `The signed-in user has no local note with id ${noteId}`);
  }
  return note;
}

export function requireStoppedNote(state, noteId) {
  const note = requireNote(state, noteId);
  if (note.state === 'recording') {
    throw new NoteError('invalid_state', `Note ${noteId} is in state "recording"`);
  }
  return note;
}

export function requireCompleteRiskScreen({ id, riskScreen }) {
  const code = riskScreen ? getRiskScreenProblem(riskScreen) : 'risk_screen_required';
  if (code) {
    throw new NoteError(code, `Note ${id} has no complete riskScreen`);
  }
}

export function requireConnection(state) {
  if (!selectIsOnline(state)) {
    throw new NoteError('offline', 'The request needs a network connection');
  }
}

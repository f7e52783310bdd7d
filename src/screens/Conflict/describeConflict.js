import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Files from 'lucide-react-native/icons/files';
import MicOff from 'lucide-react-native/icons/mic-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';

import { describeUnsentChanges } from '../../services/sync/describeUnsentChanges';
import {
  discardNote,
  keepAsNewNote,
  keepLocalVersion,
  keepServerVersion,
  moveChangesToAddendum,
  removeRefusedNote,
  replaceOtherNote,
  replaceRecordingWithManualSummary,
  retryRefusedNote,
} from '../../store/notes';
import { getFirstName } from '../../utils/names';

const REFUSAL_REASONS = {
  not_found: 'This session is no longer in your calendar.',
  transcript_too_long: 'The transcript is longer than a note can hold.',
  body_too_large: 'The note is larger than the server accepts.',
};

function createDiscardChoice(note, action, label = 'Discard') {
  return {
    label,
    icon: Trash,
    color: 'textSecondary',
    confirmation: {
      icon: Trash,
      title: 'Discard this phone’s note?',
      message:
        'This phone’s transcript, risk screen and summary will be erased. This can’t be undone.',
      label: 'Discard note',
    },
    action: action ?? discardNote({ noteId: note.id, appointment: note.appointment }),
    toast: 'Note discarded',
  };
}

function createRetryChoice(note) {
  return { label: 'Try again', icon: RefreshCw, action: retryRefusedNote(note.id) };
}

function describeMissingConsent({ note }) {
  const firstName = getFirstName(note.appointment.client.fullName);
  return {
    icon: MicOff,
    title: 'This recording can’t be kept',
    message: `${firstName} had no valid consent to recording when it began, so it hasn’t been added to their record. It stays on this phone until you choose.`,
    choices: [
      {
        label: 'Write it yourself',
        confirmation: {
          icon: MicOff,
          title: 'Erase the recorded words?',
          message:
            'The recorded lines, and any quotes from them, will be erased. Your risk answers and everything you typed are kept.',
          label: 'Erase and write',
        },
        action: replaceRecordingWithManualSummary(note.id),
      },
      createRetryChoice(note),
      createDiscardChoice(note),
    ],
  };
}

function describeApproved({ note, lines }, approvedNoteId) {
  const notice = { icon: BadgeCheck, title: 'This session’s summary is already approved' };
  if (describeUnsentChanges({ note, lines }) === '') {
    return {
      ...notice,
      message: 'It was approved on another phone, and is now part of the client’s record.',
      choices: [{ label: 'Done', action: removeRefusedNote(note.id) }],
    };
  }
  const clientId = note.appointment.client.id;
  return {
    ...notice,
    message:
      'An approved summary can’t be changed, but what this phone hadn’t sent can go in an addendum. You can edit it before you add it.',
    choices: [
      {
        label: 'Move to an addendum',
        action: moveChangesToAddendum({ noteId: note.id, approvedNoteId }),
        route: ['Addendum', { noteId: approvedNoteId, clientId }],
      },
      createDiscardChoice(note, removeRefusedNote(note.id)),
    ],
  };
}

function describeSecondNote({ note }) {
  if (note.refusal.details.state === 'discarded') {
    return {
      icon: Files,
      title: 'The other note has been discarded',
      message: 'This session had a note from another phone. This phone’s note can now be sent.',
      choices: [{ label: 'Send this note', action: retryRefusedNote(note.id) }],
    };
  }
  return {
    icon: Files,
    title: 'This session has another note',
    message: 'It was started on another phone. A session has one note, so read both and keep one.',
    choices: [
      {
        label: 'Keep this phone’s note',
        confirmation: {
          icon: Trash,
          title: 'Discard the other note?',
          message: 'This phone’s note will take its place. This can’t be undone.',
          label: 'Discard the other note',
        },
        action: replaceOtherNote(note.id),
      },
      { ...createDiscardChoice(note, null, 'Keep the other note'), icon: null, color: 'primary' },
    ],
  };
}

function describeOtherVersion({ otherNote }) {
  return {
    icon: Files,
    title: 'This note was changed on another phone',
    message: 'Read both versions and keep one. You can still edit it before you approve.',
    choices: [
      {
        label: 'Keep this phone’s version',
        isDisabled: !otherNote,
        confirmation: {
          icon: Files,
          title: 'Replace the other version?',
          message:
            'This phone’s summary and risk screen will replace the other ones. Transcript lines from both are kept.',
          label: 'Replace it',
        },
        action: keepLocalVersion(otherNote),
      },
      {
        label: 'Keep the other version',
        isDisabled: !otherNote,
        confirmation: {
          icon: Files,
          title: 'Replace this phone’s version?',
          message: 'Anything that’s only on this phone will be erased. This can’t be undone.',
          label: 'Replace it',
        },
        action: keepServerVersion(otherNote),
      },
    ],
  };
}

function describeDiscarded({ note }) {
  return {
    icon: Trash,
    title: 'This note was discarded on another phone',
    message: 'Your copy is still here. You can keep it as a new note for this session.',
    choices: [
      { label: 'Keep as a new note', action: keepAsNewNote(note.id) },
      createDiscardChoice(note, removeRefusedNote(note.id)),
    ],
  };
}

function describeRefusedDiscard({ note }) {
  const isApproved = note.refusal.code === 'note_approved';
  return {
    icon: isApproved ? BadgeCheck : CloudAlert,
    title: 'This note couldn’t be discarded',
    message: isApproved
      ? 'It had already been approved, so it stays in the client’s record. You can add an addendum from their file.'
      : 'It has been erased from this phone, but the server didn’t accept the discard.',
    choices: [
      { label: 'Done', action: removeRefusedNote(note.id) },
      ...(isApproved ? [] : [createRetryChoice(note)]),
    ],
  };
}

function describeOtherRefusal({ note }) {
  const reason = REFUSAL_REASONS[note.refusal.code] ?? 'The server didn’t accept it.';
  return {
    icon: CloudAlert,
    title: 'This note couldn’t be sent',
    message: `${reason} It’s safe on this phone. If trying again doesn’t help, give your practice’s admin this code: ${note.refusal.code}.`,
    choices: [createRetryChoice(note), createDiscardChoice(note)],
  };
}

/**
 * Returns the notice for the note's refusal and the counsellor's `choices`, main choice first.
 * A choice's `action` is a thunk that resolves to the id of the note to continue with, if any.
 */
export function describeConflict(conflict) {
  const { id, state, refusal } = conflict.note;
  if (state === 'discarded') {
    return describeRefusedDiscard(conflict);
  }
  switch (refusal.code) {
    case 'recording_consent_required':
      return describeMissingConsent(conflict);
    case 'note_exists':
      return refusal.details.state === 'approved'
        ? describeApproved(conflict, refusal.details.noteId)
        : describeSecondNote(conflict);
    case 'version_conflict':
      return describeOtherVersion(conflict);
    case 'note_approved':
      return describeApproved(conflict, id);
    case 'note_discarded':
      return describeDiscarded(conflict);
    default:
      return describeOtherRefusal(conflict);
  }
}

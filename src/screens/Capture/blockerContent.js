import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import MicOff from 'lucide-react-native/icons/mic-off';

import { getConsentState } from '../../utils/consents';
import { formatShortDate } from '../../utils/dates';
import { getFirstName } from '../../utils/names';

function describeMissingConsent({ status, consent }, firstName) {
  switch (status) {
    case 'expired':
      return `${firstName}’s consent to recording expired on ${formatShortDate(consent.expiresAt)}.`;
    case 'revoked':
      return `${firstName} withdrew consent to recording on ${formatShortDate(consent.revokedAt)}.`;
    default:
      return `${firstName} hasn’t consented to recording.`;
  }
}

const CONTENT_BY_BLOCKER = {
  consentUnknown: {
    icon: CloudOff,
    title: 'Consent can’t be checked',
    message:
      'This client’s file isn’t on your phone, and it couldn’t be loaded. You can type your notes instead.',
  },
  permissionDenied: {
    icon: MicOff,
    title: 'Stillnote can’t use the microphone',
    message:
      'Allow the microphone and speech recognition in your phone’s Settings, or type your notes instead. Audio is never saved or sent.',
  },
  unsupportedSystem: {
    icon: MicOff,
    title: 'This phone can’t record',
    message:
      'Recording needs on-device speech recognition, on iOS 26 or Android 13 and later. You can type your notes instead.',
  },
  unsupportedLanguage: {
    icon: MicOff,
    title: 'This phone can’t record',
    message:
      'Its on-device speech recognition doesn’t support Australian English. You can type your notes instead.',
  },
  modelRequired: {
    icon: Download,
    tone: 'primary',
    title: 'Download the speech model',
    message:
      'This one-off download lets your phone turn speech into text by itself, so audio never leaves it.',
  },
  downloading: {
    icon: Download,
    tone: 'primary',
    title: 'Downloading the speech model',
    message: 'You can record as soon as it finishes, or type your notes in the meantime.',
  },
};

/** The icon, tone, title and message that explain why recording cannot start. */
export function getBlockerContent({ blocker, consents, now }, client) {
  if (blocker !== 'noConsent') {
    return { tone: 'warning', ...CONTENT_BY_BLOCKER[blocker] };
  }
  const reason = describeMissingConsent(
    getConsentState(consents, 'recording', now),
    getFirstName(client.fullName),
  );
  return {
    icon: MicOff,
    tone: 'warning',
    title: 'This session can’t be recorded',
    message: `${reason} You can type your notes instead. Consent is updated in the web app.`,
  };
}

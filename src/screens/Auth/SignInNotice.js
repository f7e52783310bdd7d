import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from '../../components/Banner';
import { formatTime } from '../../utils/dates';

const CONNECTION_NOTICE = { icon: WifiOff, message: 'Sign-in needs a connection' };

const UNEXPECTED_NOTICE = { tone: 'danger', message: 'Something went wrong. Please try again.' };

const NOTICES = {
  offline: CONNECTION_NOTICE,
  timeout: CONNECTION_NOTICE,
  invalid_credentials: { tone: 'danger', message: 'That email and password don’t match.' },
  invalid_request: { tone: 'danger', message: 'Check your email and password, then try again.' },
  invalid_code: {
    tone: 'danger',
    message: 'That code didn’t work. Try the newest one in your authenticator app.',
  },
  invalid_passkey: { tone: 'danger', message: 'That passkey didn’t work. Use your code instead.' },
  rate_limited: { icon: Clock, message: 'Too many attempts. Wait a minute, then try again.' },
  challenge_expired: { icon: Clock, message: 'That took too long. Enter your password again.' },
  session_expired: {
    icon: Clock,
    tone: 'primary',
    message: 'Your sign-in has ended. Your notes are safe. Sign in again to carry on.',
  },
  unlock_failed: {
    icon: Lock,
    message: 'You were signed out after three failed unlocks. Your notes are safe.',
  },
  biometrics_changed: {
    icon: Lock,
    message: 'The face or fingerprints on this phone changed. Your notes are safe. Sign in again.',
  },
};

function getLockoutNotice(details) {
  const retryTime = details?.lockedUntil
    ? `after ${formatTime(details.lockedUntil)}`
    : 'in 15 minutes';
  return {
    icon: Lock,
    tone: 'danger',
    message: `Your account is locked after 5 failed attempts. Try again ${retryTime}, or ask your practice admin to unlock it.`,
  };
}

/** @param {{code: string}} props An API error code or a sign-out reason. */
export function SignInNotice({ code, details }) {
  const notice =
    code === 'account_locked' ? getLockoutNotice(details) : (NOTICES[code] ?? UNEXPECTED_NOTICE);
  return <Banner icon={CircleAlert} {...notice} />;
}

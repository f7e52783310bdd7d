import { WifiOff } from 'lucide-react';
import { isConnectionError } from '../../../../src/api/client';
import { formatTime } from '../../../../src/utils/dates';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../errors';

const MESSAGES = {
  invalid_credentials: 'That email and password don’t match.',
  invalid_code: 'That code didn’t work. Try the one showing now.',
  invalid_passkey: 'That passkey wasn’t accepted. Use your code instead.',
  challenge_expired: 'That took a little too long. Enter your password again.',
};

function describeError(error) {
  if (error.code === 'account_locked') {
    const time = formatTime(error.details.lockedUntil);
    return `This account is locked after five failed attempts. Try again at ${time}, or ask a practice admin to unlock it.`;
  }
  if (error.name === 'NotAllowedError') {
    return 'No passkey was used. Try again, or enter your code.';
  }
  return getErrorMessage(error, MESSAGES);
}

export function SignInError({ error }) {
  if (isConnectionError(error)) {
    return (
      <Notice color="warning" icon={WifiOff}>
        Sign-in needs a connection
      </Notice>
    );
  }
  return <Notice color="danger">{describeError(error)}</Notice>;
}

import Clock from 'lucide-react-native/icons/clock';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { selectSession } from '../../store/auth/authSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { formatTime } from '../../utils/dates';
import { useSignOut } from '../Settings/useSignOut';
import { hasAppointmentAfter } from './schedule';

/** Warns when the sign-in will end before the day's last session finishes. */
export function ExpiryBanner({ appointments }) {
  const { expiresAt } = useSelector(selectSession);
  const isOnline = useSelector(selectIsOnline);
  const signOut = useSignOut();

  if (!hasAppointmentAfter(appointments, expiresAt)) {
    return null;
  }
  const warning = `Your sign-in ends at ${formatTime(expiresAt)}, before your last session finishes.`;
  return (
    <Banner
      icon={Clock}
      message={isOnline ? warning : `${warning} Signing in again needs a connection.`}
      actionLabel="Sign in again"
      onAction={isOnline ? signOut : undefined}
    />
  );
}

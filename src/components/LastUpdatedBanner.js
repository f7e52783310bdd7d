import { isSameDay } from 'date-fns/isSameDay';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useNow } from '../hooks/useNow';
import { formatDay, formatTime } from '../utils/dates';
import { Banner } from './Banner';

/** Says that a cached copy is showing. Renders nothing while `errorCode` is null. */
export function LastUpdatedBanner({ errorCode, updatedAt, onRetry }) {
  const now = useNow();
  if (errorCode === null) {
    return null;
  }
  const isOffline = errorCode === 'offline';
  const day = isSameDay(updatedAt, now) ? '' : `${formatDay(updatedAt, now)}, `;
  const cause = isOffline ? 'You’re offline.' : 'Couldn’t refresh.';
  return (
    <Banner
      icon={CloudOff}
      message={`${cause} Last updated ${day}${formatTime(updatedAt)}.`}
      actionLabel="Retry"
      onAction={isOffline ? undefined : onRetry}
    />
  );
}

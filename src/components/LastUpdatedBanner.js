import { isSameDay } from 'date-fns/isSameDay';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSelector } from 'react-redux';

import { useNow } from '../hooks/useNow';
import { selectIsOnline } from '../store/connectivitySlice';
import { formatDay, formatTime } from '../utils/dates';
import { Banner } from './Banner';

/** Says that a cached copy is showing. Renders nothing while `errorCode` is null. */
export function LastUpdatedBanner({ errorCode, updatedAt, onRetry }) {
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  if (errorCode === null) {
    return null;
  }
  const day = isSameDay(updatedAt, now) ? '' : `${formatDay(updatedAt, now)}, `;
  const cause = isOnline ? 'Couldn’t refresh.' : 'You’re offline.';
  return (
    <Banner
      icon={CloudOff}
      message={`${cause} Last updated ${day}${formatTime(updatedAt)}.`}
      actionLabel="Retry"
      onAction={isOnline ? onRetry : undefined}
    />
  );
}

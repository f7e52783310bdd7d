import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useCacheRequest } from '../../hooks/useCacheRequest';
import { useNow } from '../../hooks/useNow';
import { TODAY_KEY, selectToday } from '../../store/cache/cacheSlice';
import { selectLastSentAt, selectPendingWriteCount, syncNow } from '../../store/notes';
import { formatDayAndTime } from '../../utils/dates';
import { formatCount } from '../../utils/plural';

function selectLastSyncTime(state) {
  const lastSentAt = selectLastSentAt(state);
  return Math.max(selectToday(state)?.updatedAt ?? 0, lastSentAt ? Date.parse(lastSentAt) : 0);
}

function getSyncBadge(errorCode, pendingWriteCount) {
  if (errorCode !== null) {
    return { label: errorCode === 'offline' ? 'Offline' : 'Can’t connect', tone: 'warning' };
  }
  return pendingWriteCount > 0
    ? { label: 'Not all sent', tone: 'warning' }
    : { label: 'Up to date', tone: 'success' };
}

export function SyncRows() {
  const dispatch = useDispatch();
  const now = useNow();
  const { errorCode } = useCacheRequest(TODAY_KEY);
  const lastSyncTime = useSelector(selectLastSyncTime);
  const pendingWriteCount = useSelector(selectPendingWriteCount);

  return (
    <ListCard>
      <ListRow
        icon={RefreshCw}
        title="Last synced"
        subtitle={lastSyncTime > 0 ? formatDayAndTime(lastSyncTime, now) : 'Not yet'}
        badge={lastSyncTime > 0 && <Badge {...getSyncBadge(errorCode, pendingWriteCount)} />}
      />
      {pendingWriteCount > 0 && (
        <ListRow
          icon={CloudUpload}
          tone="warning"
          title={`${formatCount(pendingWriteCount, 'change')} waiting to send`}
          subtitle="Saved and encrypted on this phone"
          badge={
            errorCode !== 'offline' && (
              <TextButton label="Send now" onPress={() => dispatch(syncNow())} />
            )
          }
        />
      )}
    </ListCard>
  );
}

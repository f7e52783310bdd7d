import CloudOff from 'lucide-react-native/icons/cloud-off';

import { isConnectionError } from '../../api/client';
import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';

/** Stands in for the other version until it has loaded. */
export function OtherNoteStatus({ error, isSelected, onRetry }) {
  if (!error) {
    return isSelected ? <Skeleton rowCount={3} /> : null;
  }
  const message = isConnectionError(error)
    ? 'Connect to see the other version. Yours is safe here.'
    : 'The other version didn’t load. Yours is safe here.';
  return <Banner icon={CloudOff} message={message} actionLabel="Retry" onAction={onRetry} />;
}

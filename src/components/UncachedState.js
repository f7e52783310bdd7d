import CloudOff from 'lucide-react-native/icons/cloud-off';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/**
 * Stands in for data that has no copy on the phone: loading, offline or failed.
 *
 * @param {{subject: string}} props `subject` starts a sentence, as in 'Your schedule'.
 */
export function UncachedState({ subject, request, hasHero, onRetry }) {
  if (request.isPending || request.errorCode === null) {
    return <Skeleton hasHero={hasHero} />;
  }
  return request.errorCode === 'offline' ? (
    <ErrorState
      icon={CloudOff}
      title="You’re offline"
      message={`${subject} isn’t saved on this phone yet. It will load when you’re connected.`}
      onRetry={() => onRetry()}
    />
  ) : (
    <ErrorState
      title={`${subject} didn’t load`}
      message="Nothing has been lost. Try again in a moment."
      onRetry={() => onRetry()}
    />
  );
}

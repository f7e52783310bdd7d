import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ icon = CloudAlert, title, message, onRetry }) {
  return (
    <EmptyState icon={icon} tone="warning" title={title} message={message}>
      <Button label="Retry" icon={RefreshCw} variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}

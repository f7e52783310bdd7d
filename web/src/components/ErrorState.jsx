import { Button } from '@mantine/core';
import { CircleAlert, RefreshCw, WifiOff } from 'lucide-react';
import { isConnectionError } from '../../../src/api/client';
import { getErrorMessage } from '../errors';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const isOffline = isConnectionError(error);

  return (
    <EmptyState
      role="alert"
      icon={isOffline ? WifiOff : CircleAlert}
      color={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'No connection' : 'This didn’t load'}
      message={getErrorMessage(error)}
      action={
        <Button variant="light" leftSection={<RefreshCw size={18} />} onClick={onRetry}>
          Retry
        </Button>
      }
    />
  );
}

import { Button } from '@mantine/core';
import { CircleAlert, RefreshCw, WifiOff } from 'lucide-react';
import { isConnectionError } from '../../../src/api/client';
import { getErrorMessage } from '../errors';
import { EmptyState } from './EmptyState';

const ERROR_MESSAGES = {
  // A read takes its input from the page's address.
  invalid_request: 'This page’s address isn’t complete. Open the page from the menu instead.',
};

export function ErrorState({ error, onRetry }) {
  const isOffline = isConnectionError(error);

  return (
    <EmptyState
      role="alert"
      icon={isOffline ? WifiOff : CircleAlert}
      color={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'No connection' : 'This didn’t load'}
      message={getErrorMessage(error, ERROR_MESSAGES)}
      action={
        <Button variant="light" leftSection={<RefreshCw size={18} />} onClick={onRetry}>
          Retry
        </Button>
      }
    />
  );
}

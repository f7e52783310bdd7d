import { createApiClient } from '../../src/api/client';
import { queryClient, SESSION_QUERY_KEY } from './queryClient';

export const apiClient = createApiClient({
  baseUrl: '/',
  onSessionExpired: () => queryClient.setQueryData(SESSION_QUERY_KEY, null),
});

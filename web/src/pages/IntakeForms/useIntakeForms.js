import { useQuery } from '@tanstack/react-query';

import { fetchIntakeForms } from '../../../../src/api/intake';
import { apiClient } from '../../apiClient';

/** The practice's open and recently reviewed forms, or only those of `clientId`. */
export function useIntakeForms(clientId) {
  return useQuery({
    queryKey: ['intakeForms', { clientId }],
    queryFn: () => fetchIntakeForms(apiClient, clientId),
  });
}

import { useQuery } from '@tanstack/react-query';
import { fetchClients } from '../../../src/api/clients';
import { apiClient } from '../apiClient';
import { addSearchNames } from '../clientSearch';

/** The practice's clients, each with a `searchName` computed once per fetch. */
export function useClients() {
  return useQuery({
    queryKey: ['clients'],
    queryFn: () => fetchClients(apiClient),
    select: addSearchNames,
  });
}

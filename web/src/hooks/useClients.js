import { useQuery } from '@tanstack/react-query';
import { fetchClients } from '../../../src/api/clients';
import { apiClient } from '../apiClient';

export function useClients() {
  return useQuery({ queryKey: ['clients'], queryFn: () => fetchClients(apiClient) });
}

import { useQuery } from '@tanstack/react-query';

import { fetchClients } from '../../../../src/api/clients';
import { normalizeSearchText } from '../../../../src/utils/search';
import { apiClient } from '../../apiClient';

function addSearchNames(clients) {
  return clients.map(client => ({
    ...client,
    searchName: normalizeSearchText(client.fullName),
  }));
}

/** The practice's clients, each with a `searchName` computed once per fetch. */
export function useSearchableClients() {
  return useQuery({
    queryKey: ['clients'],
    queryFn: () => fetchClients(apiClient),
    select: addSearchNames,
  });
}

/** Returns the clients whose name holds every word of `searchText`, in any order. */
export function searchClients(clients, searchText) {
  const words = normalizeSearchText(searchText).split(/[\s,]+/);
  return clients.filter(({ searchName }) => words.every(word => searchName.includes(word)));
}

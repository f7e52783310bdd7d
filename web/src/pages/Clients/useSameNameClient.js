import { normalizeSearchText } from '../../../../src/utils/search';
import { useSearchableClients } from './useSearchableClients';

/** Returns a client other than `ownId` whose name equals `fullName`, ignoring case and accents. */
export function useSameNameClient(fullName, ownId) {
  const { data: clients } = useSearchableClients();
  const searchName = normalizeSearchText(fullName.trim());
  return clients?.find(client => client.searchName === searchName && client.id !== ownId);
}

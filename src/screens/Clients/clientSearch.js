import { normalizeSearchText } from '../../utils/search';

// So that 'oneill' finds O’Neill, whichever apostrophe the keyboard types.
function normalizeName(text) {
  return normalizeSearchText(text).replaceAll("'", '');
}

/** Normalises each name once, so that a keystroke only compares strings. */
export function createClientIndex(clients) {
  return clients.map(client => ({ client, searchText: normalizeName(client.fullName) }));
}

/** Returns the clients whose name contains every word of `query`, in any order. */
export function searchClients(clientIndex, query) {
  const terms = normalizeName(query).split(/\s+/);
  return clientIndex
    .filter(({ searchText }) => terms.every(term => searchText.includes(term)))
    .map(({ client }) => client);
}

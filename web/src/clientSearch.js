import { describeBirth, formatDayAndTime } from '../../src/utils/dates';
import { normalizeSearchText } from '../../src/utils/search';

function normalizeName(name) {
  return normalizeSearchText(name).trim().replace(/\s+/g, ' ');
}

export function addSearchNames(clients) {
  return clients.map(client => ({ ...client, searchName: normalizeName(client.fullName) }));
}

/** Returns the clients whose name holds every word of `searchText`, in any order. */
export function searchClients(clients, searchText) {
  const words = normalizeName(searchText).split(/[ ,]+/);
  return clients.filter(({ searchName }) => words.every(word => searchName.includes(word)));
}

/** Returns a client other than `ownId` whose name equals `fullName`, ignoring case and accents. */
export function findSameNameClient(clients, fullName, ownId) {
  const searchName = normalizeName(fullName);
  return clients.find(client => client.searchName === searchName && client.id !== ownId);
}

/** The line under a name in search results, which tells two clients of one name apart. */
export function describeSearchResult({ dateOfBirth, pronouns, nextAppointmentAt }) {
  const booking = nextAppointmentAt
    ? `Next: ${formatDayAndTime(nextAppointmentAt, Date.now())}`
    : 'Nothing booked';
  return [describeBirth(dateOfBirth), pronouns, booking].filter(Boolean).join(' · ');
}

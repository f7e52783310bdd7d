import { describeSearchResult } from './clientSearch';

test('a search result starts with the date of birth when the list has one', () => {
  const client = { dateOfBirth: '1980-03-04', pronouns: 'he/him', nextAppointmentAt: null };

  expect(describeSearchResult(client)).toBe('Born 4 Mar 1980 · he/him · Nothing booked');
});

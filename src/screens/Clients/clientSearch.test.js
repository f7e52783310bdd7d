import { createClientIndex, searchClients } from './clientSearch';

const NAMES = ['Maya Okafor', 'Siobhán O’Neill', 'Nguyễn Đức', '王芳'];
const CLIENT_INDEX = createClientIndex(NAMES.map(fullName => ({ fullName })));

test.each([
  ['', NAMES],
  ['  OKA ', ['Maya Okafor']],
  ['okafor maya', ['Maya Okafor']],
  ['siobhan', ['Siobhán O’Neill']],
  ["o'neill", ['Siobhán O’Neill']],
  ['oneill', ['Siobhán O’Neill']],
  ['nguyen duc', ['Nguyễn Đức']],
  ['máya', ['Maya Okafor']],
  ['芳', ['王芳']],
  ['.*', []],
])('"%s" finds %j', (query, expectedNames) => {
  expect(searchClients(CLIENT_INDEX, query).map(client => client.fullName)).toEqual(expectedNames);
});

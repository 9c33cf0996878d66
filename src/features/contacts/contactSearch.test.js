import { createContact } from '../../../test/contactFactories';
import { searchContacts, searchNumbers } from './contactSearch';

const findNames = (contacts, query, regionCode = 'US') =>
  searchContacts(contacts, query, regionCode).map(
    contact => contact.displayName,
  );

test.each([
  ['Maya Okafor', 'MAYA'],
  ['Maya Okafor', 'kaf'],
  ['Maya Okafor', '  oka   may '],
  ['José Núñez', 'jose nunez'],
  ['Jose Nunez', 'Núñez'],
  ['Małgorzata Strauß', 'malg strauss'],
  ["Sean O'Brien", 'o’b'],
  ['Ирина Соколова', 'ИРИ'],
  ['ليلى منصور', 'منصور'],
  ['王小明', '小'],
  ['🍕 Pizza', '🍕'],
  ['24h Locksmith', '24'],
  ['C++ (Club)', '(club'],
])('%j matches the query %j', (name, query) => {
  const contacts = [createContact('Bob', ['611']), createContact(name)];
  expect(findNames(contacts, query)).toEqual([name]);
});

test.each([
  ['+14155550132', 'US', '(415) 555'],
  ['415.555.0132', 'US', '+1 415'],
  ['415.555.0132', 'US', '555-0132'],
  ['415.555.0132', 'US', '٤١٥'],
  ['+44 20 7946 0958', 'GB', '020 79'],
  ['+44 20 7946 0958', 'US', '020 7946'],
  ['020 7946 0958', 'GB', '+44 20'],
])('the number %j in %s matches the query %j', (raw, regionCode, query) => {
  const contacts = [createContact('Ada', [raw], regionCode)];
  expect(findNames(contacts, query, regionCode)).toEqual(['Ada']);
});

test.each([
  ['a word that is missing', 'maya brown'],
  ['other digits', '999'],
  ['a regular expression', '.*'],
  ['10,000 letters', 'a'.repeat(10_000)],
])('finds nobody for %s', (_, query) => {
  const contacts = [createContact('Maya Okafor', ['4155550132'])];
  expect(findNames(contacts, query)).toEqual([]);
});

test.each([
  [
    ['Hannah', 'Ann Lee', 'Zoe Ann'],
    ['Ann Lee', 'Zoe Ann', 'Hannah'],
  ],
  [
    ['Hannah', 'Mary-Ann', 'Zoe (Ann)'],
    ['Mary-Ann', 'Zoe (Ann)', 'Hannah'],
  ],
])('among %j, word starts come first', (names, expected) => {
  const contacts = names.map(name => createContact(name));
  expect(findNames(contacts, 'ann')).toEqual(expected);
});

test.each(['mary-ann', 'mary ann', 'y-a'])(
  'a hyphenated name matches the query %j',
  query => {
    expect(findNames([createContact('Mary-Ann')], query)).toEqual(['Mary-Ann']);
  },
);

test('numbers that start with the query come first', () => {
  const numbers = ['+12125554150', '+16465550119', '+14155550132'];
  expect(searchNumbers(numbers, '415', 'US')).toEqual([
    '+14155550132',
    '+12125554150',
  ]);
});

test('all words must match in one contact', () => {
  const contacts = [createContact('Maya Okafor'), createContact('Ada Brown')];
  expect(findNames(contacts, 'maya brown')).toEqual([]);
});

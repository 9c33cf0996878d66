import { createContact } from '../../../test/contactFactories';
import { findSuggestions, MAX_SUGGESTIONS } from './suggestions';

const findNames = (contacts, dialString, regionCode = 'US') =>
  findSuggestions(contacts, dialString, regionCode).map(
    ({ contact }) => contact.displayName,
  );

const createContacts = names => names.map(name => createContact(name, ['100']));

test.each([
  ['Maya Okafor', '6292'],
  ['Maya Okafor', '652367'],
  ['Maya Okafor', '629265'],
  ['Maya Okafor', '2367'],
  ['José', '5673'],
  ['Jose\u0301 Luis', '56735'],
  ['Łucja', '58252'],
  ['Øystein', '697'],
  ['Đức', '382'],
  ['Strauß', '7872877'],
  ['Kjær', '55237'],
  ['O’Brien', '627436'],
  ['🍕 Pizza', '74992'],
  ['24h Locksmith', '2445'],
  ['A B C D E F G H I Zoe', '963'],
])('%j matches the keys %s', (name, dialString) => {
  expect(findNames(createContacts([name]), dialString)).toEqual([name]);
});

test.each([
  ['+14155550132', 'US', '415555'],
  ['(415) 555-0132', 'US', '1415555'],
  ['(415) 555-0132', 'US', '+1415'],
  ['(415) 555-0132', 'US', '0132'],
  ['+44 20 7946 0958', 'US', '0114420'],
  ['+44 20 7946 0958', 'US', '0207946'],
  ['+44 20 7946 0958', 'GB', '020'],
  ['+44 20 7946 0958', 'GB', '004420'],
  ['020 7946 0958', 'GB', '+4420'],
  ['٠٥٠١٢٣٤٥٦٧', 'AE', '05012'],
])('the number %j in %s matches the keys %s', (raw, regionCode, dialString) => {
  const contacts = [createContact('Ada', [raw], regionCode)];
  expect(findNames(contacts, dialString, regionCode)).toEqual(['Ada']);
});

test.each([
  ['no key', ''],
  ['other digits', '999'],
  ['a service code', '*232#'],
  ['a plus before the name', '+232'],
  ['another country code', '+415'],
  ['digits that span the name and the number', '2324'],
  ['digits that span two numbers', '0132212'],
  ['10,000 digits', '2'.repeat(10_000)],
])('suggests nobody for %s', (_, dialString) => {
  const contacts = [createContact('Ada', ['4155550132', '2125550177'])];
  expect(findNames(contacts, dialString)).toEqual([]);
});

test('never suggests a contact without a number', () => {
  expect(findNames([createContact('Ada')], '232')).toEqual([]);
});

test.each([
  [['Hannah', 'Ann Lee', 'Zoe Ann'], '266', ['Ann Lee', 'Zoe Ann', 'Hannah']],
  [['Hannah', 'Mary-Ann'], '266', ['Mary-Ann', 'Hannah']],
])('among %j, word starts come first for %s', (names, dialString, expected) => {
  expect(findNames(createContacts(names), dialString)).toEqual(expected);
});

test('the start of a national number comes before the middle of another', () => {
  const contacts = [
    createContact('Ada', ['+12125554150']),
    createContact('Bob', ['+14155550132']),
  ];
  expect(findNames(contacts, '415')).toEqual(['Bob', 'Ada']);
});

test('a late word start displaces other matches from a full list', () => {
  const names = [...Array(MAX_SUGGESTIONS + 5).fill('Hannah'), 'Zoe Ann'];
  expect(findNames(createContacts(names), '266')).toEqual([
    'Zoe Ann',
    ...Array(MAX_SUGGESTIONS - 1).fill('Hannah'),
  ]);
});

test.each([
  ['the number that matched', '0177', '2125550177'],
  ['the first number for a name', '232', '4155550132'],
  ['the number that starts with the keys', '555', '555-0100'],
])('suggests %s', (_, dialString, expected) => {
  const numbers = ['4155550132', '2125550177', '555-0100'];
  const contacts = [createContact('Ada', numbers)];
  const [{ number }] = findSuggestions(contacts, dialString, 'US');
  expect(number.raw).toBe(expected);
});

test('finds matches anywhere in a long list, in its order', () => {
  const names = Array.from({ length: 200 }, (_, index) =>
    index % 31 === 0 ? `Zoe ${index}` : 'Ada',
  );
  expect(findNames(createContacts(names), '963')).toEqual(
    names.filter(name => name !== 'Ada'),
  );
});

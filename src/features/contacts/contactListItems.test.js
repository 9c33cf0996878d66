import { createTagData } from '../../../test/contactFactories';
import { buildListItems, toTagTarget } from './contactListItems';

const NUMBER = '+16465550119';
const { addressBook, ...tags } = createTagData(
  [
    ['Ada', ['4155550132'], 'whitelist'],
    ['Álvaro', ['6465550100']],
    ['Bob', ['2125550177'], 'blacklist'],
    ['Ирина', []],
    ['', ['611']],
    ['24h', []],
  ],
  { [NUMBER]: 'blacklist' },
);

const listItems = (filter, query) =>
  buildListItems(
    { contacts: addressBook.contacts, ...tags },
    { filter, query, regionCode: 'US' },
  );

const describeItem = ({ heading, normalized, displayName }) =>
  heading ? `[${heading}]` : (normalized ?? displayName);

test.each([
  ['all', '', '[a],Ada,Álvaro,[b],Bob,[и],Ирина,[#],,24h'],
  ['whitelist', ' ', '[a],Ada'],
  ['blacklist', '', `[b],Bob,[Numbers],${NUMBER}`],
  ['untagged', '', '[a],Álvaro,[и],Ирина,[#],,24h'],
  ['all', 'a', 'Ada,Álvaro'],
  ['whitelist', 'a', 'Ada'],
  ['all', '646', `Álvaro,[Numbers],${NUMBER}`],
  ['untagged', '646', 'Álvaro'],
  ['all', 'xyz', ''],
])('the filter %s with the query %j lists %j', (filter, query, expected) => {
  expect(listItems(filter, query).map(describeItem).join()).toBe(expected);
});

test('a contact and a number become their tag targets', () => {
  const rows = listItems('blacklist', '').filter(item => !item.heading);
  expect(rows.map(toTagTarget)).toEqual([
    { contactId: 'Bob' },
    { normalized: NUMBER },
  ]);
});

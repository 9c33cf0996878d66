import { mapValues } from 'es-toolkit/object';
import { createContact, createTagData } from '../../test/contactFactories';
import { indexContactsById } from './callerIndex';
import { mergeTags } from './tagMerge';

const NUMBER = '+14155550132';
const SAME_SUFFIX = '+12155550132';
const OTHER_NUMBER = '+12125550177';

const mergeAfterSync = ({ before, tagsByNumber, after }) => {
  const { addressBook, ...tags } = createTagData(before, tagsByNumber);
  return mergeTags({
    ...tags,
    previousContactsById: indexContactsById(addressBook.contacts),
    contacts: after.map(([name, numbers]) => createContact(name, numbers)),
  });
};

test.each([
  {
    title: 'a tag stays with its contact id',
    before: [['Ada', [NUMBER], 'whitelist']],
    after: [
      ['Ada', [OTHER_NUMBER]],
      ['Bob', [NUMBER]],
    ],
    expected: { Ada: 'whitelist' },
  },
  {
    title: 'a removed contact loses its tag',
    before: [['Ada', [NUMBER], 'whitelist']],
    after: [['Bob', [OTHER_NUMBER]]],
    expected: {},
  },
  {
    title: 'a new id inherits from a removed contact with its number',
    before: [['Ada', [NUMBER], 'blacklist']],
    after: [['Bob', [SAME_SUFFIX]]],
    expected: { Bob: 'blacklist' },
  },
  {
    title: 'a contact that gains the number of a removed contact inherits',
    before: [
      ['Ada', [NUMBER], 'whitelist'],
      ['Bob', [OTHER_NUMBER]],
    ],
    after: [['Bob', [OTHER_NUMBER, NUMBER]]],
    expected: { Bob: 'whitelist' },
  },
  {
    title: 'a contact that already had the number does not inherit',
    before: [
      ['Ada', [NUMBER], 'whitelist'],
      ['Bob', [NUMBER]],
    ],
    after: [['Bob', [NUMBER]]],
    expected: {},
  },
  {
    title: 'a merge of two tagged contacts under a new id is whitelisted',
    before: [
      ['Ada', [NUMBER], 'blacklist'],
      ['Bob', [OTHER_NUMBER], 'whitelist'],
    ],
    after: [['Cora', [NUMBER, OTHER_NUMBER]]],
    expected: { Cora: 'whitelist' },
  },
  {
    title: 'a saved number moves its tag to the contact',
    before: [],
    tagsByNumber: { [NUMBER]: 'blacklist', [OTHER_NUMBER]: 'whitelist' },
    after: [['Ada', [NUMBER]]],
    expected: { Ada: 'blacklist', [OTHER_NUMBER]: 'whitelist' },
  },
  {
    title: 'a removed contact outranks a number tag',
    before: [['Ada', [NUMBER], 'blacklist']],
    tagsByNumber: { [OTHER_NUMBER]: 'whitelist' },
    after: [['Bob', [OTHER_NUMBER, NUMBER]]],
    expected: { Bob: 'blacklist' },
  },
  {
    title: 'a tagged contact keeps its tag when it gains a tagged number',
    before: [['Ada', [NUMBER], 'blacklist']],
    tagsByNumber: { [OTHER_NUMBER]: 'whitelist' },
    after: [['Ada', [NUMBER, OTHER_NUMBER]]],
    expected: { Ada: 'blacklist' },
  },
])('$title', ({ expected, ...sync }) => {
  const { contactTags, numberTags } = mergeAfterSync(sync);
  expect(
    mapValues({ ...contactTags, ...numberTags }, ({ tag }) => tag),
  ).toEqual(expected);
});

test('a tag lists the distinct current numbers of its contact', () => {
  const { contactTags } = mergeAfterSync({
    before: [['Ada', [NUMBER], 'whitelist']],
    after: [['Ada', [OTHER_NUMBER, '(212) 555-0177', 'Private']]],
  });
  expect(contactTags.Ada.numbers).toEqual([OTHER_NUMBER]);
});

test('a contact inherits the tag of its removed duplicate', () => {
  const survivor = createContact('Ada', [NUMBER]);
  const duplicate = { ...survivor, id: 'duplicate' };
  const { contactTags } = mergeTags({
    previousContactsById: indexContactsById([survivor, duplicate]),
    contacts: [survivor],
    contactTags: { duplicate: { tag: 'whitelist', numbers: [NUMBER] } },
    numberTags: {},
  });
  expect(contactTags).toEqual({ Ada: { tag: 'whitelist', numbers: [NUMBER] } });
});

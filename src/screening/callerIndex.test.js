import fc from 'fast-check';
import { lookUpTag } from '../../dev/telecom/FakeScreeningEngine';
import { createTagData } from '../../test/contactFactories';
import { getCallerIndex, identifyCaller } from './callerIndex';
import { buildTagTable } from './snapshot';

const CALLER = '+14155550132';
const SAME_SUFFIX = '+12155550132';

describe.each([
  {
    title: 'an unknown caller is untagged',
    contacts: [['Ada', ['+12125550177'], 'whitelist']],
    expected: [null, 'untagged'],
  },
  {
    title: 'any number of a contact has its tag',
    contacts: [['Ada', ['+12125550177', '(415) 555-0132'], 'whitelist']],
    expected: ['Ada', 'whitelist'],
  },
  {
    title: 'a contact matches by its last 9 digits',
    contacts: [['Ada', [SAME_SUFFIX], 'blacklist']],
    expected: ['Ada', 'blacklist'],
  },
  {
    title: 'an exact contact outranks a suffix contact',
    contacts: [
      ['Ada', [SAME_SUFFIX], 'whitelist'],
      ['Bob', [CALLER]],
    ],
    expected: ['Bob', 'untagged'],
  },
  {
    title: 'whitelist outranks blacklist on a shared number',
    contacts: [
      ['Ada', [CALLER], 'blacklist'],
      ['Bob', [CALLER], 'whitelist'],
    ],
    expected: ['Bob', 'whitelist'],
  },
  {
    title: 'blacklist outranks untagged on a shared number',
    contacts: [
      ['Ada', [CALLER]],
      ['Bob', [CALLER], 'blacklist'],
    ],
    expected: ['Bob', 'blacklist'],
  },
  {
    title: 'a suffix contact outranks an exact number tag',
    contacts: [['Ada', [SAME_SUFFIX]]],
    tagsByNumber: { [CALLER]: 'whitelist' },
    expected: ['Ada', 'untagged'],
  },
  {
    title: 'an exact number tag outranks a suffix number tag',
    contacts: [],
    tagsByNumber: { [SAME_SUFFIX]: 'whitelist', [CALLER]: 'blacklist' },
    expected: [null, 'blacklist'],
  },
  {
    title: 'a withheld caller matches no contact',
    contacts: [['Ada', ['Private'], 'whitelist']],
    caller: '',
    expected: [null, 'untagged'],
  },
  {
    title: 'a short number matches only exactly',
    contacts: [['Ada', ['555-0132'], 'whitelist']],
    expected: [null, 'untagged'],
  },
])('$title', ({ contacts, tagsByNumber, caller = CALLER, expected }) => {
  const data = createTagData(contacts, tagsByNumber);

  test('in the caller index', () => {
    const { contact, tag } = identifyCaller(getCallerIndex(data), caller);
    expect([contact?.id ?? null, tag]).toEqual(expected);
  });

  test('in the tag table', () => {
    expect(lookUpTag(buildTagTable(data), caller)).toBe(expected[1]);
  });
});

test('a tag applies while the contacts cache is empty', () => {
  const data = {
    ...createTagData([['Ada', [CALLER], 'whitelist']]),
    addressBook: { regionCode: null, contacts: [] },
  };
  expect(lookUpTag(buildTagTable(data), CALLER)).toBe('whitelist');
});

test('the label is that of the number that called', () => {
  const data = createTagData([
    ['Ada', ['+12125550177', { raw: CALLER, label: 'work' }]],
  ]);
  expect(identifyCaller(getCallerIndex(data), CALLER).label).toBe('work');
});

test('the tag table and the caller index agree on colliding numbers', () => {
  const numbers = [
    CALLER,
    SAME_SUFFIX,
    '+13155550132',
    '155550132',
    '55550132',
    '+12125550177',
    '+13125550177',
    '611',
  ];
  const number = fc.constantFrom(...numbers);
  const tag = fc.constantFrom('whitelist', 'blacklist');
  const contacts = fc
    .array(fc.tuple(fc.array(number, { maxLength: 3 }), fc.option(tag)))
    .map(rows => rows.map((row, index) => [`Contact ${index}`, ...row]));
  const tagData = fc
    .tuple(contacts, fc.dictionary(number, tag))
    .map(args => createTagData(...args));

  fc.assert(
    fc.property(tagData, number, (data, caller) => {
      expect(lookUpTag(buildTagTable(data), caller)).toBe(
        identifyCaller(getCallerIndex(data), caller).tag,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

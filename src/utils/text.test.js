import {
  foldText,
  formatCount,
  formatList,
  formatNumberLabel,
  getInitials,
  shortenName,
} from './text';

test.each([
  ['Ada BROWN', 'ada brown'],
  ['José Núñez', 'jose nunez'],
  ['Jose\u0301', 'jose'],
  ['Łucja Kjær', 'lucja kjaer'],
  ['Đức Øystein', 'duc oystein'],
  ['Strauß', 'strauss'],
  ['STRAUẞ', 'strauss'],
  ['İpek Yılmaz', 'ipek yilmaz'],
  ['O’Brien', "o'brien"],
  ['Ирина', 'ирина'],
  ['🍕 王小明', '🍕 王小明'],
])('folds %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['Maya Okafor', 'MO'],
  ['ana maría de león', 'AL'],
  ['  Élodie  ', 'É'],
  ['🍕 Pizza', 'P'],
  ['王小明', '王'],
  ['123', ''],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['keeps 40 characters', 'a'.repeat(40), 'a'.repeat(40)],
  ['cuts 41 characters', 'a'.repeat(41), `${'a'.repeat(40)}…`],
  ['never splits an emoji', '🍕'.repeat(41), `${'🍕'.repeat(40)}…`],
])('shortenName %s', (_, name, expected) => {
  expect(shortenName(name)).toBe(expected);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formats the list %j as %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  ['mobile', 'Mobile'],
  ['NYC office', 'NYC office'],
  ['', 'Phone'],
])('formats the label %j as %j', (label, expected) => {
  expect(formatNumberLabel(label)).toBe(expected);
});

test.each([
  [0, '0 calls'],
  [1, '1 call'],
  [10000, '10,000 calls'],
])('formats a count of %d as %j', (count, expected) => {
  expect(formatCount(count, 'call')).toBe(expected);
});

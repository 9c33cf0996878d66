import {
  formatNumber,
  formatPartialNumber,
  isSameNumber,
  isServiceCode,
} from './phoneNumber';

test.each([
  ['+14155550132', '+14155550132', true],
  ['+14155550132', '4155550132', true],
  ['+14155550132', '155550132', true],
  ['+14155550132', '55550132', false],
  ['+14155550132', '+14155550133', false],
  ['+45321234', '45321234', false],
  ['611', '611', true],
  ['611', '1611', false],
  ['', '', false],
])('isSameNumber(%j, %j) is %s in both orders', (first, second, expected) => {
  expect(isSameNumber(first, second)).toBe(expected);
  expect(isSameNumber(second, first)).toBe(expected);
});

test.each([
  ['*#06#', true],
  ['#31#4155550132', true],
  ['4155550132,,12#', false],
  ['611', false],
])('isServiceCode(%j) is %s', (raw, expected) => {
  expect(isServiceCode(raw)).toBe(expected);
});

test.each([
  ['+14155550132', 'US', '(415) 555-0132'],
  ['415.555.0132', 'US', '(415) 555-0132'],
  ['+16292550148', 'US', '(629) 255-0148'],
  ['+12001230132', 'US', '(200) 123-0132'],
  ['+14165550132', 'US', '+1 416 555 0132'],
  ['+14165550132', 'CA', '(416) 555-0132'],
  ['+14155550132', 'GB', '+1 415 555 0132'],
  ['+14155550132', null, '+1 415 555 0132'],
  ['+14155550132', 'ZZ', '+1 415 555 0132'],
  ['+442079460958', 'GB', '020 7946 0958'],
  ['011442079460958', 'US', '+44 20 7946 0958'],
  ['4155550132,,12#', 'US', '(415) 555-0132,,12#'],
])('formats %j in region %s as %j', (raw, regionCode, expected) => {
  expect(formatNumber(raw, regionCode)).toBe(expected);
});

test.each([
  ['611', 'US'],
  ['555-0132', 'US'],
  ['555-0132', 'CA'],
  ['310-1234', 'US'],
  ['4155550132', null],
  ['*#06#', 'US'],
  ['#31#4155550132', 'US'],
  ['415.555.0132 x12', 'US'],
  ['', 'US'],
])('shows %j in region %s as it was written', (raw, regionCode) => {
  expect(formatNumber(raw, regionCode)).toBe(raw);
});

test.each([
  ['4155', 'US', '(415) 5'],
  ['4155550132', 'US', '(415) 555-0132'],
  ['+4420794', 'US', '+44 20 794'],
  ['02079460958', 'GB', '020 7946 0958'],
  ['4155', null, '4155'],
  ['*#06#', 'US', '*#06#'],
  ['4155550132,1', 'US', '4155550132,1'],
  ['+', 'US', '+'],
])('formats the partial number %j in %s as %j', (text, region, expected) => {
  expect(formatPartialNumber(text, region)).toBe(expected);
});

test('a number saved for another country gains no trunk prefix', () => {
  expect(formatNumber('(415) 555-0108', 'DE')).toBe('(415) 555-0108');
});

import { findNameRange, findNumberRange } from './matchRanges';

const markRange = (text, range) =>
  range
    ? `${text.slice(0, range.start)}[${text.slice(range.start, range.end)}]${text.slice(range.end)}`
    : text;

test.each([
  ['Maya Okafor', '629', '[May]a Okafor'],
  ['Maya Okafor', '629265', '[Maya Ok]afor'],
  ['Maya Okafor', '2367', 'Maya Ok[afor]'],
  ['Maya Okafor', '999', 'Maya Okafor'],
  ['Hannah Ann', '266', 'Hannah [Ann]'],
  ['Hannah-Ann', '266', 'Hannah-[Ann]'],
  ['José Luis', '5673', '[José] Luis'],
  ['Jose\u0301 Luis', '5673', '[Jose\u0301] Luis'],
  ['Łucja', '58', '[Łu]cja'],
  ['Strauß Ida', '787287', '[Strauß] Ida'],
  ['Kjær Ida', '432', 'Kjær [Ida]'],
  ['O’Brien', '627', '[O’Br]ien'],
  ['🍕 Pizza', '749', '🍕 [Piz]za'],
])('in %j, the keys %s highlight %j', (name, typedDigits, expected) => {
  expect(markRange(name, findNameRange(name, typedDigits))).toBe(expected);
});

test.each([
  ['(415) 555-0132', '4155', false, '([415) 5]55-0132'],
  ['(415) 555-0132', '0132', false, '(415) 555-[0132]'],
  ['(415) 555-0132', '1415', false, '(415) 555-0132'],
  ['(415) 555-0132', '1415', true, '([415]) 555-0132'],
  ['020 7946 0958', '44207', true, '0[20 7]946 0958'],
  ['+44 20 7946 0958', '0114420', true, '+[44 20] 7946 0958'],
  ['(415) 555-0132', '99', true, '(415) 555-0132'],
])(
  'in %j, the keys %s with canSkipPrefix %s highlight %j',
  (number, typedDigits, canSkipPrefix, expected) => {
    const range = findNumberRange(number, typedDigits, canSkipPrefix);
    expect(markRange(number, range)).toBe(expected);
  },
);

export const KEY_LETTERS = {
  2: 'abc',
  3: 'def',
  4: 'ghi',
  5: 'jkl',
  6: 'mno',
  7: 'pqrs',
  8: 'tuv',
  9: 'wxyz',
};

const DIGITS_BY_CHARACTER = Object.fromEntries(
  [...'0123456789'].flatMap(digit =>
    [digit, ...(KEY_LETTERS[digit] ?? '')].map(character => [character, digit]),
  ),
);

/** Spells lowercase `text` on the keypad. Digits stay, and other characters are dropped. */
export const toKeypadDigits = text =>
  text
    .split('')
    .map(character => DIGITS_BY_CHARACTER[character] ?? '')
    .join('');

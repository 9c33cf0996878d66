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

const DIGITS_BY_LETTER = Object.fromEntries(
  Object.entries(KEY_LETTERS).flatMap(([digit, letters]) =>
    [...letters].map(letter => [letter, digit]),
  ),
);

/** Spells lowercase `text` on the keypad. Digits stay, and other characters are dropped. */
export const toKeypadDigits = text =>
  text.replace(/\D/g, character => DIGITS_BY_LETTER[character] ?? '');

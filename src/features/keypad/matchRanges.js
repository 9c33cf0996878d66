import { toKeypadDigits } from '../../utils/keypadLetters';
import { foldText, WORD_SEPARATOR } from '../../utils/text';

/** @typedef {{start: number, end: number}} TextRange */

const LEADING_ACCENTS = /^\p{M}*/u;

/** Spells `text` on the keypad, with the index in `text` of each digit. */
const spellWithIndexes = text => {
  const spellings = text
    .split('')
    .map(character => toKeypadDigits(foldText(character)));
  return {
    digits: spellings.join(''),
    indexes: spellings.flatMap((spelling, index) =>
      [...spelling].map(() => index),
    ),
  };
};

/** The range includes the combining accents of its last letter. */
const toRange = (text, indexes, offset, length) => {
  const end = indexes[offset + length - 1] + 1;
  const [accents] = text.slice(end).match(LEADING_ACCENTS);
  return { start: indexes[offset], end: end + accents.length };
};

/** @returns {TextRange | null} The letters that `typedDigits` spell, at a word start if possible. */
export const findNameRange = (name, typedDigits) => {
  const { digits, indexes } = spellWithIndexes(name);
  const wordOffset = indexes.findIndex(
    (index, offset) =>
      (offset === 0 || WORD_SEPARATOR.test(name.charAt(index - 1))) &&
      digits.startsWith(typedDigits, offset),
  );
  const offset = wordOffset >= 0 ? wordOffset : digits.indexOf(typedDigits);
  return offset >= 0
    ? toRange(name, indexes, offset, typedDigits.length)
    : null;
};

/**
 * The typed digits may start with a prefix that `formattedNumber` lacks, such as
 * a country code. `canSkipPrefix` then looks for the rest of them.
 * @returns {TextRange | null}
 */
export const findNumberRange = (
  formattedNumber,
  typedDigits,
  canSkipPrefix,
) => {
  const { digits, indexes } = spellWithIndexes(formattedNumber);
  const lastSkipCount = canSkipPrefix ? typedDigits.length - 1 : 0;
  for (let skipCount = 0; skipCount <= lastSkipCount; skipCount += 1) {
    const offset = digits.indexOf(typedDigits.slice(skipCount));
    if (offset >= 0) {
      const length = typedDigits.length - skipCount;
      return toRange(formattedNumber, indexes, offset, length);
    }
  }
  return null;
};

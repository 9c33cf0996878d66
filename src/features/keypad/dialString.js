import { parseDigits } from 'libphonenumber-js';
import { toKeypadDigits } from '../../utils/keypadLetters';

const DIAL_SYMBOL = /[+*#,;]/;
const LEADING_WORDS = /^[a-z][a-z\s:.,;'-]*/i;
const EXTENSION_LABEL = /(\d)[\s,;]*(?:extension|ext|x)[\s.:=]*(?=\d+#?\s*$)/i;
// "+44 (0)20…": the zero is dialed only without the country code.
const OPTIONAL_TRUNK_PREFIX = /^(\s*\+\d+\s*)\(0\)/;
// "1-800-FLOWERS", but not the label in "555 0132 (WORK)".
const VANITY_WORDS = /(\d-?|800\)? )([A-Z][A-Z\d-]+)\b/g;

const toDialCharacter = character =>
  DIAL_SYMBOL.test(character) ? character : parseDigits(character);

/** Extracts what can be dialed from typed or pasted `text`. */
export const parseDialString = text =>
  [
    ...text
      .normalize('NFKC')
      .trim()
      .replace(LEADING_WORDS, '')
      .replace(OPTIONAL_TRUNK_PREFIX, '$1')
      .replace(EXTENSION_LABEL, '$1,')
      .replace(
        VANITY_WORDS,
        (_, prefix, words) => prefix + toKeypadDigits(words.toLowerCase()),
      ),
  ]
    .map(toDialCharacter)
    .join('');

/** Converts an index in `formattedText` to one in its dial string. */
export const toDialIndex = (formattedText, textIndex) =>
  [...formattedText.slice(0, textIndex)].filter(toDialCharacter).length;

/** Converts an index in the dial string to one in `formattedText`. */
export const toTextIndex = (formattedText, dialIndex) => {
  const dialCharacterIndexes = [...formattedText].flatMap((character, index) =>
    toDialCharacter(character) ? [index] : [],
  );
  return dialCharacterIndexes[dialIndex] ?? formattedText.length;
};

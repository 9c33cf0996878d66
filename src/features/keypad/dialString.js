import { maxBy } from 'es-toolkit/array';
import { toDialableNumber } from '../../utils/dialableNumber';
import { toKeypadDigits } from '../../utils/keypadLetters';
import { removeNonDigits } from '../../utils/phoneNumber';

const DIAL_CHARACTER = /[\d+*#,;]/;
// Dial characters, and the spaces, dashes, brackets and direction marks between them.
const NUMBER_RUN =
  /[\d+*#,;\s()[\]./_~\u00ad\u00b7\u061c\u200b-\u2015\u2022\u202a-\u202e\u2060-\u2069\u2212\u30fb\u30fc-]+/g;

// The zeros of the Arabic, Persian, Indic and Southeast Asian scripts.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];

const PERCENT_ESCAPE = /%([23][\da-f])/gi;
// "1-800-flowers" and "1 800 GOT JUNK", but not the label in "555-0800 WORK".
const HYPHENATED_VANITY_NUMBER =
  /^(\D*(?:1[\s.-]?)?\(?0?\d{3}\)?-?)((?:\d{1,3}-?)?[a-z][a-z\d-]{2,})/i;
const SPACED_VANITY_NUMBER =
  /^(\D*(?:1[\s.-]?)?\(?0?8\d\d\)? )((?:\d{1,3}[ -])?[A-Z][A-Z\d -]{2,})\b/;
const TIME_OF_DAY = /\b\d{1,2}(?::\d\d|[ap]m\b)/gi;
// What adjoining words leave in a run: "Phone # 555…", "…0132, thanks", "…0132 (24 hours)".
const LEADING_PUNCTUATION = /^(?:[\s,;.]|#\s)+/;
const TRAILING_REMARK = /(\d)(?:[\s,;.]+|\s*\([^)]*)$/;

const isDialCharacter = character => DIAL_CHARACTER.test(character);

const keepDialCharacters = text => [...text].filter(isDialCharacter).join('');

const toAsciiDigit = character => {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
};

const decodePercentEscape = (_, hex) => String.fromCharCode(parseInt(hex, 16));

const spellVanityNumber = (_, prefix, words) =>
  prefix + toKeypadDigits(words.toLowerCase());

const countDigits = text => removeNonDigits(text).length;

/** Returns the run with the most digits, so that other figures in `text` never join it. */
const findNumberAmongWords = text => {
  const runs = (text.replace(TIME_OF_DAY, ':').match(NUMBER_RUN) ?? [])
    .map(run =>
      run.replace(LEADING_PUNCTUATION, '').replace(TRAILING_REMARK, '$1'),
    )
    .filter(run => countDigits(run) > 0);
  return maxBy(runs, countDigits) ?? '';
};

/** Extracts what can be dialed from typed or pasted `text`. */
export const parseDialString = text => {
  const decodedText = [...text.normalize('NFKC')]
    .map(toAsciiDigit)
    .join('')
    .replace(PERCENT_ESCAPE, decodePercentEscape);
  const plainText = toDialableNumber(decodedText)
    .replace(HYPHENATED_VANITY_NUMBER, spellVanityNumber)
    .replace(SPACED_VANITY_NUMBER, spellVanityNumber);
  const hasWords = plainText.replace(NUMBER_RUN, '') !== '';
  return keepDialCharacters(
    hasWords ? findNumberAmongWords(plainText) : plainText,
  );
};

/** Converts an index in `formattedText` to one in its dial string. */
export const toDialIndex = (formattedText, textIndex) =>
  keepDialCharacters(formattedText.slice(0, textIndex)).length;

/** Converts an index in the dial string to one in `formattedText`. */
export const toTextIndex = (formattedText, dialIndex) => {
  const dialCharacterIndexes = [...formattedText].flatMap((character, index) =>
    isDialCharacter(character) ? [index] : [],
  );
  return dialCharacterIndexes[dialIndex] ?? formattedText.length;
};

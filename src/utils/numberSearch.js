import { AsYouType, parseDigits } from 'libphonenumber-js';
import { getParserRegion, removeNonDigits } from './phoneNumber';

const MIN_FOREIGN_NATIONAL_LENGTH = 6;

/** Precedes each spelling in a search text, so that `includes` can test for a start. */
export const START_MARK = '\n';

const NON_ASCII = /[^ -~]/;

const getDigits = raw =>
  NON_ASCII.test(raw) ? parseDigits(raw) : removeNonDigits(raw);

/** The searchable spellings of a number: normalized, and as saved if that adds digits. */
export const getNumberSearchText = ({ raw, normalized }) => {
  const digits = getDigits(raw);
  return normalized.endsWith(digits)
    ? START_MARK + normalized
    : START_MARK + digits + START_MARK + normalized;
};

/**
 * Returns the strings to look for when the owner has typed `text`, a whole or
 * partial number. A number matches if its search text includes any of `anywhere`,
 * and matches from its start if it includes any of `atStart`.
 */
export const getNumberPatterns = (text, regionCode) => {
  const digits = parseDigits(text);
  const formatter = new AsYouType(getParserRegion(regionCode));
  formatter.input(text);
  const international = formatter.getNumberValue();
  const withoutTrunkPrefix = digits.replace(/^0+/, '');

  // A pattern that contains another finds nothing more, so it is left out.
  const nationalPattern =
    withoutTrunkPrefix.length >= MIN_FOREIGN_NATIONAL_LENGTH
      ? withoutTrunkPrefix
      : digits;
  const patterns =
    international && !international.includes(nationalPattern)
      ? [nationalPattern, international]
      : [nationalPattern];
  return {
    anywhere: patterns,
    atStart: [START_MARK + digits, international].filter(Boolean),
  };
};

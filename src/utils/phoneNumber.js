import { memoize } from 'es-toolkit/function';
import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  PhoneNumber,
} from 'libphonenumber-js';
import memoizeOne from 'memoize-one';

export const SUFFIX_LENGTH = 9;

// Android reports a hidden caller as -1, -2 or -3.
const WITHHELD_MARKER = /^-[1-3]$/;
const POST_DIAL_TAIL = /[,;].*/s;
const EXTENSION_TAIL = /([^a-z])(?:extension|ext|x)[^a-z]*$/i;
const SERVICE_CODE_CHARACTER = /[*#]/;

export const removeNonDigits = text => text.replace(/\D/g, '');

/** Drops the tones that follow the first pause (`,`) or wait (`;`). */
export const removePostDialTail = raw => raw.replace(POST_DIAL_TAIL, '');

export const getPostDialTail = raw => raw.match(POST_DIAL_TAIL)?.[0] ?? '';

export const getParserRegion = regionCode =>
  isSupportedCountry(regionCode ?? '') ? regionCode : undefined;

// Checks the lengths of the calling code, as Kotlin's libphonenumber does. Those
// of `parsed.country` differ: Canada's accept a number without its area code.
const hasPossibleLength = memoize(
  parsed => new PhoneNumber(parsed.number).isPossible(),
  {
    getCacheKey: parsed =>
      `${parsed.countryCallingCode} ${parsed.nationalNumber.length}`,
  },
);

// Memoized because a row normalizes its number and then formats it.
const parseNumber = memoizeOne((raw, regionCode) => {
  const digits = parseIncompletePhoneNumber(
    removePostDialTail(raw).replace(EXTENSION_TAIL, '$1').replace('＋', '+'),
  );
  const parsed = parsePhoneNumberFromString(
    digits,
    getParserRegion(regionCode),
  );
  return {
    digits: digits === '+' ? '' : digits,
    possibleNumber: parsed && hasPossibleLength(parsed) ? parsed : null,
  };
});

/**
 * Returns the E.164 form of `raw`, its digits if it is not a possible number in
 * `regionCode`, or '' if it is withheld. PhoneNumbers.kt is the Kotlin counterpart.
 */
export const normalizeNumber = (raw, regionCode) => {
  if (!raw || WITHHELD_MARKER.test(raw)) {
    return '';
  }
  const { digits, possibleNumber } = parseNumber(raw, regionCode);
  return possibleNumber?.number ?? digits;
};

export const hasSuffix = normalized =>
  normalized.length >= SUFFIX_LENGTH + (normalized[0] === '+' ? 1 : 0);

/** Two normalized numbers match exactly when their match keys are equal. */
export const getMatchKey = normalized =>
  hasSuffix(normalized) ? normalized.slice(-SUFFIX_LENGTH) : normalized;

export const isSameNumber = (first, second) =>
  first !== '' && getMatchKey(first) === getMatchKey(second);

export const isServiceCode = raw =>
  SERVICE_CODE_CHARACTER.test(removePostDialTail(raw));

/** Formats `raw` for display: nationally within `regionCode`, else with its country code. */
export const formatNumber = (raw, regionCode) => {
  if (isServiceCode(raw) || EXTENSION_TAIL.test(raw)) {
    return raw;
  }
  const { digits, possibleNumber } = parseNumber(raw, regionCode);
  if (!possibleNumber) {
    return raw;
  }
  const isDomestic = possibleNumber.getPossibleCountries().includes(regionCode);
  const formatted = possibleNumber.format(
    isDomestic ? 'NATIONAL' : 'INTERNATIONAL',
  );
  // A number saved for another country must not gain this one's trunk prefix.
  const hasAddedDigits =
    !digits.startsWith('+') &&
    removeNonDigits(formatted).length > digits.length;
  return hasAddedDigits ? raw : formatted + getPostDialTail(raw);
};

/** Adds separators to a partly typed number, and changes none of its characters. */
export const formatPartialNumber = (dialString, regionCode) => {
  if (!/^\+?\d+$/.test(dialString)) {
    return dialString;
  }
  const formatted = formatIncompletePhoneNumber(
    dialString,
    getParserRegion(regionCode),
  );
  return parseDigits(formatted) === parseDigits(dialString)
    ? formatted
    : dialString;
};

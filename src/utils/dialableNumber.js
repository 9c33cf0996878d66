import { getPostDialTail, removeNonDigits } from './phoneNumber';

// "+44 (0)20…": the zero is dialed only without the country code.
const OPTIONAL_TRUNK_PREFIX = /((?:\+|\b00)\s?\d{1,3}\)?[\s.-]*)\(0\)/;
const EXTENSION_LABEL =
  /(\d)[\s,;(-]*(?:extension|extn?|x)[\s.:=#]*(?=\d{1,7}(?![\s.-]?\d))/i;

/**
 * Rewrites the two notations that Android would dial literally, as a wrong number:
 * an optional trunk prefix is dropped, and an extension label becomes a pause.
 */
export const toDialableNumber = raw =>
  raw.replace(OPTIONAL_TRUNK_PREFIX, '$1').replace(EXTENSION_LABEL, '$1,');

/** Returns the digits that are dialed after the number itself. */
export const getExtensionDigits = raw =>
  removeNonDigits(getPostDialTail(toDialableNumber(raw)));

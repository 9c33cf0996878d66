import memoizeOne from 'memoize-one';
import { toKeypadDigits } from '../../utils/keypadLetters';
import {
  getNumberPatterns,
  getNumberSearchText,
  START_MARK,
} from '../../utils/numberSearch';
import { createMatcher, rankMatches } from '../../utils/rankMatches';

export const MAX_SUGGESTIONS = 30;
export const WORD_SEPARATOR = /[\s\-.,(/]+/;

// Each indexed word repeats the rest of the name, so their count is limited.
const MAX_INDEXED_WORDS = 8;

/** Spells the name from each word on, so that a match can run across words. */
const getNameSearchText = foldedName => {
  const words = foldedName
    .split(WORD_SEPARATOR, MAX_INDEXED_WORDS)
    .map(toKeypadDigits);
  return words
    .map((_, index) => START_MARK + words.slice(index).join(''))
    .join('');
};

/** Returns one search text per contact; '' for a contact that cannot be called. */
export const indexForKeypad = memoizeOne(contacts =>
  contacts.map(({ foldedName, numbers }) =>
    numbers.length === 0
      ? ''
      : getNameSearchText(foldedName) +
        numbers.map(getNumberSearchText).join(''),
  ),
);

/**
 * Returns up to MAX_SUGGESTIONS `{ contact, number }` for the typed digits.
 * Matches at the start of a word or a number come first.
 */
export const findSuggestions = (contacts, dialString, regionCode) => {
  if (!/^\+?\d+$/.test(dialString)) {
    return [];
  }
  const patterns = getNumberPatterns(dialString, regionCode);
  // No name is spelled with a plus, so only the normalized numbers can match one.
  const isInternational = dialString.startsWith('+');
  const matches = createMatcher(
    isInternational ? [dialString] : patterns.anywhere,
  );
  const matchesAtStart = createMatcher(patterns.atStart);

  return rankMatches(
    contacts,
    indexForKeypad(contacts),
    { matches, matchesAtStart },
    MAX_SUGGESTIONS,
  ).map(contact => ({
    contact,
    number:
      contact.numbers.find(number => matches(getNumberSearchText(number))) ??
      contact.numbers[0],
  }));
};

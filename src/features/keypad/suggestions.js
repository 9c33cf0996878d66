import memoizeOne from 'memoize-one';
import { toKeypadDigits } from '../../utils/keypadLetters';
import {
  getNumberPatterns,
  getNumberSearchText,
  START_MARK,
} from '../../utils/numberSearch';
import {
  createMatcher,
  createSearchIndex,
  findMatches,
  rankMatches,
} from '../../utils/rankMatches';
import { WORD_SEPARATOR } from '../../utils/text';

export const MAX_SUGGESTIONS = 30;

// Each word start repeats the rest of the name, so their count is limited.
const MAX_WORD_STARTS = 8;

/** Spells the name from each word on, so that a match can run across words. */
const listNameSpellings = foldedName => {
  const words = foldedName.split(WORD_SEPARATOR).map(toKeypadDigits);
  return words
    .slice(0, MAX_WORD_STARTS)
    .map((_, index) => START_MARK + words.slice(index).join(''));
};

const getSearchText = ({ foldedName, numbers }) =>
  listNameSpellings(foldedName)
    .concat(numbers.map(getNumberSearchText))
    .join('');

/** @returns {SearchIndex} Of the contacts that can be called. */
export const indexForKeypad = memoizeOne(contacts =>
  createSearchIndex(
    contacts.filter(contact => contact.numbers.length > 0),
    getSearchText,
  ),
);

export const createKeypadMatchers = (dialString, regionCode) => {
  const { anywhere, atStart } = getNumberPatterns(dialString, regionCode);
  // No name is spelled with a plus, so only the normalized numbers can match one.
  const isInternational = dialString.startsWith('+');
  return {
    matches: createMatcher(isInternational ? [dialString] : anywhere),
    matchesAtStart: createMatcher(atStart),
  };
};

const selectNumber = ({ numbers }, { matches, matchesAtStart }) => {
  const entries = numbers.map(number => ({
    item: number,
    text: getNumberSearchText(number),
  }));
  return rankMatches(entries.filter(matches), matchesAtStart)[0] ?? numbers[0];
};

/**
 * Returns up to MAX_SUGGESTIONS `{ contact, number }` for the typed digits.
 * Matches at the start of a word or a number come first.
 */
export const findSuggestions = (contacts, dialString, regionCode) => {
  if (!/^\+?\d+$/.test(dialString)) {
    return [];
  }
  const matchers = createKeypadMatchers(dialString, regionCode);
  return rankMatches(
    findMatches(indexForKeypad(contacts), matchers.matches),
    matchers.matchesAtStart,
    MAX_SUGGESTIONS,
  ).map(contact => ({ contact, number: selectNumber(contact, matchers) }));
};

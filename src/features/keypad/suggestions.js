import memoizeOne from 'memoize-one';
import { toKeypadDigits } from '../../utils/keypadLetters';
import {
  getNumberPatterns,
  getNumberSearchText,
  START_MARK,
} from '../../utils/numberSearch';
import { WORD_SEPARATOR } from '../../utils/text';
import { createSearch, rankMatches } from '../../utils/textSearch';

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

/** Searches the contacts that have a number. Memoized until `contacts` changes. */
export const getKeypadSearch = memoizeOne(contacts =>
  createSearch(
    contacts.filter(contact => contact.numbers.length > 0),
    getSearchText,
  ),
);

export const getKeypadTerms = (dialString, regionCode) => {
  const { anywhere, atStart } = getNumberPatterns(dialString, regionCode);
  // No name is spelled with a plus, so only the normalized numbers can match one.
  const isInternational = dialString.startsWith('+');
  return {
    terms: [isInternational ? [dialString] : anywhere],
    startTerm: atStart,
  };
};

const selectNumber = ({ numbers }, terms, startTerm) => {
  const matches = createSearch(numbers, getNumberSearchText)(terms);
  return rankMatches(matches, startTerm)[0] ?? numbers[0];
};

/**
 * Returns up to MAX_SUGGESTIONS `{ contact, number }` for the typed digits.
 * Matches at the start of a word or a number come first.
 */
export const findSuggestions = (contacts, dialString, regionCode) => {
  if (!/^\+?\d+$/.test(dialString)) {
    return [];
  }
  const { terms, startTerm } = getKeypadTerms(dialString, regionCode);
  const matches = getKeypadSearch(contacts)(terms);
  return rankMatches(matches, startTerm, MAX_SUGGESTIONS).map(contact => ({
    contact,
    number: selectNumber(contact, terms, startTerm),
  }));
};

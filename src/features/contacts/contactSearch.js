import { parseDigits } from 'libphonenumber-js';
import memoizeOne from 'memoize-one';
import {
  getNumberPatterns,
  getNumberSearchText,
} from '../../utils/numberSearch';
import {
  createMatcher,
  createSearchIndex,
  findMatches,
  rankMatches,
} from '../../utils/rankMatches';
import { foldText, WORD_SEPARATOR } from '../../utils/text';

const LETTER = /\p{L}/u;

/** A space precedes every word, so that `includes` can test for the start of one. */
const getSearchText = ({ foldedName, numbers }) =>
  ['']
    .concat(foldedName.split(WORD_SEPARATOR), numbers.map(getNumberSearchText))
    .join(' ');

/** @returns {SearchIndex} The same until the contacts change. */
export const indexForSearch = memoizeOne(contacts =>
  createSearchIndex(contacts, getSearchText),
);

export const createQueryMatchers = (query, regionCode) => {
  if (!LETTER.test(query) && parseDigits(query) !== '') {
    const { anywhere, atStart } = getNumberPatterns(query, regionCode);
    return {
      matches: createMatcher(anywhere),
      matchesAtStart: createMatcher(atStart),
    };
  }
  const words = foldText(query).split(WORD_SEPARATOR).filter(Boolean);
  return {
    matches:
      words.length === 1
        ? createMatcher(words)
        : ({ text }) => words.every(word => text.includes(word)),
    matchesAtStart: createMatcher([` ${words[0] ?? ''}`]),
  };
};

const findItems = (searchIndex, query, regionCode) => {
  const { matches, matchesAtStart } = createQueryMatchers(query, regionCode);
  return rankMatches(findMatches(searchIndex, matches), matchesAtStart);
};

/**
 * Finds contacts by every word of `query`, ignoring case and accents, or by a
 * number in any spelling. Matches at the start of a word or number come first.
 */
export const searchContacts = (contacts, query, regionCode) =>
  findItems(indexForSearch(contacts), query, regionCode);

export const searchNumbers = (normalizedNumbers, query, regionCode) =>
  findItems(
    createSearchIndex(normalizedNumbers, normalized =>
      getNumberSearchText({ raw: normalized, normalized }),
    ),
    query,
    regionCode,
  );

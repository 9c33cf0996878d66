import { parseDigits } from 'libphonenumber-js';
import memoizeOne from 'memoize-one';
import {
  getNumberPatterns,
  getNumberSearchText,
} from '../../utils/numberSearch';
import { createMatcher, rankMatches } from '../../utils/rankMatches';
import { foldText } from '../../utils/text';

const LETTER = /\p{L}/u;

/** The leading space lets `includes` test for the start of any word. */
const getSearchText = ({ foldedName, numbers }) =>
  ` ${foldedName}${numbers.map(getNumberSearchText).join('')}`;

/** Returns one search text per contact, the same until the contacts change. */
export const indexForSearch = memoizeOne(contacts =>
  contacts.map(getSearchText),
);

const createQueryMatchers = (query, regionCode) => {
  if (!LETTER.test(query) && parseDigits(query) !== '') {
    const { anywhere, atStart } = getNumberPatterns(query, regionCode);
    return {
      matches: createMatcher(anywhere),
      matchesAtStart: createMatcher(atStart),
    };
  }
  const words = foldText(query).trim().split(/\s+/);
  return {
    matches:
      words.length === 1
        ? createMatcher(words)
        : text => words.every(word => text.includes(word)),
    matchesAtStart: createMatcher([` ${words[0]}`]),
  };
};

/**
 * Finds contacts by every word of `query`, ignoring case and accents, or by a
 * number in any spelling. Matches at the start of a word or number come first.
 */
export const searchContacts = (contacts, query, regionCode) =>
  rankMatches(
    contacts,
    indexForSearch(contacts),
    createQueryMatchers(query, regionCode),
  );

export const searchNumbers = (normalizedNumbers, query, regionCode) =>
  rankMatches(
    normalizedNumbers,
    normalizedNumbers.map(normalized =>
      getNumberSearchText({ raw: normalized, normalized }),
    ),
    createQueryMatchers(query, regionCode),
  );

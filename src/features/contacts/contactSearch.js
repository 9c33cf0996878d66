import { parseDigits } from 'libphonenumber-js';
import memoizeOne from 'memoize-one';
import {
  getNumberPatterns,
  getNumberSearchText,
} from '../../utils/numberSearch';
import { foldText, WORD_SEPARATOR } from '../../utils/text';
import { createSearch, rankMatches } from '../../utils/textSearch';

const LETTER = /\p{L}/u;

/** A space precedes every word, so that `includes` can test for the start of one. */
const getSearchText = ({ foldedName, numbers }) =>
  ['']
    .concat(foldedName.split(WORD_SEPARATOR), numbers.map(getNumberSearchText))
    .join(' ');

/** Returns the same search until the contacts change. */
export const getContactSearch = memoizeOne(contacts =>
  createSearch(contacts, getSearchText),
);

export const parseQuery = (query, regionCode) => {
  if (!LETTER.test(query) && parseDigits(query) !== '') {
    const { anywhere, atStart } = getNumberPatterns(query, regionCode);
    return { terms: [anywhere], startTerm: atStart };
  }
  const words = foldText(query).split(WORD_SEPARATOR).filter(Boolean);
  return {
    terms: words.map(word => [word]),
    startTerm: [` ${words[0] ?? ''}`],
  };
};

const findItems = (findMatches, query, regionCode) => {
  const { terms, startTerm } = parseQuery(query, regionCode);
  return rankMatches(findMatches(terms), startTerm);
};

/**
 * Finds contacts by every word of `query`, ignoring case and accents, or by a
 * number in any spelling. Matches at the start of a word or number come first.
 */
export const searchContacts = (contacts, query, regionCode) =>
  findItems(getContactSearch(contacts), query, regionCode);

export const searchNumbers = (normalizedNumbers, query, regionCode) =>
  findItems(
    createSearch(normalizedNumbers, normalized =>
      getNumberSearchText({ raw: normalized, normalized }),
    ),
    query,
    regionCode,
  );

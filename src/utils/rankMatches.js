import { chunk } from 'es-toolkit/array';

/**
 * @typedef {{item: any, text: string}} SearchEntry
 *
 * Entries in chunks, each with their joined text. One test of that text rules
 * out the whole chunk, which is far cheaper than a test per entry.
 * @typedef {{entries: SearchEntry[], text: string}[]} SearchIndex
 */

const CHUNK_SIZE = 32;

/** @returns {SearchIndex} */
export const createSearchIndex = (items, getText) =>
  chunk(items, CHUNK_SIZE).map(chunkItems => {
    const entries = chunkItems.map(item => ({ item, text: getText(item) }));
    return { entries, text: entries.map(entry => entry.text).join('') };
  });

/** Returns the entries that pass `matches`, which must test for included text. */
export const findMatches = (searchIndex, matches) =>
  [].concat(
    ...searchIndex
      .filter(matches)
      .map(({ entries }) => entries.filter(matches)),
  );

/** Returns a predicate: whether an entry's text includes `pattern` or the optional `alternative`. */
export const createMatcher = ([pattern, alternative]) =>
  alternative === undefined
    ? entry => entry.text.includes(pattern)
    : ({ text }) => text.includes(pattern) || text.includes(alternative);

/** Returns the items of `entries`, those that match at a start first, and at most `limit`. */
export const rankMatches = (entries, matchesAtStart, limit = Infinity) => {
  const startMatches = [];
  const otherMatches = [];
  entries.some(entry => {
    (matchesAtStart(entry) ? startMatches : otherMatches).push(entry.item);
    return startMatches.length === limit;
  });
  return startMatches.concat(otherMatches).slice(0, limit);
};

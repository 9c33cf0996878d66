/**
 * @typedef {{item: any, text: string}} SearchEntry
 *
 * One or two patterns. A text matches the term if it includes either.
 * @typedef {string[]} SearchTerm
 */

/** Returns a predicate: whether a SearchEntry matches the term. */
const createMatcher = ([pattern, alternative]) =>
  alternative === undefined
    ? entry => entry.text.includes(pattern)
    : ({ text }) => text.includes(pattern) || text.includes(alternative);

/** Whether every text that matches `term` also matches `previousTerm`. */
const isNarrowerTerm = (term, previousTerm) =>
  term.every(pattern => previousTerm.some(other => pattern.includes(other)));

/**
 * Returns `findMatches(terms)`, which lists the entries that match every term.
 * A typed key usually narrows the previous search, so it tests only those matches.
 */
export const createSearch = (items, getText) => {
  const entries = items.map(item => ({ item, text: getText(item) }));
  let previous = { terms: [], matches: entries };

  return terms => {
    const isNarrower = previous.terms.every(previousTerm =>
      terms.some(term => isNarrowerTerm(term, previousTerm)),
    );
    const matches = terms.reduce(
      (candidates, term) => candidates.filter(createMatcher(term)),
      isNarrower ? previous.matches : entries,
    );
    previous = { terms, matches };
    return matches;
  };
};

/** Returns the items of `entries`, those that match `startTerm` first, and at most `limit`. */
export const rankMatches = (entries, startTerm, limit = Infinity) => {
  const matchesAtStart = createMatcher(startTerm);
  const startMatches = [];
  const otherMatches = [];
  // `some` stops the scan once `limit` entries match `startTerm`.
  entries.some(entry => {
    (matchesAtStart(entry) ? startMatches : otherMatches).push(entry.item);
    return startMatches.length === limit;
  });
  return startMatches.concat(otherMatches).slice(0, limit);
};

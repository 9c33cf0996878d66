/** Returns a predicate: whether a text includes any of `patterns`. */
export const createMatcher = patterns =>
  patterns.length === 1
    ? text => text.includes(patterns[0])
    : text => patterns.some(pattern => text.includes(pattern));

/**
 * Returns the `items` whose entry in `searchTexts` matches, those that match at
 * a start first, and at most `limit`.
 */
export const rankMatches = (
  items,
  searchTexts,
  { matches, matchesAtStart },
  limit = Infinity,
) => {
  const startMatches = [];
  const otherMatches = [];
  for (let index = 0; index < searchTexts.length; index += 1) {
    if (matches(searchTexts[index])) {
      const group = matchesAtStart(searchTexts[index])
        ? startMatches
        : otherMatches;
      group.push(items[index]);
      if (startMatches.length === limit) {
        break;
      }
    }
  }
  return startMatches.concat(otherMatches).slice(0, limit);
};

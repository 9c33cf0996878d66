import fc from 'fast-check';
import { createSearch } from './textSearch';

const text = fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 4 });
const term = fc.array(text, { minLength: 1, maxLength: 2 });
const terms = fc.array(term, { maxLength: 2 });

test('a search finds the same entries whatever was searched before it', () => {
  fc.assert(
    fc.property(fc.array(text), fc.array(terms), (texts, searches) => {
      const findMatches = createSearch(texts, String);
      for (const search of searches) {
        expect(findMatches(search)).toEqual(
          createSearch(texts, String)(search),
        );
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

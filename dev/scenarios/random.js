const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator: one `seed` (a positive integer) gives one sequence. */
export const createRandom = seed => {
  let state = (seed * MULTIPLIER) % MODULUS;

  const nextFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };

  const nextInteger = limit => Math.floor(nextFraction() * limit);

  return {
    nextFraction,
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    pickItem: items => items[nextInteger(items.length)],
  };
};

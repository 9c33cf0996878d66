/**
 * A profile chosen by hand. The list of choices is newest first. Choices with
 * an end time lie on top of the base choice, the first one without.
 * @typedef {{profile: ProfileId, chosenAt: number, endsAt: number | null}} ProfileChoice
 */

export const INITIAL_CHOICE = {
  profile: 'available',
  chosenAt: 0,
  endsAt: null,
};

/** Returns the timed choices that have not ended, then the base choice. */
export const getLiveChoices = (choices, now) => {
  const baseIndex = choices.findIndex(choice => choice.endsAt === null);
  return choices
    .slice(0, baseIndex + 1)
    .filter(choice => choice.endsAt === null || choice.endsAt > now);
};

/** Keeps the previous state below the new choice, in case it gets an end time. */
export const addChoice = (choices, profile, now) => [
  { profile, chosenAt: now, endsAt: null },
  ...getLiveChoices(choices, now),
];

/** Sets the end time of the choice in force; a null `endsAt` removes it. */
export const setChoiceEnd = (choices, endsAt, now) => {
  const [current] = getLiveChoices(choices, now);
  const updated = choices.map(choice =>
    choice === current ? { ...choice, endsAt } : choice,
  );
  return updated.at(-1).endsAt === null
    ? updated
    : [...updated, INITIAL_CHOICE];
};

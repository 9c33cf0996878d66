import { uniq } from 'es-toolkit/array';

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

/** Returns the newest choice without an end time that was made before `time`. */
export const findChoiceBefore = (choices, time) =>
  choices.find(({ chosenAt, endsAt }) => endsAt === null && chosenAt < time) ??
  INITIAL_CHOICE;

/**
 * Keeps the previous state below the new choice, in case it gets an end time.
 * During a rule's `occurrence` it also keeps the choice from before that, in
 * case the schedule is resumed.
 */
export const addChoice = (choices, profile, now, occurrence = null) =>
  uniq([
    { profile, chosenAt: now, endsAt: null },
    ...getLiveChoices(choices, now),
    ...(occurrence ? [findChoiceBefore(choices, occurrence.startsAt)] : []),
  ]);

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

import { useProfileInForce } from '../../hooks/useProfileInForce';
import { getLiveChoices, setChoiceEnd } from '../../screening/profileChoices';
import {
  findNextChange,
  resolveProfileInForce,
} from '../../screening/profileInForce';

/** Returns the `ProfileInForce` with what the profile card shows beside it. */
export const useProfileStatus = () => {
  const { inputs, now, ...profileInForce } = useProfileInForce();
  const pastEndTimes = inputs.choices
    .map(choice => choice.endsAt)
    .filter(endsAt => endsAt !== null && endsAt <= now);
  // The initial Available has no earlier state to return to.
  const isChosenByHand = getLiveChoices(inputs.choices, now)[0].chosenAt !== 0;

  return {
    ...profileInForce,
    now,
    nextChange: findNextChange(inputs, now),
    getProfileAfter: endsAt =>
      resolveProfileInForce(
        { ...inputs, choices: setChoiceEnd(inputs.choices, endsAt, now) },
        endsAt,
      ).profile,
    /** When the last timed profile ended, or 0. */
    resumedAt: Math.max(0, ...pastEndTimes),
    hasRules: inputs.rules.length > 0,
    canSetEnd:
      isChosenByHand && ['manual', 'timed'].includes(profileInForce.source),
  };
};

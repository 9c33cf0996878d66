import { getLiveChoices, setChoiceEnd } from '../screening/profileChoices';
import {
  findNextChange,
  resolveProfileInForce,
} from '../screening/profileInForce';
import {
  findCurrentOccurrence,
  getEnabledRules,
} from '../screening/ruleOccurrences';
import { useDataStore, useDeviceStore } from '../store/StoreProvider';
import { useNow, useRenderAt } from './useNow';

/** Returns the `ProfileInForce` with what the profile card shows beside it, and keeps it current. */
export const useProfileInForce = () => {
  const now = useNow();
  const inputs = {
    choices: useDataStore(state => state.profile),
    rules: getEnabledRules(useDataStore(state => state.schedule)),
    lastEmergencyCallAt: useDeviceStore(state => state.lastEmergencyCallAt),
  };
  const profileInForce = resolveProfileInForce(inputs, now);
  useRenderAt(profileInForce.endsAt);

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
    scheduledProfile:
      findCurrentOccurrence(inputs.rules, now)?.rule.profile ?? null,
    /** When the last timed profile ended, or 0. */
    resumedAt: Math.max(
      0,
      ...inputs.choices.map(({ endsAt }) =>
        endsAt !== null && endsAt <= now ? endsAt : 0,
      ),
    ),
    hasRules: inputs.rules.length > 0,
    canSetEnd:
      isChosenByHand && ['manual', 'timed'].includes(profileInForce.source),
  };
};

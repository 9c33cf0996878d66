import {
  addChoice,
  findChoiceBefore,
  setChoiceEnd,
} from '../../screening/profileChoices';
import { resolveProfileInForce } from '../../screening/profileInForce';
import {
  findCurrentOccurrence,
  getEnabledRules,
} from '../../screening/ruleOccurrences';

export const createProfileActions = ({
  services: { clock },
  deviceStore,
  commit,
}) => {
  /** Returns the choices after a tap on `profileId`, or null if the tap changes nothing. */
  const applyChoice = ({ profile: choices, schedule }, profileId) => {
    const now = clock.now();
    const rules = getEnabledRules(schedule);
    const { lastEmergencyCallAt } = deviceStore.getState();
    const { profile, source } = resolveProfileInForce(
      { choices, rules, lastEmergencyCallAt },
      now,
    );
    const occurrence = findCurrentOccurrence(rules, now);

    if (source === 'emergency') {
      return addChoice(choices, profileId, now, occurrence);
    }
    // A second tap keeps the end time.
    if (profile === profileId) {
      return null;
    }
    // Returning to the rule's profile resumes the rule. A new choice would outlast it.
    return occurrence?.rule.profile === profileId
      ? [findChoiceBefore(choices, occurrence.startsAt)]
      : addChoice(choices, profileId, now, occurrence);
  };

  return {
    chooseProfile: profileId =>
      commit(state => {
        const profile = applyChoice(state, profileId);
        return profile && { profile };
      }, 'Couldn’t switch the profile. Try again.'),

    /** A null `endsAt` removes the end time. */
    setProfileEnd: endsAt =>
      commit(state => ({
        profile: setChoiceEnd(state.profile, endsAt, clock.now()),
      })),

    /** Adds `rule`, or replaces the rule with its id. */
    saveScheduleRule: rule =>
      commit(({ schedule }) => ({
        schedule: schedule.some(({ id }) => id === rule.id)
          ? schedule.map(other => (other.id === rule.id ? rule : other))
          : [...schedule, rule],
      })),

    deleteScheduleRule: ruleId =>
      commit(({ schedule }) => ({
        schedule: schedule.filter(({ id }) => id !== ruleId),
      })),
  };
};

import { addChoice, setChoiceEnd } from '../../screening/profileChoices';
import { resolveProfileInForce } from '../../screening/profileInForce';
import { getEnabledRules } from '../../screening/ruleOccurrences';

export const createProfileActions = ({
  services: { clock },
  deviceStore,
  commit,
}) => {
  const resolveCurrentProfile = state =>
    resolveProfileInForce(
      {
        choices: state.profile,
        rules: getEnabledRules(state.schedule),
        lastEmergencyCallAt: deviceStore.getState().lastEmergencyCallAt,
      },
      clock.now(),
    );

  return {
    /** Choosing the profile in force changes nothing, so a second tap keeps its end time. */
    chooseProfile: profileId =>
      commit(state => {
        const { profile, source } = resolveCurrentProfile(state);
        return profile === profileId && source !== 'emergency'
          ? null
          : { profile: addChoice(state.profile, profileId, clock.now()) };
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

import { useProfileInForce } from '../../hooks/useProfileInForce';
import { PROFILES } from '../../screening/profiles';
import { findCurrentOccurrence } from '../../screening/ruleOccurrences';
import { useDataStore } from '../../store/StoreProvider';
import { Banner } from './Banner';

/** Renders while a profile chosen by hand replaces that of the current rule, and resumes the rule. */
export const ScheduleOverrideBanner = ({ style }) => {
  const { profile, source, inputs, now } = useProfileInForce();
  const chooseProfile = useDataStore(state => state.chooseProfile);
  const scheduledProfile = findCurrentOccurrence(inputs.rules, now)?.rule
    .profile;
  if (
    source !== 'manual' ||
    !scheduledProfile ||
    scheduledProfile === profile
  ) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="calendar-refresh"
      title="Resume schedule"
      message={`${PROFILES[scheduledProfile].name} is scheduled now, but you chose ${PROFILES[profile].name}`}
      onPress={() => chooseProfile(scheduledProfile)}
      style={style}
    />
  );
};

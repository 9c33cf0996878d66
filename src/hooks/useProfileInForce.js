import { resolveProfileInForce } from '../screening/profileInForce';
import { getEnabledRules } from '../screening/ruleOccurrences';
import { useDataStore, useDeviceStore } from '../store/StoreProvider';
import { useNow, useRenderAt } from './useNow';

/** Returns the `ProfileInForce` with the `inputs` and `now` that gave it, and keeps it current. */
export const useProfileInForce = () => {
  const now = useNow();
  const inputs = {
    choices: useDataStore(state => state.profile),
    rules: getEnabledRules(useDataStore(state => state.schedule)),
    lastEmergencyCallAt: useDeviceStore(state => state.lastEmergencyCallAt),
  };
  const profileInForce = resolveProfileInForce(inputs, now);
  useRenderAt(profileInForce.endsAt);
  return { ...profileInForce, inputs, now };
};

import { resolveProfileInForce } from '../../src/screening/profileInForce';
import { normalizeNumber } from '../../src/utils/phoneNumber';
import { lookUpTag } from '../telecom/FakeScreeningEngine';

export const TAG_LABELS = {
  whitelist: 'Whitelisted',
  blacklist: 'Blacklisted',
  untagged: 'Untagged',
};

/** Returns `{ profile, source }` as the native side sees it, or `{ inactiveReason }`. */
export const getScreeningStatus = simulator => {
  const { policy, tagTable } = simulator.getSnapshot();
  const { isDefaultDialer, lastEmergencyCallAt } = simulator.getDeviceState();
  if (!isDefaultDialer) {
    return {
      inactiveReason:
        'Ringfence is not the default phone app, so another app takes the call.',
    };
  }
  if (!policy || !tagTable) {
    return {
      inactiveReason: 'The app has saved no rules, so every call rings.',
    };
  }
  const { profile, source } = resolveProfileInForce(
    { ...policy, lastEmergencyCallAt },
    simulator.getTime(),
  );
  return { profile: policy.profiles[profile], source };
};

export const getCallerTag = (simulator, number) => {
  const { policy, tagTable } = simulator.getSnapshot();
  return tagTable
    ? lookUpTag(tagTable, normalizeNumber(number, policy?.regionCode))
    : 'untagged';
};

/** Says in one sentence why a call from `number` has just got `decision`. */
export const explainDecision = (simulator, number, decision) => {
  const { inactiveReason, profile, source } = getScreeningStatus(simulator);
  if (inactiveReason) {
    return inactiveReason;
  }
  if (decision === 'bypassed') {
    return 'A second call within 3 minutes passes the emergency bypass.';
  }
  if (source === 'emergency') {
    return 'Every call rings for 2 hours after an emergency call.';
  }
  const tag = getCallerTag(simulator, number);
  const callers = `${TAG_LABELS[tag].toLowerCase()} callers`;
  if (decision === 'rejected') {
    return `${profile.name} rejects ${callers}.`;
  }
  return profile.allowedTags.includes(tag)
    ? `${profile.name} lets ${callers} ring.`
    : 'An emergency number always rings.';
};

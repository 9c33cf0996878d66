import { v4 as createUuid } from 'uuid';
import { EMERGENCY_PERIOD_MS } from '../../src/constants/limits';
import { resolveProfileInForce } from '../../src/screening/profileInForce';
import { SNAPSHOT_VERSION } from '../../src/screening/snapshot';
import { getMatchKey, normalizeNumber } from '../../src/utils/phoneNumber';

export const SAME_CALL_TOLERANCE_MS = 1000;

const BYPASS_WINDOW_MS = 180_000;
const MAX_JOURNAL_EVENTS = 5000;
const MAX_RECENT_CALLS = 64;

const parseSnapshotFile = (json, requiredFields) => {
  try {
    const file = JSON.parse(json);
    const isUsable =
      file.version === SNAPSHOT_VERSION &&
      requiredFields.every(field => file[field]);
    return isUsable ? file : null;
  } catch {
    return null;
  }
};

export const lookUpTag = ({ exact, suffix }, normalized) =>
  exact[normalized] ?? suffix[getMatchKey(normalized)] ?? 'untagged';

const getExemption = (isEmergencyNumber, profileSource) => {
  if (isEmergencyNumber) {
    return 'emergencyNumber';
  }
  return profileSource === 'emergency' ? 'emergencyPeriod' : null;
};

const toResult = (event, isNewEvent) => ({
  decision: event?.decision ?? 'allowed',
  event,
  isNewEvent,
});

/** The JavaScript counterpart of the Kotlin core. Times are epoch milliseconds. */
export const createFakeScreeningEngine = () => {
  let policy = null;
  let tagTable = null;
  let journal = [];
  let recentCalls = [];
  let lastEmergencyCallAt = null;
  const windowStartsByMatchKey = new Map();

  const isBypassWindowOpen = (normalized, time) => {
    const startedAt = windowStartsByMatchKey.get(getMatchKey(normalized));
    return (
      startedAt !== undefined &&
      time >= startedAt &&
      time - startedAt <= BYPASS_WINDOW_MS
    );
  };

  const decideCall = ({
    profile,
    callerTag,
    exemption,
    normalized,
    createdAt,
  }) => {
    const { allowedTags, permitsBypass } = policy.profiles[profile];
    if (exemption || allowedTags.includes(callerTag)) {
      return 'allowed';
    }
    const canBypass =
      policy.emergencyBypass && permitsBypass && callerTag === 'untagged';
    return canBypass && isBypassWindowOpen(normalized, createdAt)
      ? 'bypassed'
      : 'rejected';
  };

  const createEvent = (normalized, call) => {
    const { createdAt, simSlot = null, isEmergencyNumber = false } = call;
    const { profile, source } = resolveProfileInForce(
      { choices: policy.choices, rules: policy.rules, lastEmergencyCallAt },
      createdAt,
    );
    const callerTag = lookUpTag(tagTable, normalized);
    const exemption = getExemption(isEmergencyNumber, source);
    return {
      id: createUuid(),
      normalized,
      receivedAt: new Date(createdAt).toISOString(),
      profile,
      callerTag,
      decision: decideCall({
        profile,
        callerTag,
        exemption,
        normalized,
        createdAt,
      }),
      exemption,
      simSlot,
    };
  };

  const openBypassWindow = (normalized, time) => {
    const matchKey = getMatchKey(normalized);
    windowStartsByMatchKey.delete(matchKey);
    windowStartsByMatchKey.set(matchKey, time);
    if (windowStartsByMatchKey.size > MAX_RECENT_CALLS) {
      const [oldestKey] = windowStartsByMatchKey.keys();
      windowStartsByMatchKey.delete(oldestKey);
    }
  };

  const recordEvent = (event, createdAt) => {
    journal.push(event);
    if (journal.length > MAX_JOURNAL_EVENTS) {
      journal.shift();
    }
    const opensWindow =
      event.decision === 'rejected' &&
      event.normalized !== '' &&
      !isBypassWindowOpen(event.normalized, createdAt);
    if (opensWindow) {
      openBypassWindow(event.normalized, createdAt);
    }
  };

  /**
   * Returns `{ decision, event, isNewEvent }`. `event` is null without a usable
   * snapshot; a call that was already decided returns its earlier event.
   *
   * @param {{ number: ?string, createdAt: number, simSlot?: ?number, isEmergencyNumber?: boolean }} call
   */
  const screenCall = call => {
    const { createdAt } = call;
    const normalized = normalizeNumber(call.number, policy?.regionCode);
    const earlierCall = recentCalls.findLast(
      recent =>
        recent.normalized === normalized &&
        Math.abs(recent.createdAt - createdAt) < SAME_CALL_TOLERANCE_MS,
    );
    if (earlierCall) {
      return toResult(earlierCall.event, false);
    }
    const event = policy && tagTable ? createEvent(normalized, call) : null;
    recentCalls = [...recentCalls, { normalized, createdAt, event }].slice(
      -MAX_RECENT_CALLS,
    );
    if (event) {
      recordEvent(event, createdAt);
    }
    return toResult(event, event !== null);
  };

  // A stored time far in the future comes from a wrong clock, and is replaced.
  const recordEmergencyCall = time => {
    const isStoredTimeLater =
      lastEmergencyCallAt > time &&
      lastEmergencyCallAt <= time + EMERGENCY_PERIOD_MS;
    if (!isStoredTimeLater) {
      lastEmergencyCallAt = time;
    }
  };

  return {
    screenCall,
    writePolicy: json => {
      policy = parseSnapshotFile(json, ['profiles', 'choices', 'rules']);
    },
    writeTagTable: json => {
      tagTable = parseSnapshotFile(json, ['exact', 'suffix']);
    },
    deleteSnapshot: () => {
      policy = null;
    },
    readEvents: () => journal.map(event => ({ ...event })),
    acknowledgeEvents: ids => {
      const acknowledgedIds = new Set(ids);
      journal = journal.filter(event => !acknowledgedIds.has(event.id));
    },
    clearData: () => {
      policy = null;
      tagTable = null;
      journal = [];
      recentCalls = [];
      windowStartsByMatchKey.clear();
    },
    recordEmergencyCall,
    getLastEmergencyCallAt: () => lastEmergencyCallAt,
    getSnapshot: () => ({ policy, tagTable }),
  };
};

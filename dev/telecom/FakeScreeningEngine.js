import { v4 as createUuid } from 'uuid';
import { resolveProfileInForce } from '../../src/screening/profileInForce';
import { lookUpTag } from '../../src/screening/snapshot';
import { getMatchKey, normalizeNumber } from '../../src/utils/phoneNumber';

export const SAME_CALL_TOLERANCE_MS = 1000;

const SNAPSHOT_VERSION = 1;
const BYPASS_WINDOW_MS = 180_000;
const MAX_JOURNAL_EVENTS = 5000;
const MAX_RECENT_DECISIONS = 64;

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

const getExemption = (isEmergencyNumber, profileSource) => {
  if (isEmergencyNumber) {
    return 'emergencyNumber';
  }
  return profileSource === 'emergency' ? 'emergencyPeriod' : null;
};

/** The JavaScript twin of the Kotlin core. Times are epoch milliseconds. */
export const createFakeScreeningEngine = () => {
  let policy = null;
  let tagTable = null;
  let journal = [];
  let recentDecisions = [];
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

  const decide = ({ profile, callerTag, exemption, normalized, createdAt }) => {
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
      decision: decide({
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

  const recordEvent = (event, createdAt) => {
    journal.push(event);
    if (journal.length > MAX_JOURNAL_EVENTS) {
      journal.shift();
    }
    recentDecisions = [...recentDecisions, { event, createdAt }].slice(
      -MAX_RECENT_DECISIONS,
    );
    const opensWindow =
      event.decision === 'rejected' &&
      event.normalized !== '' &&
      !isBypassWindowOpen(event.normalized, createdAt);
    if (opensWindow) {
      windowStartsByMatchKey.set(getMatchKey(event.normalized), createdAt);
    }
  };

  const findEarlierEvent = (normalized, createdAt) =>
    recentDecisions.find(
      recent =>
        recent.event.normalized === normalized &&
        Math.abs(recent.createdAt - createdAt) <= SAME_CALL_TOLERANCE_MS,
    )?.event;

  /**
   * Returns `{ decision, event, isNewEvent }`. `event` is null without a usable
   * snapshot; a call that was already decided returns its earlier event.
   *
   * @param {{ number: ?string, createdAt: number, simSlot?: ?number, isEmergencyNumber?: boolean }} call
   */
  const screenCall = call => {
    if (!policy || !tagTable) {
      return { decision: 'allowed', event: null, isNewEvent: false };
    }
    const normalized = normalizeNumber(call.number, policy.regionCode);
    const earlierEvent = findEarlierEvent(normalized, call.createdAt);
    const event = earlierEvent ?? createEvent(normalized, call);
    if (!earlierEvent) {
      recordEvent(event, call.createdAt);
    }
    return { decision: event.decision, event, isNewEvent: !earlierEvent };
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
      recentDecisions = [];
      windowStartsByMatchKey.clear();
    },
    recordEmergencyCall: time => {
      lastEmergencyCallAt = time;
    },
    getLastEmergencyCallAt: () => lastEmergencyCallAt,
    getSnapshot: () => ({ policy, tagTable }),
  };
};

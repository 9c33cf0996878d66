import { MAX_SCREENING_EVENTS } from '../../src/constants/limits';
import { PROFILES } from '../../src/screening/profiles';
import { normalizeNumber } from '../../src/utils/phoneNumber';
import { createRandom } from './random';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNKNOWN_AREA_CODES = ['332', '347', '628', '669', '737', '888'];
const PAST_PROFILES = ['available', 'available', 'focus', 'focus', 'meeting'];

const pickCaller = ({ contacts, tagsByContactId, regionCode }, random) => {
  const unknownCaller = { number: '', name: null, tag: 'untagged' };
  if (random.nextBoolean(0.04)) {
    return unknownCaller;
  }
  if (contacts.length === 0 || random.nextBoolean(0.25)) {
    const area = random.pickItem(UNKNOWN_AREA_CODES);
    const number = `+1${area}55501${10 + random.nextInteger(90)}`;
    return { ...unknownCaller, number };
  }
  // Squaring favors the first contacts, as people call a few others most.
  const contact =
    contacts[Math.floor(random.nextFraction() ** 2 * contacts.length)];
  return {
    number: normalizeNumber(contact.numbers[0].raw, regionCode),
    name: contact.displayName || null,
    tag: tagsByContactId[contact.id] ?? 'untagged',
  };
};

const pickRingingOutcome = random => {
  if (random.nextBoolean(0.7)) {
    return 'incoming';
  }
  return random.nextBoolean(0.8) ? 'missed' : 'rejected';
};

const generateCall = (caller, date, random) => {
  const isOutgoing = caller.name !== null && random.nextBoolean(0.4);
  const profile = random.pickItem(PAST_PROFILES);
  const isBlocked =
    !isOutgoing && !PROFILES[profile].allowedTags.includes(caller.tag);
  const incomingType = isBlocked ? 'rejected' : pickRingingOutcome(random);
  const type = isOutgoing ? 'outgoing' : incomingType;
  const wasConnected = type === 'incoming' || type === 'outgoing';
  return {
    entry: {
      number: caller.number,
      name: caller.name,
      type,
      date,
      durationSec: wasConnected ? 10 + random.nextInteger(600) : 0,
      simSlot: random.nextBoolean(0.7) ? 0 : 1,
      isBlocked,
    },
    event: isOutgoing
      ? null
      : {
          normalized: caller.number,
          receivedAt: date,
          profile,
          callerTag: caller.tag,
          decision: isBlocked ? 'rejected' : 'allowed',
          exemption: null,
          simSlot: null,
        },
  };
};

/**
 * Returns `count` call log entries from the `dayCount` days before `endTime`,
 * and the screening events of the newest incoming ones. Both are newest first.
 */
export const generateCallHistory = ({
  contacts,
  count,
  endTime,
  dayCount = 365,
  tagsByContactId = {},
  regionCode = 'US',
  seed = 1,
}) => {
  const random = createRandom(seed);
  const directory = {
    contacts: contacts.filter(contact => contact.numbers.length > 0),
    tagsByContactId,
    regionCode,
  };
  const intervalMs = (dayCount * DAY_MS) / count;
  const calls = Array.from({ length: count }, (_, index) => {
    const ageMs = (index + 0.2 + 0.7 * random.nextFraction()) * intervalMs;
    const date = new Date(endTime - Math.round(ageMs)).toISOString();
    return generateCall(pickCaller(directory, random), date, random);
  });
  return {
    callLog: calls.map(({ entry }, index) => ({
      id: String(count - index),
      ...entry,
    })),
    screeningEvents: calls
      .filter(({ event }) => event)
      .slice(0, MAX_SCREENING_EVENTS)
      .map(({ event }, index) => ({ id: `sample-${index}`, ...event })),
  };
};

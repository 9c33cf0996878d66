import { DAYS_PER_WEEK, EMERGENCY_PERIOD_MS } from '../constants/limits';
import { getLiveChoices } from './profileChoices';
import {
  findCurrentOccurrence,
  isWithin,
  listOccurrences,
} from './ruleOccurrences';

/**
 * @typedef {{choices: ProfileChoice[], rules: ScheduleRule[], lastEmergencyCallAt: number | null}} ProfileInputs
 *
 * @typedef {object} ProfileInForce
 * @property {ProfileId} profile
 * @property {'emergency' | 'timed' | 'manual' | 'schedule'} source
 * @property {number} since When the source began, in epoch milliseconds.
 * @property {number | null} endsAt When the source ends; null for 'manual'.
 */

// A clock that moved backwards leaves the call or the choice in the future. The
// period must still apply then.
const isInEmergencyPeriod = ({ choices, lastEmergencyCallAt }, now) =>
  lastEmergencyCallAt !== null &&
  Math.abs(now - lastEmergencyCallAt) <= EMERGENCY_PERIOD_MS &&
  !(lastEmergencyCallAt < choices[0].chosenAt && choices[0].chosenAt <= now);

/**
 * The Kotlin core applies the same precedence, which docs/formats.md lists.
 * @param {ProfileInputs} inputs
 * @returns {ProfileInForce}
 */
export const resolveProfileInForce = (inputs, now) => {
  if (isInEmergencyPeriod(inputs, now)) {
    return {
      profile: 'available',
      source: 'emergency',
      since: inputs.lastEmergencyCallAt,
      endsAt: inputs.lastEmergencyCallAt + EMERGENCY_PERIOD_MS + 1,
    };
  }
  const [{ profile, chosenAt, endsAt }] = getLiveChoices(inputs.choices, now);
  if (endsAt !== null) {
    return { profile, source: 'timed', since: chosenAt, endsAt };
  }
  const occurrence = findCurrentOccurrence(inputs.rules, now);
  if (occurrence && !isWithin(occurrence, chosenAt)) {
    return {
      profile: occurrence.rule.profile,
      source: 'schedule',
      since: occurrence.startsAt,
      endsAt: occurrence.endsAt,
    };
  }
  return { profile, source: 'manual', since: chosenAt, endsAt: null };
};

/** @returns {{at: number, profile: ProfileId} | null} The next switch to another profile. */
export const findNextChange = (inputs, now) => {
  const current = resolveProfileInForce(inputs, now);
  const boundaries = [
    current.endsAt,
    ...inputs.choices.map(choice => choice.endsAt),
    ...listOccurrences(inputs.rules, now, DAYS_PER_WEEK + 1).flatMap(
      ({ startsAt, endsAt }) => [startsAt, endsAt],
    ),
  ];
  const getProfileAt = time => resolveProfileInForce(inputs, time).profile;
  const at = boundaries
    .filter(time => time !== null && time > now)
    .sort((first, second) => first - second)
    .find(time => getProfileAt(time) !== current.profile);
  return at === undefined ? null : { at, profile: getProfileAt(at) };
};

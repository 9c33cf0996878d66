import { PROFILES } from '../../screening/profiles';

/** Says why the profile is in force. `status` is the result of `useProfileStatus`. */
export const describeSource = (status, formatInlineTime) => {
  const { source, since, resumedAt, hasRules, now } = status;
  if (source === 'emergency') {
    return `Emergency call at ${formatInlineTime(since, now)}`;
  }
  if (source === 'schedule') {
    return `Scheduled since ${formatInlineTime(since, now)}`;
  }
  // A rule may have interrupted the choice, so "Since" could be untrue.
  if (source === 'manual' && hasRules) {
    return since === 0
      ? 'Nothing is scheduled now'
      : `Chosen ${formatInlineTime(since, now)}`;
  }
  const start = Math.max(since, resumedAt);
  return start === 0 ? 'Since setup' : `Since ${formatInlineTime(start, now)}`;
};

/** Says what comes next, or returns null if nothing will. */
export const describeNextChange = (status, formatInlineTime) => {
  const { source, endsAt, nextChange, now } = status;
  if (nextChange === null) {
    return null;
  }
  const { name } = PROFILES[nextChange.profile];
  return source === 'timed' && nextChange.at === endsAt
    ? `Next: ${name}`
    : `Next: ${name} from ${formatInlineTime(nextChange.at, now)}`;
};

import { formatList } from '../utils/text';

/**
 * @typedef {'available' | 'meeting' | 'focus' | 'blacklistOnly' | 'blockAll'} ProfileId
 * @typedef {'whitelist' | 'blacklist' | 'untagged'} CallerTag
 */

export const TAGS = ['whitelist', 'blacklist'];

/** The decision table. The policy file carries it to the Kotlin core. */
export const PROFILES = {
  available: {
    name: 'Available',
    summary: 'Everyone can ring you.',
    allowedTags: ['whitelist', 'blacklist', 'untagged'],
    permitsBypass: false,
  },
  meeting: {
    name: 'Meeting',
    summary: 'Whitelisted and blacklisted callers ring.',
    allowedTags: ['whitelist', 'blacklist'],
    permitsBypass: true,
  },
  focus: {
    name: 'Focus',
    summary: 'Only whitelisted callers can ring you.',
    allowedTags: ['whitelist'],
    permitsBypass: true,
  },
  blacklistOnly: {
    name: 'Blacklist Only',
    summary: 'Only blacklisted callers can ring you.',
    allowedTags: ['blacklist'],
    permitsBypass: true,
  },
  blockAll: {
    name: 'Block All',
    summary: 'Nobody can ring you.',
    allowedTags: [],
    permitsBypass: false,
  },
};

export const PROFILE_IDS = Object.keys(PROFILES);

/** Returns, for example, "Rings in Available and Meeting". */
export const describeRingingProfiles = callerTag => {
  const names = Object.values(PROFILES)
    .filter(profile => profile.allowedTags.includes(callerTag))
    .map(profile => profile.name);
  return names.length === 1
    ? `Rings only in ${names[0]}`
    : `Rings in ${formatList(names)}`;
};

/** Whether the profile admits only tags that no caller has. */
export const hasNoAllowedCallers = (profileId, tagCounts) => {
  const { allowedTags } = PROFILES[profileId];
  return (
    allowedTags.length > 0 &&
    allowedTags.every(tag => tag !== 'untagged' && tagCounts[tag] === 0)
  );
};

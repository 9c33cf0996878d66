import { mapValues, pick } from 'es-toolkit/object';
import { hasSuffix } from '../utils/phoneNumber';
import { getCallerIndex, getEntries, selectEntry } from './callerIndex';
import { PROFILES } from './profiles';
import { getEnabledRules } from './ruleOccurrences';

// docs/formats.md describes both snapshot files.
export const SNAPSHOT_VERSION = 1;

export const buildPolicy = ({ profile, schedule, settings }, regionCode) => ({
  version: SNAPSHOT_VERSION,
  regionCode,
  emergencyBypass: settings.emergencyBypass,
  notifyOnReject: settings.notifyOnReject,
  profiles: mapValues(PROFILES, definition =>
    pick(definition, ['name', 'allowedTags', 'permitsBypass']),
  ),
  choices: profile,
  rules: getEnabledRules(schedule).map(rule =>
    pick(rule, ['profile', 'days', 'startMinute', 'endMinute']),
  ),
});

/**
 * Lists only numbers that share a match key with a tag, and has an `exact`
 * entry only where the suffix would give another tag.
 */
export const buildTagTable = ({ addressBook, contactTags, numberTags }) => {
  const callerIndex = getCallerIndex({ addressBook, contactTags, numberTags });
  const exact = {};
  const suffix = {};
  callerIndex.tagEntries.forEach((_, matchKey) => {
    const entries = getEntries(callerIndex, matchKey);
    const bestEntry = selectEntry(entries, null);
    const suffixTag = hasSuffix(matchKey) ? bestEntry.tag : 'untagged';
    if (suffixTag !== 'untagged') {
      suffix[matchKey] = suffixTag;
    }
    for (let index = 0; index < entries.length; index += 1) {
      const { normalized } = entries[index];
      const { tag } =
        normalized === bestEntry.normalized
          ? bestEntry
          : selectEntry(entries, normalized);
      if (tag !== suffixTag) {
        exact[normalized] = tag;
      }
    }
  });
  return { version: SNAPSHOT_VERSION, exact, suffix };
};

import { buildPolicy, buildTagTable } from '../../screening/snapshot';

const TAG_COLLECTIONS = ['contactTags', 'numberTags'];

export const hasUnreadableTags = state =>
  TAG_COLLECTIONS.some(name => state.unreadableNames.includes(name));

/**
 * The snapshot files, each with the collections that it is built from. The tag
 * table comes first, so that a new policy never meets an outdated table.
 */
export const createSnapshotFiles = (telecom, getRegionCode) => [
  {
    collectionNames: ['addressBook', ...TAG_COLLECTIONS],
    write: async state => {
      // A table built from the defaults would reject every whitelisted caller.
      if (!hasUnreadableTags(state)) {
        await telecom.writeTagTable(JSON.stringify(buildTagTable(state)));
      }
    },
  },
  {
    collectionNames: ['profile', 'schedule', 'settings'],
    write: state =>
      telecom.writePolicy(JSON.stringify(buildPolicy(state, getRegionCode()))),
  },
];

import {
  applyTagPatch,
  createTagPatch,
  invertTagPatch,
} from '../../screening/tagChanges';
import { hasUnreadableTags } from './snapshotFiles';

const TAG_FAILURE_MESSAGE = 'Couldn’t save the tag. Try again.';

export const createTagActions = ({
  services: { clock },
  get,
  showToast,
  commit,
}) => {
  /** Resolves to the patch that undoes the change, or null if it was not saved. */
  const commitTags = async (targets, tag) => {
    // The tag table is not rewritten in this state, so a new tag would have no effect.
    if (hasUnreadableTags(get())) {
      showToast('Not saved: your tags couldn’t be read. See the Dashboard.');
      return null;
    }
    let undoPatch;
    const isSaved = await commit(state => {
      const patch = createTagPatch(state, targets, tag, clock.now());
      if (Object.keys(patch).length === 0) {
        // A sync ahead of this commit can remove a contact or change its id.
        throw new Error('No tag target exists in the address book');
      }
      undoPatch = invertTagPatch(state, patch);
      return applyTagPatch(state, patch);
    }, TAG_FAILURE_MESSAGE);
    return isSaved ? undoPatch : null;
  };

  return {
    /**
     * @param {TagTarget} target
     * @param {CallerTag} tag
     */
    setTag: async (target, tag) => (await commitTags([target], tag)) !== null,

    /** Tags all `targets` in one commit, then shows `message` with an Undo button. */
    setTagsWithUndo: async (targets, tag, message) => {
      const { deletionCount } = get();
      const undoPatch = await commitTags(targets, tag);
      if (undoPatch === null) {
        return false;
      }
      const undoTags = () =>
        commit(
          state =>
            state.deletionCount === deletionCount
              ? applyTagPatch(state, undoPatch)
              : null,
          TAG_FAILURE_MESSAGE,
        );
      showToast(message, { label: 'Undo', onPress: undoTags });
      return true;
    },
  };
};

import { TAG_APPEARANCE } from '../constants/appearance';
import { describeRingingProfiles } from '../screening/profiles';
import { useDataStore } from '../store/StoreProvider';
import { shortenName } from '../utils/text';

/** Returns `tagWithUndo(targets, tag, subject)`, whose toast names `subject` and where it now rings. */
export const useTagWithUndo = () => {
  const setTagsWithUndo = useDataStore(state => state.setTagsWithUndo);
  return (targets, tag, subject) => {
    const change =
      tag === 'untagged' ? 'untagged' : `added to ${TAG_APPEARANCE[tag].label}`;
    return setTagsWithUndo(
      targets,
      tag,
      `${shortenName(subject)} ${change}. ${describeRingingProfiles(tag)}.`,
    );
  };
};

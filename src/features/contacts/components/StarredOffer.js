import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { useTagWithUndo } from '../../../hooks/useTagWithUndo';
import { describeRingingProfiles } from '../../../screening/profiles';
import { getTagCounts } from '../../../screening/tagCounts';
import { useDataStore } from '../../../store/StoreProvider';
import { formatCount } from '../../../utils/text';
import { toTagTarget } from '../contactListItems';

/** While nobody is whitelisted, offers to whitelist the starred contacts that have no tag. */
export const StarredOffer = () => {
  const tagWithUndo = useTagWithUndo();
  const contacts = useDataStore(state => state.addressBook.contacts);
  const contactTags = useDataStore(state => state.contactTags);
  const hasWhitelist = useDataStore(state => getTagCounts(state).whitelist > 0);
  const starredContacts = useMemo(
    () => contacts.filter(({ id, isStarred }) => isStarred && !contactTags[id]),
    [contacts, contactTags],
  );

  if (hasWhitelist || starredContacts.length === 0) {
    return null;
  }
  const subject = formatCount(starredContacts.length, 'contact');
  return (
    <Banner
      tone="whitelist"
      icon="star"
      title="Whitelist my starred contacts"
      message={`${subject} · ${describeRingingProfiles('whitelist')}`}
      onPress={() =>
        tagWithUndo(starredContacts.map(toTagTarget), 'whitelist', subject)
      }
      style={styles.offer}
    />
  );
};

const styles = StyleSheet.create({
  offer: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACE.sm },
});

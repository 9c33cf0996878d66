import { Banner } from '../../../components/common/Banner';
import { TABS } from '../../../constants/routes';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { hasNoAllowedCallers, PROFILES } from '../../../screening/profiles';
import { getTagCounts } from '../../../screening/tagCounts';
import { hasUnreadableTags } from '../../../store/data/snapshotFiles';
import { useDataStore } from '../../../store/StoreProvider';

/** Warns when nobody has a tag that `profile` lets ring. */
export const NoCallersBanner = ({ profile }) => {
  const openTab = useOpenTab();
  const tagCounts = useDataStore(getTagCounts);
  const areTagsUnreadable = useDataStore(hasUnreadableTags);
  const hasBypass = useDataStore(state => state.settings.emergencyBypass);
  if (areTagsUnreadable || !hasNoAllowedCallers(profile, tagCounts)) {
    return null;
  }
  const { name, allowedTags } = PROFILES[profile];
  return (
    <Banner
      icon="account-alert"
      title={`${hasBypass ? 'Only repeat callers' : 'Nobody'} can ring in ${name}`}
      message={`Add someone to your ${allowedTags.join(' or ')}`}
      onPress={() => openTab(TABS.contacts, { filter: 'all' })}
    />
  );
};

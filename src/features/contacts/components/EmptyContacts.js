import { EmptyState } from '../../../components/common/EmptyState';
import { describeRingingProfiles } from '../../../screening/profiles';
import { useDataStore } from '../../../store/StoreProvider';

const FILTER_STATES = {
  whitelist: {
    icon: 'star',
    title: 'Nobody is whitelisted.',
    message: `Whitelist: ${describeRingingProfiles('whitelist')}.`,
  },
  blacklist: {
    icon: 'flag',
    title: 'Nobody is blacklisted.',
    message: `Blacklisting doesn’t block anyone by itself. ${describeRingingProfiles('blacklist')}.`,
  },
  untagged: { icon: 'tag-check', title: 'Everyone has a tag.' },
};

/** Says why the list has no items. */
export const EmptyContacts = ({ filter, query, onShowAll }) => {
  const hasContacts = useDataStore(
    state => state.addressBook.contacts.length > 0,
  );
  const isSyncing = useDataStore(state => state.syncProgress !== null);
  const hasSyncFailed = useDataStore(state => state.hasSyncFailed);
  const requestSync = useDataStore(state => state.requestSync);

  if (hasContacts) {
    const state =
      query.trim() === ''
        ? FILTER_STATES[filter]
        : {
            icon: 'account-search',
            title: 'No matches.',
            message: 'Try another name or number.',
          };
    return (
      <EmptyState
        {...state}
        action={{ label: 'Show all contacts', onPress: onShowAll }}
      />
    );
  }
  if (isSyncing) {
    return <EmptyState isLoading title="Reading your contacts…" />;
  }
  return hasSyncFailed ? (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn’t read your contacts."
      action={{ label: 'Try again', onPress: requestSync }}
    />
  ) : (
    <EmptyState
      icon="account-multiple"
      title="No contacts found. Sync now."
      action={{ label: 'Sync now', onPress: requestSync }}
    />
  );
};

import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FilterChips } from '../../../components/common/FilterChips';
import { TabHeader } from '../../../components/common/Headers';
import { IconButton } from '../../../components/common/IconButton';
import { SyncProgress } from '../../../components/common/SyncProgress';
import { SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { useFilterParam } from '../../../hooks/useFilterParam';
import { useRegionCode } from '../../../hooks/useRegionCode';
import { useDataStore } from '../../../store/StoreProvider';
import { buildListItems } from '../contactListItems';
import { getContactSearch } from '../contactSearch';
import { useSelection } from '../useSelection';
import { AddButton } from './AddButton';
import { ContactList } from './ContactList';
import { EmptyContacts } from './EmptyContacts';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'whitelist', label: 'Whitelist' },
  { value: 'blacklist', label: 'Blacklist' },
  { value: 'untagged', label: 'Untagged' },
];

const useListItems = (filter, query) => {
  const regionCode = useRegionCode();
  const contacts = useDataStore(state => state.addressBook.contacts);
  const contactTags = useDataStore(state => state.contactTags);
  const numberTags = useDataStore(state => state.numberTags);

  // Builds the index after the first render, so that the first key does not wait for it.
  useEffect(() => {
    getContactSearch(contacts);
  }, [contacts]);

  return useMemo(
    () =>
      buildListItems(
        { contacts, contactTags, numberTags },
        { filter, query, regionCode },
      ),
    [contacts, contactTags, numberTags, filter, query, regionCode],
  );
};

/** The Contacts tab once the permission is granted. */
export const ContactBrowser = () => {
  const [filter, setFilter] = useFilterParam();
  const [query, setQuery] = useState('');
  const items = useListItems(filter, query);
  const selection = useSelection();
  const { selectedItems, selectItems, endSelection } = selection;

  const showAllContacts = () => {
    setQuery('');
    setFilter('all');
  };

  return (
    <>
      {selectedItems ? (
        <TabHeader title={`${selectedItems.size} selected`}>
          <IconButton
            icon="close"
            label="Cancel selection"
            onPress={endSelection}
          />
        </TabHeader>
      ) : (
        <TabHeader title="Contacts">
          <IconButton
            icon="checkbox-multiple-marked-circle-outline"
            label="Select contacts"
            disabled={items.length === 0}
            onPress={() => selectItems([])}
          />
          <AddButton />
        </TabHeader>
      )}
      <SearchField query={query} onChange={setQuery} />
      <FilterChips
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <SyncProgress style={styles.progress} />
      {items.length === 0 ? (
        <EmptyContacts
          filter={filter}
          query={query}
          onShowAll={showAllContacts}
        />
      ) : (
        <ContactList
          items={items}
          selection={selection}
          scrollKey={`${filter} ${query}`}
          hasStarredOffer={filter === 'all' && query === ''}
        />
      )}
      {selectedItems && <SelectionBar selection={selection} items={items} />}
    </>
  );
};

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACE.sm },
});

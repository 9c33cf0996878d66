import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ListHeading } from '../../../components/common/SectionLabel';
import { useDataStore } from '../../../store/StoreProvider';
import { ContactRow } from './ContactRow';
import { StarredOffer } from './StarredOffer';

const NO_SCROLL_ANCHORING = { disabled: true };

/** `scrollKey` changes when the list should return to its top. */
export const ContactList = ({
  items,
  selection,
  scrollKey,
  hasStarredOffer,
}) => {
  const listRef = useRef(null);
  const syncContacts = useDataStore(state => state.syncContacts);
  const [isRefreshing, setRefreshing] = useState(false);
  const { selectedItems, toggleItem } = selection;
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const refreshContacts = async () => {
    setRefreshing(true);
    await syncContacts();
    setRefreshing(false);
  };

  return (
    <FlashList
      ref={listRef}
      testID="contact-list"
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => (item.heading ? 'heading' : 'row')}
      renderItem={({ item }) =>
        item.heading ? (
          <ListHeading>{item.heading}</ListHeading>
        ) : (
          <ContactRow
            item={item}
            isSelecting={selectedItems !== null}
            isSelected={selectedItems?.has(item.id) ?? false}
            onToggle={toggleItem}
          />
        )
      }
      ListHeaderComponent={hasStarredOffer ? StarredOffer : null}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshing={isRefreshing}
      onRefresh={refreshContacts}
    />
  );
};

import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { ListHeading } from '../../../components/common/SectionLabel';
import { TileRow } from '../../../components/common/TileRow';
import { SPACE } from '../../../constants/layout';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useRegionCode } from '../../../hooks/useRegionCode';
import { useDataStore, useSystemStore } from '../../../store/StoreProvider';
import { isServiceCode } from '../../../utils/phoneNumber';
import { findSuggestions, getKeypadSearch } from '../suggestions';
import { SuggestionRow } from './SuggestionRow';

const listStarredContacts = contacts =>
  contacts
    .filter(contact => contact.isStarred && contact.numbers.length > 0)
    .map(contact => ({ contact, number: contact.numbers[0] }));

const NumberActions = ({ number }) => {
  const openContactEditor = useSystemStore(state => state.openContactEditor);
  const composeMessage = useSystemStore(state => state.composeMessage);
  return (
    <View style={styles.actions}>
      <TileRow
        icon="account-plus-outline"
        title="Add to contacts"
        onPress={() => openContactEditor({ number })}
      />
      <TileRow
        icon="message-text-outline"
        title="Send a message"
        onPress={() => composeMessage(number)}
      />
    </View>
  );
};

const KeypadHint = () => {
  const { isShort } = useCompactLayout();
  return (
    <View style={styles.hint}>
      {!isShort && (
        <AppIcon
          name="account-search-outline"
          size={32}
          color="secondaryText"
        />
      )}
      <AppText color="secondaryText" align="center" maxFontSizeMultiplier={1.3}>
        Type a number, or spell a name with the letters on the keys.
      </AppText>
    </View>
  );
};

/** Contacts that match the field, or the starred ones while it is empty. */
export const SuggestionList = ({ dialString, onDial }) => {
  const regionCode = useRegionCode();
  const contacts = useDataStore(state => state.addressBook.contacts);
  const isEmpty = dialString === '';
  const suggestions = useMemo(
    () =>
      isEmpty
        ? listStarredContacts(contacts)
        : findSuggestions(contacts, dialString, regionCode),
    [contacts, dialString, isEmpty, regionCode],
  );

  // Builds the index after the first render, so that the first key does not wait for it.
  useEffect(() => {
    getKeypadSearch(contacts);
  }, [contacts]);

  if (isEmpty && suggestions.length === 0) {
    return <KeypadHint />;
  }
  return (
    <FlashList
      data={suggestions}
      keyExtractor={({ contact }) => contact.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <SuggestionRow {...item} dialString={dialString} onDial={onDial} />
      )}
      ListHeaderComponent={isEmpty ? <ListHeading>Starred</ListHeading> : null}
      ListFooterComponent={
        isEmpty || isServiceCode(dialString) ? null : (
          <NumberActions number={dialString} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACE.sm },
  hint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 2 * SPACE.xxl,
    overflow: 'hidden',
  },
});

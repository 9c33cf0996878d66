import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card, RowGroup } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { StackHeader } from '../../../components/common/Headers';
import { IconButton } from '../../../components/common/IconButton';
import { Screen, ScreenContent } from '../../../components/common/Screen';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { TileRow } from '../../../components/common/TileRow';
import { UnreadableDataBanner } from '../../../components/common/UnreadableDataBanner';
import { SPACE } from '../../../constants/layout';
import { hasUnreadableTags } from '../../../store/data/snapshotFiles';
import { useDataStore, useSystemStore } from '../../../store/StoreProvider';
import { CallerHistory } from '../components/CallerHistory';
import { ContactHeader } from '../components/ContactHeader';
import { NumberRow } from '../components/NumberRow';
import { TagSelector } from '../components/TagSelector';
import { useDetailSubject } from '../useDetailSubject';

const EditorButton = ({ subject: { contactId, numbers } }) => {
  const openContactEditor = useSystemStore(state => state.openContactEditor);
  return contactId ? (
    <IconButton
      icon="pencil-outline"
      label="Edit contact"
      onPress={() => openContactEditor({ contactId })}
    />
  ) : (
    <IconButton
      icon="account-plus-outline"
      label="Add to contacts"
      onPress={() => openContactEditor({ number: numbers[0].raw })}
    />
  );
};

const NumberList = ({ subject: { numbers, tag } }) => (
  <>
    <SectionLabel>Numbers</SectionLabel>
    <RowGroup>
      {numbers.length === 0 && (
        <TileRow
          icon="phone-off-outline"
          title="No number saved"
          titleColor="secondaryText"
        />
      )}
      {numbers.map(number => (
        <NumberRow key={number.raw} number={number} tag={tag} />
      ))}
    </RowGroup>
  </>
);

export const ContactDetailScreen = ({ navigation, route }) => {
  const subject = useDetailSubject(route.params);
  const areTagsUnreadable = useDataStore(hasUnreadableTags);
  const setTag = useDataStore(state => state.setTag);

  if (subject === null) {
    return (
      <Screen isGrouped>
        <StackHeader />
        <EmptyState
          icon="account-off"
          title="This contact was removed or merged."
          action={{ label: 'Back to contacts', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen isGrouped>
      <StackHeader>
        {!subject.isWithheld && <EditorButton subject={subject} />}
      </StackHeader>
      <ScreenContent hasBottomInset>
        <ContactHeader title={subject.title} avatar={subject.avatar} />
        {areTagsUnreadable && <UnreadableDataBanner />}
        {!areTagsUnreadable && subject.tagTarget && (
          <Card style={styles.tagCard}>
            <TagSelector
              value={subject.tag}
              onChange={tag => setTag(subject.tagTarget, tag)}
            />
          </Card>
        )}
        {subject.isWithheld ? (
          <AppText color="secondaryText" align="center">
            A caller who hides their number can’t be called back or tagged, and
            rings only in Available.
          </AppText>
        ) : (
          <NumberList subject={subject} />
        )}
        <CallerHistory numbers={subject.numbers} />
      </ScreenContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  tagCard: { padding: SPACE.md },
});

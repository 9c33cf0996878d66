import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListHeading } from '../../../components/common/SectionLabel';
import { SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { TABS } from '../../../constants/routes';
import { useNow } from '../../../hooks/useNow';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useCallLogStore } from '../../../store/StoreProvider';
import { formatDay } from '../../../utils/dateFormat';
import { useRecents } from '../useRecents';
import { RecentCallRow } from './RecentCallRow';

const EMPTY_STATES = {
  all: {
    icon: 'phone-clock',
    title: 'No calls yet.',
    message: 'Your calls will show up here.',
  },
  missed: {
    icon: 'phone-missed',
    title: 'No missed calls.',
    message: 'Calls that ring unanswered will show up here.',
  },
  rejected: {
    icon: 'shield-check',
    title: 'No rejected calls.',
    message: 'Calls that you or a profile turn away will show up here.',
  },
};

// New calls appear at the top, and show there unless the owner has scrolled away.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 100 };

const DayHeading = ({ dayStart }) => (
  <ListHeading>{formatDay(dayStart, useNow())}</ListHeading>
);

const renderItem = ({ item }) =>
  item.kind ? (
    <RecentCallRow row={item} />
  ) : (
    <DayHeading dayStart={item.dayStart} />
  );

export const RecentsList = ({ filter, onShowAll }) => {
  const openTab = useOpenTab();
  const listRef = useRef(null);
  const { items, status, loadNextPage } = useRecents(filter);
  const reloadLog = useCallLogStore(state => state.invalidateCallLog);
  useScrollToTop(listRef);

  if (status === 'loading') {
    return <EmptyState isLoading title="Loading your calls…" />;
  }
  if (status === 'failed' && items.length === 0) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn’t read your call log."
        action={{ label: 'Try again', onPress: reloadLog }}
      />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        {...EMPTY_STATES[filter]}
        action={
          filter === 'all'
            ? { label: 'Open keypad', onPress: () => openTab(TABS.keypad) }
            : { label: 'Show all calls', onPress: onShowAll }
        }
      />
    );
  }
  return (
    <>
      {status === 'failed' && (
        <Banner
          title="Couldn’t read your call log"
          message="Some calls may be missing. Tap to try again"
          onPress={reloadLog}
          style={styles.banner}
        />
      )}
      <FlashList
        ref={listRef}
        testID="recents-list"
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => (item.kind ? 'call' : 'heading')}
        renderItem={renderItem}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
      />
    </>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACE.sm },
});

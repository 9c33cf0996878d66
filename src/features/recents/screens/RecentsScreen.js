import { StyleSheet } from 'react-native';
import { FilterChips } from '../../../components/common/FilterChips';
import { TabHeader } from '../../../components/common/Headers';
import { PermissionBanner } from '../../../components/common/PermissionBanner';
import { Screen } from '../../../components/common/Screen';
import { SetupBanner } from '../../../components/common/SetupBanner';
import { SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { useFilterParam } from '../../../hooks/useFilterParam';
import { RecentsList } from '../components/RecentsList';
import { FILTERS } from '../recentsItems';
import { useMarkRecentsSeen } from '../useMarkRecentsSeen';

const FILTER_OPTIONS = Object.entries(FILTERS).map(([value, { label }]) => ({
  value,
  label,
}));

export const RecentsScreen = () => {
  const [filter, setFilter] = useFilterParam();
  useMarkRecentsSeen();

  return (
    <Screen>
      <TabHeader title="Recents" />
      <SetupBanner isRoleOnly style={styles.banner} />
      <PermissionBanner
        name="callLog"
        icon="phone-log"
        title="Showing screened calls only"
        message="Allow Call Log to see every call"
        style={styles.banner}
      />
      <FilterChips
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <RecentsList
        key={filter}
        filter={filter}
        onShowAll={() => setFilter('all')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACE.sm },
});

import { StyleSheet } from 'react-native';
import { TabHeader } from '../../../components/common/Headers';
import { ProfileChips } from '../../../components/common/ProfileChips';
import { ScheduleOverrideBanner } from '../../../components/common/ScheduleOverrideBanner';
import { Screen, ScreenContent } from '../../../components/common/Screen';
import { SPACE } from '../../../constants/layout';
import { selectIsGranted } from '../../../store/deviceStore';
import { useDataStore, useDeviceStore } from '../../../store/StoreProvider';
import { ContactsCard } from '../components/ContactsCard';
import { DashboardMenu } from '../components/DashboardMenu';
import { DashboardNotices } from '../components/DashboardNotices';
import { NoCallersBanner } from '../components/NoCallersBanner';
import { ProfileCard } from '../components/ProfileCard';
import { RejectionsCard } from '../components/RejectionsCard';
import { useProfileStatus } from '../useProfileStatus';

export const DashboardScreen = () => {
  const status = useProfileStatus();
  const chooseProfile = useDataStore(state => state.chooseProfile);
  const hasRole = useDeviceStore(selectIsGranted('dialerRole'));
  const isSnapshotInvalid = useDataStore(state => state.isSnapshotInvalid);
  const isScreeningActive = hasRole && !isSnapshotInvalid;

  return (
    <Screen isGrouped>
      <TabHeader title="Dashboard">
        <DashboardMenu />
      </TabHeader>
      <ScreenContent style={styles.content}>
        <DashboardNotices />
        <ProfileCard status={status} isScreeningActive={isScreeningActive} />
        <ProfileChips
          value={status.source === 'emergency' ? null : status.profile}
          note={isScreeningActive ? null : 'not active'}
          onChange={chooseProfile}
        />
        {isScreeningActive && <NoCallersBanner profile={status.profile} />}
        <ScheduleOverrideBanner />
        <RejectionsCard />
        <ContactsCard />
      </ScreenContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
});

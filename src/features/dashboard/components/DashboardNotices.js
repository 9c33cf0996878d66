import { Banner } from '../../../components/common/Banner';
import { SetupBanner } from '../../../components/common/SetupBanner';
import { UnreadableDataBanner } from '../../../components/common/UnreadableDataBanner';
import { selectIsGranted } from '../../../store/deviceStore';
import {
  useDataStore,
  useDeviceStore,
  useSystemStore,
} from '../../../store/StoreProvider';

const SnapshotBanner = () => {
  const isSnapshotInvalid = useDataStore(state => state.isSnapshotInvalid);
  const rewriteSnapshot = useDataStore(state => state.rewriteSnapshot);
  return (
    isSnapshotInvalid && (
      <Banner
        title="Screening is paused"
        message="Your rules couldn’t be saved. Tap to try again"
        onPress={rewriteSnapshot}
      />
    )
  );
};

const NotificationBanner = () => {
  const hasRole = useDeviceStore(selectIsGranted('dialerRole'));
  const canNotify = useDeviceStore(selectIsGranted('notifications'));
  const canUseFullScreen = useDeviceStore(
    state => state.canUseFullScreenIntent,
  );
  const openSystemScreen = useSystemStore(state => state.openSystemScreen);

  if (!hasRole || (canNotify && canUseFullScreen)) {
    return null;
  }
  return canNotify ? (
    <Banner
      icon="cellphone-lock"
      title="Calls may not wake your screen"
      message="Allow full-screen notifications"
      onPress={() => openSystemScreen('fullScreenIntent')}
    />
  ) : (
    <Banner
      icon="bell-off"
      title="Notifications are off"
      message="Allow them so that you see every call"
      onPress={() => openSystemScreen('notifications')}
    />
  );
};

/** Everything that keeps screening or ringing from working as shown. */
export const DashboardNotices = () => (
  <>
    <SetupBanner />
    <SnapshotBanner />
    <UnreadableDataBanner />
    <NotificationBanner />
  </>
);

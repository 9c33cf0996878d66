import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  useCallLogStore,
  useDataStore,
  useDeviceStore,
} from '../../store/StoreProvider';
import { useUnseenCallCount } from './useUnseenCallCount';

/** Clears the badge and the call notifications while the owner can see Recents. */
export const useMarkRecentsSeen = () => {
  const isFocused = useIsFocused();
  const unseenCount = useUnseenCallCount();
  const isLocked = useDeviceStore(state => state.isLocked);
  const refreshCount = useDeviceStore(state => state.refreshCount);
  const markRecentsSeen = useDataStore(state => state.markRecentsSeen);
  const dismissNotifications = useCallLogStore(
    state => state.dismissCallNotifications,
  );

  useEffect(() => {
    const isVisible =
      isFocused && !isLocked && AppState.currentState !== 'background';
    if (isVisible && unseenCount > 0) {
      markRecentsSeen();
      dismissNotifications();
    }
  }, [
    isFocused,
    isLocked,
    unseenCount,
    // Changes on each return to the foreground.
    refreshCount,
    markRecentsSeen,
    dismissNotifications,
  ]);
};

import { useEffect } from 'react';
import { ROUTES, TABS } from '../constants/routes';
import { selectHasCalls, selectHasRingingCall } from '../store/callStore';
import {
  useCallStore,
  useDeviceStore,
  useLaunchStore,
} from '../store/StoreProvider';

/** Opens the screen that a `tel:` link, another app or a notification asks for. */
export const useLaunchRouting = (navigationRef, isReady) => {
  const request = useLaunchStore(state => state.launchRequest);
  const phase = useLaunchStore(state => state.phase);
  const openTabs = useLaunchStore(state => state.openTabs);
  const clearRequest = useLaunchStore(state => state.clearLaunchRequest);
  const hasCalls = useCallStore(selectHasCalls);
  const isRinging = useCallStore(selectHasRingingCall);
  const isOverLockScreen = useDeviceStore(state => state.isLocked) && hasCalls;

  useEffect(() => {
    if (!isReady || request === null) {
      return;
    }
    if (request.type === 'call') {
      if (hasCalls) {
        navigationRef.navigate(ROUTES.call);
      }
      clearRequest();
      return;
    }
    if (phase === 'loading' || isOverLockScreen) {
      return;
    }
    // A number to dial may be an emergency number, so the tabs replace Onboarding.
    openTabs();
    const tab =
      request.type === 'dial'
        ? { screen: TABS.keypad, params: { number: request.number } }
        : { screen: TABS.recents, params: { filter: 'all' } };
    navigationRef.navigate(ROUTES.home, tab, { pop: true });
    if (isRinging) {
      navigationRef.navigate(ROUTES.call);
    }
    clearRequest();
  }, [
    navigationRef,
    isReady,
    request,
    phase,
    hasCalls,
    isRinging,
    isOverLockScreen,
    openTabs,
    clearRequest,
  ]);
};

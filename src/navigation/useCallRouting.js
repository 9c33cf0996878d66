import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { ROUTES } from '../constants/routes';
import { isLiveCall } from '../store/callStore';
import {
  useCallStore,
  useDeviceStore,
  useToastStore,
} from '../store/StoreProvider';

/**
 * Opens the call screen for each new call and on a locked phone, and closes it
 * after the last call.
 */
export const useCallRouting = (navigationRef, isReady) => {
  const calls = useCallStore(state => state.calls);
  const isLocked = useDeviceStore(state => state.isLocked);
  const dismissToast = useToastStore(state => state.dismissToast);
  const previousCalls = useRef([]);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    const newCalls = calls.filter(
      call => !previousCalls.current.some(({ id }) => id === call.id),
    );
    previousCalls.current = calls;
    const isOpen = navigationRef.getCurrentRoute().name === ROUTES.call;

    // A call that has already failed keeps the toast that says why.
    if (newCalls.some(isLiveCall)) {
      dismissToast();
    }
    if (!isOpen && calls.length > 0 && (newCalls.length > 0 || isLocked)) {
      Keyboard.dismiss();
      navigationRef.navigate(ROUTES.call);
    } else if (isOpen && calls.length === 0) {
      navigationRef.dispatch(StackActions.pop());
    }
  }, [navigationRef, isReady, calls, isLocked, dismissToast]);
};

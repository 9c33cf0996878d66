import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE } from '../constants/layout';
import { ROUTES, TABS } from '../constants/routes';
import { useDeviceStore, useToastStore } from '../store/StoreProvider';

const PLAIN_TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Keeps the toast off the tab bar and each screen's main button. */
const getPosition = (routeName, insets) => {
  if ([ROUTES.call, TABS.keypad].includes(routeName)) {
    return { top: insets.top };
  }
  const hasBottomControls = ![ROUTES.contactDetail, ROUTES.settings].includes(
    routeName,
  );
  return { bottom: hasBottomControls ? SIZE.tabBar : 0 };
};

export const ToastHost = ({ routeName }) => {
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  const dismissToast = useToastStore(state => state.dismissToast);
  const isLocked = useDeviceStore(state => state.isLocked);

  // A toast can name a caller or undo a tag, so none may reach the lock screen.
  useEffect(() => {
    if (isLocked) {
      dismissToast();
    }
  }, [isLocked, dismissToast]);

  if (toast === null) {
    return null;
  }
  return (
    <Snackbar
      key={toast.id}
      visible
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      duration={
        toast.action ? ACTION_TOAST_DURATION_MS : PLAIN_TOAST_DURATION_MS
      }
      onDismiss={dismissToast}
      wrapperStyle={getPosition(routeName, insets)}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  action: { minHeight: SIZE.touchTarget },
  toast: { borderRadius: RADIUS.control },
});

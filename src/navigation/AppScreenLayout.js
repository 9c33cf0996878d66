import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { DialSimSheet } from '../features/calls/components/DialSimSheet';
import { ReturnToCallBar } from '../features/calls/components/ReturnToCallBar';
import { selectHasCalls, selectHasLiveCalls } from '../store/callStore';
import { useCallStore, useDeviceStore } from '../store/StoreProvider';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/**
 * Wraps every screen but the call screen. Over the lock screen it is invisible
 * and inert, but stays mounted so that typed text survives the call.
 */
export const AppScreenLayout = ({ children }) => {
  const insets = useSafeAreaInsets();
  const hasCalls = useCallStore(selectHasCalls);
  const hasCallBar = useCallStore(selectHasLiveCalls);
  const isHidden = useDeviceStore(state => state.isLocked) && hasCalls;

  return (
    <View
      // Not flattened, so that hiding it does not reparent the screen's views.
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.layout, isHidden && styles.hidden]}
    >
      <ScreenErrorBoundary>
        {hasCallBar && <ReturnToCallBar />}
        <SafeAreaInsetsContext
          value={hasCallBar ? { ...insets, top: 0 } : insets}
        >
          {children}
        </SafeAreaInsetsContext>
        <DialSimSheet />
      </ScreenErrorBoundary>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

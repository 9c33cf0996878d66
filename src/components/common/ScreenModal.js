import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState, Dimensions, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import { useDeviceStore } from '../../store/StoreProvider';

const ANIMATION_MS = 220;

/**
 * A modal that belongs to its screen. A modal is a window above every screen,
 * so it closes at once when its screen is covered or the phone is locked:
 * otherwise it would hide an incoming call. The call screen's own modals set
 * `isAllowedWhileLocked`.
 */
export const ScreenModal = ({
  isVisible,
  onClose,
  isAllowedWhileLocked = false,
  ...props
}) => {
  const colors = useColors();
  const isFocused = useIsFocused();
  const isLocked = useDeviceStore(state => state.isLocked);
  const duration = useReducedMotion() ? 1 : ANIMATION_MS;
  const isAllowed = isFocused && (isAllowedWhileLocked || !isLocked);

  useEffect(() => {
    if (isVisible && !isAllowed) {
      onClose();
    }
  }, [isVisible, isAllowed, onClose]);

  // The next foreground may be a call over the lock screen, before any render.
  useEffect(() => {
    if (!isVisible || isAllowedWhileLocked) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        onClose();
      }
    });
    return () => subscription.remove();
  }, [isVisible, isAllowedWhileLocked, onClose]);

  if (!isAllowed) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      }
      // The default is the window's height, which excludes the system bars before Android 15.
      deviceHeight={Dimensions.get('screen').height}
      backdropOpacity={0.5}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      navigationBarTranslucent
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';

const THUMB_OFFSET = 20;

/** Draws a switch. The control around it has the role and handles the press. */
export const SwitchIndicator = ({ isOn }) => {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 140 }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.accent : colors.insetSurface,
          borderColor: isOn ? colors.accent : colors.secondaryText,
        },
      ]}
    >
      <Animated.View style={[styles.thumbSlot, thumbPosition]}>
        <View
          style={[
            isOn ? styles.thumbOn : styles.thumbOff,
            { backgroundColor: isOn ? colors.onAccent : colors.secondaryText },
          ]}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: { width: 48, height: 28, borderRadius: RADIUS.pill, borderWidth: 2 },
  thumbSlot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbOn: { width: 22, height: 22, borderRadius: RADIUS.pill },
  thumbOff: { width: 14, height: 14, borderRadius: RADIUS.pill },
});

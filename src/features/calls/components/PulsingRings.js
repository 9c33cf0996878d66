import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';

const PULSE_MS = 900;
const RING_SCALES = { outer: 1.62, inner: 1.32 };

const Ring = ({ diameter, progress }) => {
  const colors = useColors();
  const pulse = useAnimatedStyle(() => ({
    transform: [{ scale: 0.9 + 0.1 * progress.value }],
  }));
  return (
    <Animated.View
      style={[
        styles.ring,
        { width: diameter, height: diameter, backgroundColor: colors.overlay },
        pulse,
      ]}
    />
  );
};

/** Two rings that pulse around an avatar of `size`. */
export const PulsingRings = ({ size, children }) => {
  const progress = useSharedValue(0);
  const outerDiameter = size * RING_SCALES.outer;

  useEffect(() => {
    progress.value = withRepeat(
      withTiming(1, { duration: PULSE_MS }),
      -1,
      true,
    );
  }, [progress]);

  return (
    <View
      style={[styles.frame, { width: outerDiameter, height: outerDiameter }]}
    >
      <Ring diameter={outerDiameter} progress={progress} />
      <Ring diameter={size * RING_SCALES.inner} progress={progress} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADIUS.pill, opacity: 0.8 },
});

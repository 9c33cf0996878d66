import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { GradientFill } from '../../../components/common/GradientFill';
import {
  INACTIVE_GRADIENT,
  PROFILE_GRADIENTS,
} from '../../../constants/colors';

const GradientLayer = ({ colors, isVisible }) => {
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: 240 }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <GradientFill colors={colors} />
    </Animated.View>
  );
};

/** Cross-fades to the gradient of `profile`, or to grey when it is null. */
export const ProfileBackdrop = ({ profile }) => (
  <>
    <GradientFill colors={INACTIVE_GRADIENT} />
    {Object.entries(PROFILE_GRADIENTS).map(([profileId, colors]) => (
      <GradientLayer
        key={profileId}
        colors={colors}
        isVisible={profileId === profile}
      />
    ))}
  </>
);

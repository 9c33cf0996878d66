import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';

/** Two concentric tinted circles behind an illustration. */
export const ConcentricCircles = ({ size, children }) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      <View
        style={[
          styles.circle,
          styles.innerCircle,
          { backgroundColor: colors.primaryMuted },
        ]}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  innerCircle: {
    position: 'absolute',
    width: '76%',
    height: '76%',
    opacity: 0.55,
  },
});

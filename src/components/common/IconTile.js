import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { AppIcon } from './AppIcon';
import { GradientFill } from './GradientFill';

/** A tinted square with an icon; `gradient` replaces the tint. */
export const IconTile = ({
  icon,
  color = 'primary',
  containerColor = 'primaryContainer',
  gradient,
}) => (
  <View style={[styles.tile, { backgroundColor: useColors()[containerColor] }]}>
    {gradient && <GradientFill colors={gradient} />}
    <AppIcon name={icon} size={20} color={gradient ? 'onAccent' : color} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
});

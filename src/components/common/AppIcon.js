import { View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useColors } from '../../hooks/useColors';

/** A decorative Material Design icon. `color` names a theme color. */
export const AppIcon = ({ name, size = 22, color = 'primary' }) => (
  <View aria-hidden>
    <Icon
      source={name}
      size={size}
      color={useColors()[color]}
      allowFontScaling={false}
    />
  </View>
);

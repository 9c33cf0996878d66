import { Text } from 'react-native';
import { TEXT_STYLES } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';

/** `variant` names a text style and `color` a theme color. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) => {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
};

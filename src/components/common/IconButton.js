import { StyleSheet } from 'react-native';
import { RADIUS, SIZE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

const TONES = {
  outlined: { fill: 'surface', content: 'primary' },
  plain: { fill: 'transparent', content: 'secondaryText' },
  call: { fill: 'whitelistContainer', content: 'whitelist' },
  overlay: { fill: 'overlay', content: 'onAccent' },
};

export const IconButton = ({
  icon,
  label,
  tone = 'outlined',
  disabled = false,
  style,
  ...props
}) => {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        tone === 'outlined' && styles.outlined,
        disabled && styles.disabled,
        { backgroundColor: colors[fill], borderColor: colors.outline },
        style,
      ]}
      {...props}
    >
      <AppIcon name={icon} size={24} color={content} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outlined: { borderRadius: RADIUS.control, borderWidth: 1 },
  disabled: { opacity: 0.38 },
});

import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

const TONES = {
  brand: { fill: 'accent', content: 'onAccent', gradient: BRAND_GRADIENT },
  solid: { fill: 'accent', content: 'onAccent' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  text: { fill: 'transparent', content: 'primary' },
  call: { fill: 'answer', content: 'onAccent' },
  danger: { fill: 'decline', content: 'onAccent' },
  overlay: { fill: 'overlayDark', content: 'onAccent' },
};
const DISABLED_TONE = { fill: 'outline', content: 'secondaryText' };

export const PillButton = ({
  label,
  icon,
  tone = 'brand',
  isSmall = false,
  disabled = false,
  style,
  ...props
}) => {
  const colors = useColors();
  const { fill, content, gradient } = disabled ? DISABLED_TONE : TONES[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.target, style]}
      {...props}
    >
      <View
        style={[
          styles.pill,
          isSmall ? styles.small : styles.large,
          { backgroundColor: colors[fill] },
        ]}
      >
        {gradient && <GradientFill colors={gradient} />}
        {icon && (
          <AppIcon name={icon} size={isSmall ? 18 : 24} color={content} />
        )}
        <AppText
          variant={isSmall ? 'label' : 'button'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  large: { minHeight: SIZE.primaryButton, paddingHorizontal: SPACE.xxxl },
  small: { minHeight: 38, paddingHorizontal: SPACE.lg },
  label: { flexShrink: 1 },
});

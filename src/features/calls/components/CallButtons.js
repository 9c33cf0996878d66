import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, SIZE, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { useCompactLayout } from '../../../hooks/useCompactLayout';

const RoundButton = ({
  icon,
  caption,
  size,
  fill,
  iconColor,
  disabled,
  ...props
}) => {
  const colors = useColors();
  return (
    // A flattened view would be reparented when its opacity changes, which can crash a closing screen.
    <View
      collapsable={false}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Touchable
        disabled={disabled}
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors[fill] },
        ]}
        {...props}
      >
        <AppIcon name={icon} size={Math.round(size * 0.43)} color={iconColor} />
      </Touchable>
      {caption}
    </View>
  );
};

const Caption = ({ variant, children }) => (
  <AppText
    aria-hidden
    variant={variant}
    numberOfLines={1}
    maxFontSizeMultiplier={1.25}
  >
    {children}
  </AppText>
);

/** A control of the in-call grid. Passing `isOn` makes it a switch. */
export const CallControl = ({ label, isOn, ...props }) => (
  <RoundButton
    role={isOn === undefined ? 'button' : 'switch'}
    aria-label={label}
    aria-checked={isOn}
    caption={<Caption variant="secondary">{label}</Caption>}
    size={useCompactLayout().isShort ? SIZE.touchTarget + 2 : SIZE.callControl}
    fill={isOn ? 'text' : 'insetSurface'}
    iconColor={isOn ? 'surface' : 'text'}
    {...props}
  />
);

/** Answer, Decline or End. `fill` names a theme color. */
export const CallAction = ({ label, hasCaption = true, ...props }) => (
  <RoundButton
    aria-label={label}
    caption={hasCaption && <Caption variant="label">{label}</Caption>}
    size={useCompactLayout().isShort ? SIZE.callControl : SIZE.callAction}
    iconColor="onAccent"
    {...props}
  />
);

const styles = StyleSheet.create({
  button: {
    width: '25%',
    minWidth: 70,
    alignItems: 'center',
    gap: SPACE.xs + 2,
  },
  disabled: { opacity: 0.35 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

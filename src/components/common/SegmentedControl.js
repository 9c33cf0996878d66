import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label, icon?, detail? }`. */
export const SegmentedControl = ({ label, options, value, onChange }) => {
  const colors = useColors();
  const { isNarrow } = useCompactLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {
                backgroundColor: colors.raisedSurface,
                boxShadow: `0 1px 4px ${colors.overlayDark}`,
              },
            ]}
          >
            <View style={styles.title}>
              {option.icon && !isNarrow && (
                <AppIcon name={option.icon} size={16} color={color} />
              )}
              <AppText
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </View>
            {option.detail ? (
              <AppText variant="caption" color={color} numberOfLines={1}>
                {option.detail}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.control },
  segment: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: 13,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});

import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One of several exclusive choices. `note` is a second line that also greys the chip. */
export const ChoiceChip = ({ label, icon, note, isSelected, onPress }) => {
  const colors = useColors();
  const { isNarrow } = useCompactLayout();
  const selectedFill = note ? colors.blacklistFill : colors.accent;
  const iconColor = note ? 'secondaryText' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-label={note ? `${label}, ${note}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isNarrow && styles.narrowChip,
          icon && styles.chipWithIcon,
          {
            backgroundColor: isSelected ? selectedFill : colors.surface,
            borderColor: isSelected ? selectedFill : colors.outline,
          },
        ]}
      >
        {icon && (
          <AppIcon
            name={icon}
            size={18}
            color={isSelected ? 'onAccent' : iconColor}
          />
        )}
        <View>
          <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
            {label}
          </AppText>
          {note && (
            <AppText
              variant="caption"
              color={isSelected ? 'onAccent' : 'secondaryText'}
            >
              {note}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  narrowChip: { paddingHorizontal: 9 },
  chipWithIcon: { minHeight: 44, paddingHorizontal: 13 },
});

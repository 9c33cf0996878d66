import { xor } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, SIZE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { DAY_NAMES, DAYS_IN_DISPLAY_ORDER, getShortDayName } from '../ruleText';

export const DayPicker = ({ days, onChange }) => {
  const colors = useColors();
  return (
    <View style={styles.days}>
      {DAYS_IN_DISPLAY_ORDER.map(day => {
        const isSelected = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={DAY_NAMES[day]}
            aria-checked={isSelected}
            onPress={() => onChange(xor(days, [day]))}
            style={styles.target}
          >
            <View
              style={[
                styles.day,
                {
                  backgroundColor: isSelected ? colors.accent : colors.surface,
                  borderColor: isSelected ? colors.accent : colors.outline,
                },
              ]}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'onAccent' : 'secondaryText'}
                maxFontSizeMultiplier={1.3}
              >
                {getShortDayName(day)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  // Seven targets of 48 do not fit a narrow phone, so the row wraps there.
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  target: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    padding: 2,
    borderRadius: RADIUS.pill,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});

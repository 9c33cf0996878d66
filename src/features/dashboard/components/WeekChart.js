import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 54;

/** `days` is a list of `{ day, count }` that ends with today. */
export const WeekChart = ({ days }) => {
  const colors = useColors();
  const maxCount = Math.max(1, ...days.map(({ count }) => count));
  const description = days
    .map(({ day, count }) => `${format(day, 'EEEE')} ${count}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Calls rejected by day: ${description}`}
      style={styles.chart}
    >
      {days.map(({ day, count }, index) => (
        <View key={day.getTime()} style={styles.column}>
          <View
            style={[
              styles.bar,
              {
                height:
                  MIN_BAR_HEIGHT +
                  (count / maxCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
                backgroundColor:
                  index === days.length - 1
                    ? colors.primary
                    : colors.primaryMuted,
              },
            ]}
          />
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.2}
          >
            {format(day, 'EEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {
    flexGrow: 1,
    minWidth: 110,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: SPACE.xs,
  },
  column: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  bar: { width: '60%', maxWidth: 16, borderRadius: 5 },
});

import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { GradientFill } from '../../../components/common/GradientFill';
import { PROFILE_ICONS } from '../../../constants/appearance';
import { PROFILE_GRADIENTS } from '../../../constants/colors';
import { SPACE } from '../../../constants/layout';
import { MINUTES_PER_DAY } from '../../../constants/limits';
import { useColors } from '../../../hooks/useColors';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { getMinuteOfDay } from '../../../screening/ruleOccurrences';
import { DAYS_IN_DISPLAY_ORDER, getShortDayName } from '../ruleText';
import { getDayRanges } from '../weekRanges';

const AXIS_MINUTES = [0, 6 * 60, 12 * 60, 18 * 60];
const MIN_MINUTES_FOR_ICON = 100;

const toPercentOfDay = minutes => `${(minutes / MINUTES_PER_DAY) * 100}%`;

const RangeBlock = ({ profile, startMinute, endMinute }) => (
  <View
    style={[
      styles.block,
      {
        left: toPercentOfDay(startMinute),
        width: toPercentOfDay(endMinute - startMinute),
      },
    ]}
  >
    <GradientFill colors={PROFILE_GRADIENTS[profile]} />
    {endMinute - startMinute >= MIN_MINUTES_FOR_ICON && (
      <AppIcon name={PROFILE_ICONS[profile]} size={13} color="onAccent" />
    )}
  </View>
);

const DayRow = ({ day, ranges, currentMinute }) => {
  const colors = useColors();
  const isToday = currentMinute !== null;
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color={isToday ? 'primary' : 'secondaryText'}
        maxFontSizeMultiplier={1.2}
        style={styles.dayName}
      >
        {getShortDayName(day)}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        {ranges.map(range => (
          <RangeBlock key={range.startMinute} {...range} />
        ))}
        {isToday && (
          <View
            style={[
              styles.nowMarker,
              {
                left: toPercentOfDay(currentMinute),
                backgroundColor: colors.text,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
};

/** A picture of the week with the enabled `rules` in their profiles' colors. */
export const WeekOverview = ({ rules }) => {
  const now = useNow();
  const { formatMinuteOfDay } = useTimeFormat();
  const ranges = rules.flatMap(rule =>
    getDayRanges(rule).map(range => ({ ...range, profile: rule.profile })),
  );

  return (
    <Card
      accessible
      role="img"
      aria-label="A picture of your week. Its rules are listed below."
      style={styles.card}
    >
      {DAYS_IN_DISPLAY_ORDER.map(day => (
        <DayRow
          key={day}
          day={day}
          ranges={ranges.filter(range => range.day === day)}
          currentMinute={
            day === new Date(now).getDay() ? getMinuteOfDay(now) : null
          }
        />
      ))}
      <View style={styles.row}>
        <View style={styles.dayName} />
        {AXIS_MINUTES.map(minute => (
          <AppText
            key={minute}
            color="secondaryText"
            allowFontScaling={false}
            style={styles.axisLabel}
          >
            {formatMinuteOfDay(minute).replace(':00 ', ' ')}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  dayName: { width: 36 },
  track: { flex: 1, height: 22, borderRadius: 7 },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    overflow: 'hidden',
  },
  nowMarker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    borderRadius: 1,
  },
  axisLabel: { flex: 1, fontSize: 11 },
});

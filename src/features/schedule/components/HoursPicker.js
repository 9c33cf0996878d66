import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/Card';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { TileRow } from '../../../components/common/TileRow';
import { MINUTES_PER_DAY } from '../../../constants/limits';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { isOvernight } from '../../../screening/ruleOccurrences';
import { useSystemStore } from '../../../store/StoreProvider';
import { PRESETS } from '../presets';
import { isAllDay } from '../ruleText';

const WHOLE_DAY = { startMinute: 0, endMinute: MINUTES_PER_DAY };
const DEFAULT_HOURS = {
  startMinute: PRESETS.work.rule.startMinute,
  endMinute: PRESETS.work.rule.endMinute,
};

const TimeRow = ({ minuteOfDay, onChange, ...rowProps }) => {
  const { formatMinuteOfDay } = useTimeFormat();
  const pickTime = useSystemStore(state => state.pickTime);

  const chooseTime = async () => {
    const chosenMinute = await pickTime(minuteOfDay);
    if (chosenMinute !== null) {
      onChange(chosenMinute);
    }
  };

  return (
    <TileRow hasWideControl onPress={chooseTime} {...rowProps}>
      <AppText variant="button" color="primary" maxFontSizeMultiplier={1.4}>
        {formatMinuteOfDay(minuteOfDay)}
      </AppText>
    </TileRow>
  );
};

/** `onChange` receives the fields of `rule` that change. */
export const HoursPicker = ({ rule, onChange }) => (
  <RowGroup>
    <SwitchRow
      icon="hours-24"
      title="All day"
      isOn={isAllDay(rule)}
      onChange={isOn => onChange(isOn ? WHOLE_DAY : DEFAULT_HOURS)}
    />
    {!isAllDay(rule) && (
      <TimeRow
        icon="clock-start"
        title="Start"
        minuteOfDay={rule.startMinute}
        onChange={startMinute => onChange({ startMinute })}
      />
    )}
    {!isAllDay(rule) && (
      <TimeRow
        icon="clock-end"
        title="End"
        subtitle={isOvernight(rule) && 'The next day'}
        minuteOfDay={rule.endMinute}
        onChange={endMinute => onChange({ endMinute })}
      />
    )}
  </RowGroup>
);

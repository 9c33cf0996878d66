import { Sheet, SheetOption } from '../../../components/common/Sheet';
import { HOUR_MS, MINUTE_MS } from '../../../constants/limits';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { PROFILES } from '../../../screening/profiles';
import {
  getMinuteOfDay,
  getNextLocalTime,
} from '../../../screening/ruleOccurrences';
import {
  useClock,
  useDataStore,
  useSystemStore,
} from '../../../store/StoreProvider';

const DURATIONS = [
  { label: '30 minutes', icon: 'circle-slice-2', durationMs: 30 * MINUTE_MS },
  { label: '1 hour', icon: 'circle-slice-4', durationMs: HOUR_MS },
  { label: '2 hours', icon: 'circle-slice-8', durationMs: 2 * HOUR_MS },
];

export const EndTimeSheet = ({ status, isVisible, onClose }) => {
  const clock = useClock();
  const { formatInlineTime } = useTimeFormat();
  const setProfileEnd = useDataStore(state => state.setProfileEnd);
  const pickTime = useSystemStore(state => state.pickTime);

  const describeEnd = endsAt =>
    `Until ${formatInlineTime(endsAt, status.now)}, then ${PROFILES[status.getProfileAfter(endsAt)].name}`;

  const saveEndTime = endsAt => {
    onClose();
    return setProfileEnd(endsAt);
  };

  const pickEndTime = async () => {
    onClose();
    const minuteOfDay = await pickTime(
      getMinuteOfDay(status.endsAt ?? clock.now() + HOUR_MS),
    );
    if (minuteOfDay !== null) {
      await setProfileEnd(getNextLocalTime(clock.now(), minuteOfDay));
    }
  };

  return (
    <Sheet
      title={`Keep ${PROFILES[status.profile].name} for`}
      isVisible={isVisible}
      onClose={onClose}
    >
      {DURATIONS.map(({ label, icon, durationMs }) => (
        <SheetOption
          key={label}
          icon={icon}
          title={label}
          subtitle={describeEnd(status.now + durationMs)}
          onPress={() => saveEndTime(clock.now() + durationMs)}
        />
      ))}
      <SheetOption
        icon="clock-edit-outline"
        title="Until a chosen time"
        onPress={pickEndTime}
      />
      {status.source === 'timed' && (
        <SheetOption
          icon="timer-off-outline"
          title="No end time"
          onPress={() => saveEndTime(null)}
        />
      )}
    </Sheet>
  );
};

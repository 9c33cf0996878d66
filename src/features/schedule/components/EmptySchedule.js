import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { RowGroup } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { TileRow } from '../../../components/common/TileRow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { PROFILES } from '../../../screening/profiles';
import { PRESETS } from '../presets';
import { describeDays, describeHours } from '../ruleText';

export const EmptySchedule = ({ onChoosePreset }) => {
  const { formatMinuteOfDay } = useTimeFormat();
  return (
    <EmptyState
      icon="calendar-clock"
      title="Switch profiles on time"
      message="Rules start and end a profile for you, even while Ringfence is closed."
    >
      <View style={styles.presets}>
        <RowGroup>
          {Object.entries(PRESETS).map(([preset, { title, icon, rule }]) => (
            <TileRow
              key={preset}
              icon={icon}
              title={title}
              subtitle={`${PROFILES[rule.profile].name} · ${describeDays(rule.days)}\n${describeHours(rule, formatMinuteOfDay)}`}
              onPress={() => onChoosePreset(preset)}
            >
              <AppIcon name="plus" />
            </TileRow>
          ))}
        </RowGroup>
      </View>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  presets: { alignSelf: 'stretch' },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SwitchIndicator } from '../../../components/common/SwitchIndicator';
import { TileRow } from '../../../components/common/TileRow';
import { Touchable } from '../../../components/common/Touchable';
import { PROFILE_ICONS } from '../../../constants/appearance';
import {
  INACTIVE_GRADIENT,
  PROFILE_GRADIENTS,
} from '../../../constants/colors';
import { SPACE } from '../../../constants/layout';
import { ROUTES } from '../../../constants/routes';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { PROFILES } from '../../../screening/profiles';
import { useDataStore, useToastStore } from '../../../store/StoreProvider';
import { describeDays, describeHours, describeOverlap } from '../ruleText';
import { findOverlap } from '../weekRanges';

export const RuleRow = ({ rule }) => {
  const navigation = useNavigation();
  const { formatMinuteOfDay } = useTimeFormat();
  const schedule = useDataStore(state => state.schedule);
  const saveScheduleRule = useDataStore(state => state.saveScheduleRule);
  const showToast = useToastStore(state => state.showToast);
  const hours = describeHours(rule, formatMinuteOfDay);
  const subtitle = `${PROFILES[rule.profile].name} · ${describeDays(rule.days)}`;

  const toggleRule = () => {
    const overlap = !rule.isEnabled && findOverlap(rule, schedule);
    if (overlap) {
      showToast(describeOverlap(overlap, formatMinuteOfDay));
    } else {
      saveScheduleRule({ ...rule, isEnabled: !rule.isEnabled });
    }
  };

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <TileRow
          hasWideControl
          aria-label={`Edit ${subtitle}, ${hours}`}
          icon={PROFILE_ICONS[rule.profile]}
          tile={{
            gradient: rule.isEnabled
              ? PROFILE_GRADIENTS[rule.profile]
              : INACTIVE_GRADIENT,
          }}
          title={hours}
          titleColor={rule.isEnabled ? 'text' : 'secondaryText'}
          subtitle={subtitle}
          onPress={() =>
            navigation.navigate(ROUTES.scheduleRule, { ruleId: rule.id })
          }
          style={styles.tileRow}
        />
      </View>
      <Touchable
        role="switch"
        aria-label={`${subtitle}, ${hours}`}
        aria-checked={rule.isEnabled}
        onPress={toggleRule}
        style={styles.switch}
      >
        <SwitchIndicator isOn={rule.isEnabled} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  details: { flex: 1 },
  tileRow: { paddingRight: 0 },
  switch: {
    justifyContent: 'center',
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
  },
});

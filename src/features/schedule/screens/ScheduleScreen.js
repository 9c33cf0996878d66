import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/Card';
import { TabHeader } from '../../../components/common/Headers';
import { IconButton } from '../../../components/common/IconButton';
import { ScheduleOverrideBanner } from '../../../components/common/ScheduleOverrideBanner';
import { Screen, ScreenContent } from '../../../components/common/Screen';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { SetupBanner } from '../../../components/common/SetupBanner';
import { UnreadableDataBanner } from '../../../components/common/UnreadableDataBanner';
import { SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { ROUTES } from '../../../constants/routes';
import { getEnabledRules } from '../../../screening/ruleOccurrences';
import { useDataStore } from '../../../store/StoreProvider';
import { EmptySchedule } from '../components/EmptySchedule';
import { RuleRow } from '../components/RuleRow';
import { WeekOverview } from '../components/WeekOverview';

export const ScheduleScreen = ({ navigation }) => {
  const schedule = useDataStore(state => state.schedule);
  const isUnreadable = useDataStore(state =>
    state.unreadableNames.includes('schedule'),
  );
  const addRule = preset =>
    navigation.navigate(ROUTES.scheduleRule, { preset });

  return (
    <Screen isGrouped>
      <TabHeader title="Schedule">
        <IconButton icon="plus" label="Add rule" onPress={addRule} />
      </TabHeader>
      <SetupBanner isRoleOnly style={styles.banner} />
      {isUnreadable && <UnreadableDataBanner style={styles.banner} />}
      <ScheduleOverrideBanner style={styles.banner} />
      {schedule.length === 0 ? (
        <EmptySchedule onChoosePreset={addRule} />
      ) : (
        <ScreenContent>
          <WeekOverview rules={getEnabledRules(schedule)} />
          <SectionLabel>Rules</SectionLabel>
          <RowGroup>
            {schedule.map(rule => (
              <RuleRow key={rule.id} rule={rule} />
            ))}
          </RowGroup>
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.note}
          >
            Between rules, the profile that you last chose applies. Choosing one
            during a rule overrides that rule until it next starts.
          </AppText>
        </ScreenContent>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACE.md },
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.md },
});

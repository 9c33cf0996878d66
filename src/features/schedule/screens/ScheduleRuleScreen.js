import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FieldError } from '../../../components/common/FieldError';
import { StackHeader } from '../../../components/common/Headers';
import { IconButton } from '../../../components/common/IconButton';
import { PillButton } from '../../../components/common/PillButton';
import { ProfileChips } from '../../../components/common/ProfileChips';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../components/common/Screen';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { SPACE } from '../../../constants/layout';
import { hasNoAllowedCallers, PROFILES } from '../../../screening/profiles';
import { getTagCounts } from '../../../screening/tagCounts';
import { useDataStore, useToastStore } from '../../../store/StoreProvider';
import { DayPicker } from '../components/DayPicker';
import { DiscardChangesDialog } from '../components/DiscardChangesDialog';
import { HoursPicker } from '../components/HoursPicker';
import { useRuleForm } from '../useRuleForm';

export const ScheduleRuleScreen = ({ navigation, route: { params } }) => {
  const { rule, initialRule, updateRule, handleSubmit, errors, isDirty } =
    useRuleForm(params);
  const saveScheduleRule = useDataStore(state => state.saveScheduleRule);
  const deleteScheduleRule = useDataStore(state => state.deleteScheduleRule);
  const showToast = useToastStore(state => state.showToast);
  const tagCounts = useDataStore(getTagCounts);
  const hasNoCallers = hasNoAllowedCallers(rule.profile, tagCounts);
  const isFocused = useIsFocused();
  const [isFinished, setFinished] = useState(false);

  // Leaves after a render, so that the discard dialog has stopped guarding the screen.
  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation]);

  const saveRule = handleSubmit(async validRule =>
    setFinished(await saveScheduleRule(validRule)),
  );

  const deleteRule = async () => {
    if (await deleteScheduleRule(rule.id)) {
      showToast('Rule deleted', {
        label: 'Undo',
        onPress: () => saveScheduleRule(initialRule),
      });
      setFinished(true);
    }
  };

  return (
    <Screen isGrouped>
      <StackHeader title={params.ruleId ? 'Edit rule' : 'New rule'}>
        {params.ruleId && (
          <IconButton
            icon="trash-can-outline"
            label="Delete rule"
            onPress={deleteRule}
          />
        )}
      </StackHeader>
      <ScreenContent>
        <SectionLabel>Profile</SectionLabel>
        <ProfileChips
          value={rule.profile}
          onChange={profile => updateRule({ profile })}
        />
        <AppText
          variant="secondary"
          color={hasNoCallers ? 'warning' : 'secondaryText'}
          style={styles.note}
        >
          {PROFILES[rule.profile].summary}
          {hasNoCallers && ' You have none yet, so nobody would ring.'}
        </AppText>
        <SectionLabel>Days</SectionLabel>
        <DayPicker days={rule.days} onChange={days => updateRule({ days })} />
        <SectionLabel>Hours</SectionLabel>
        <HoursPicker rule={rule} onChange={updateRule} />
      </ScreenContent>
      <ScreenFooter>
        <FieldError message={(errors.days ?? errors.endMinute)?.message} />
        <PillButton label="Save" onPress={saveRule} />
      </ScreenFooter>
      <DiscardChangesDialog hasChanges={isDirty && !isFinished} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
});

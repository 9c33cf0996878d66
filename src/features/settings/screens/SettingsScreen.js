import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { StackHeader } from '../../../components/common/Headers';
import { Screen, ScreenContent } from '../../../components/common/Screen';
import { SPACE } from '../../../constants/layout';
import { useDeviceStore } from '../../../store/StoreProvider';
import { formatSimName } from '../../../utils/text';
import { ChoiceSection } from '../components/ChoiceSection';
import { DataSection } from '../components/DataSection';
import { ScreeningSection } from '../components/ScreeningSection';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

const getSimOptions = simSlots => [
  { value: 'ask', label: 'Ask' },
  ...simSlots.map(({ slot, carrierName }) => ({
    value: slot,
    label: formatSimName(slot),
    detail: carrierName,
  })),
];

export const SettingsScreen = () => {
  const simSlots = useDeviceStore(state => state.simSlots);
  return (
    <Screen isGrouped>
      <StackHeader title="Settings" />
      <ScreenContent hasBottomInset>
        <ScreeningSection />
        {simSlots.length > 1 && (
          <ChoiceSection
            title="Default SIM"
            settingName="defaultSim"
            options={getSimOptions(simSlots)}
          />
        )}
        <ChoiceSection
          title="Theme"
          settingName="theme"
          options={THEME_OPTIONS}
        />
        <DataSection />
        <View style={styles.footer}>
          <AppIcon name="lock-outline" size={16} color="secondaryText" />
          <AppText variant="secondary" color="secondaryText" align="center">
            Everything stays on this phone.{'\n'}Calls in other apps, such as
            WhatsApp, aren’t screened.
          </AppText>
        </View>
      </ScreenContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xl },
});

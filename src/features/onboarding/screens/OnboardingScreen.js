import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/common/Card';
import { PillButton } from '../../../components/common/PillButton';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../components/common/Screen';
import { SPACE } from '../../../constants/layout';
import { ROUTES } from '../../../constants/routes';
import {
  REQUIREMENTS,
  selectMissingRequirement,
} from '../../../store/deviceStore';
import { useDeviceStore, useLaunchStore } from '../../../store/StoreProvider';
import { RequirementRow } from '../components/RequirementRow';
import { WelcomeHeader } from '../components/WelcomeHeader';

export const OnboardingScreen = () => {
  const navigation = useNavigation();
  const isReopened = useRoute().name === ROUTES.setup;
  const missingRequirement = useDeviceStore(selectMissingRequirement);
  const finishOnboarding = useLaunchStore(state => state.finishOnboarding);

  const leaveOnboarding = isSkipped => {
    if (isReopened) {
      navigation.goBack();
    }
    return finishOnboarding({ isSkipped });
  };

  return (
    <Screen isGrouped>
      <PillButton
        isSmall
        tone="text"
        label="Skip"
        onPress={() => leaveOnboarding(missingRequirement !== null)}
        style={styles.skipButton}
      />
      <ScreenContent>
        <WelcomeHeader />
        <RowGroup>
          {REQUIREMENTS.map(name => (
            <RequirementRow
              key={name}
              name={name}
              isNext={name === missingRequirement}
            />
          ))}
        </RowGroup>
      </ScreenContent>
      <ScreenFooter>
        <PillButton
          label="Continue"
          disabled={missingRequirement !== null}
          onPress={() => leaveOnboarding(false)}
        />
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', marginRight: SPACE.xs },
});

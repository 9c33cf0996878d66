import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { useLaunchStore } from '../store/StoreProvider';
import { TabNavigator } from './TabNavigator';

/** The bottom route of the stack. It never changes, so a call can open above it during launch. */
export const HomeScreen = () => {
  const phase = useLaunchStore(state => state.phase);
  if (phase === 'loading') {
    return (
      <Screen isGrouped>
        <EmptyState isLoading title="Ringfence" />
      </Screen>
    );
  }
  return phase === 'onboarding' ? <OnboardingScreen /> : <TabNavigator />;
};

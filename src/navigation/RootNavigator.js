import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { ROUTES } from '../constants/routes';
import { THEMES } from '../constants/themes';
import { CallScreen } from '../features/calls/screens/CallScreen';
import { ContactDetailScreen } from '../features/contacts/screens/ContactDetailScreen';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { ScheduleRuleScreen } from '../features/schedule/screens/ScheduleRuleScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { selectHasLiveCalls } from '../store/callStore';
import { useCallStore } from '../store/StoreProvider';
import { AppScreenLayout } from './AppScreenLayout';
import { HomeScreen } from './HomeScreen';
import { SystemBars } from './SystemBars';
import { ToastHost } from './ToastHost';
import { useCallRouting } from './useCallRouting';
import { useLaunchRouting } from './useLaunchRouting';

const Stack = createNativeStackNavigator();

export const RootNavigator = () => {
  const { dark: isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState(null);
  const hasLiveCalls = useCallStore(selectHasLiveCalls);
  const updateRouteName = () =>
    setRouteName(navigationRef.getCurrentRoute().name);

  useCallRouting(navigationRef, routeName !== null);
  useLaunchRouting(navigationRef, routeName !== null);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEMES[isDark ? 'dark' : 'light'].navigation}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <SystemBars hasDarkTop={hasLiveCalls || routeName === ROUTES.call} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group
          screenLayout={({ children }) => (
            <AppScreenLayout>{children}</AppScreenLayout>
          )}
        >
          <Stack.Screen name={ROUTES.home} component={HomeScreen} />
          <Stack.Screen name={ROUTES.setup} component={OnboardingScreen} />
          <Stack.Screen
            name={ROUTES.contactDetail}
            component={ContactDetailScreen}
          />
          <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
          <Stack.Screen
            name={ROUTES.scheduleRule}
            component={ScheduleRuleScreen}
          />
        </Stack.Group>
        <Stack.Screen
          name={ROUTES.call}
          component={CallScreen}
          options={{ animation: 'none' }}
        />
      </Stack.Navigator>
      <ToastHost routeName={routeName} />
    </NavigationContainer>
  );
};

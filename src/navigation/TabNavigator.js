import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from '../constants/routes';
import { ContactsScreen } from '../features/contacts/screens/ContactsScreen';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { KeypadScreen } from '../features/keypad/screens/KeypadScreen';
import { RecentsScreen } from '../features/recents/screens/RecentsScreen';
import { useUnseenCallCount } from '../features/recents/useUnseenCallCount';
import { ScheduleScreen } from '../features/schedule/screens/ScheduleScreen';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export const TabNavigator = () => {
  const unseenCallCount = useUnseenCallCount();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name={TABS.dashboard} component={DashboardScreen} />
      <Tab.Screen name={TABS.keypad} component={KeypadScreen} />
      <Tab.Screen
        name={TABS.recents}
        component={RecentsScreen}
        options={{ tabBarBadge: unseenCallCount }}
      />
      <Tab.Screen name={TABS.contacts} component={ContactsScreen} />
      <Tab.Screen name={TABS.schedule} component={ScheduleScreen} />
    </Tab.Navigator>
  );
};

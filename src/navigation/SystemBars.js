import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSystemStore } from '../store/StoreProvider';

/** Keeps the icons of the status bar and the navigation bar readable on the app's surfaces. */
export const SystemBars = ({ hasDarkTop }) => {
  const { dark: isDark } = useTheme();
  const setNavigationBarStyle = useSystemStore(
    state => state.setNavigationBarStyle,
  );

  useEffect(() => {
    setNavigationBarStyle(isDark ? 'dark' : 'light');
  }, [isDark, setNavigationBarStyle]);

  return (
    <StatusBar
      barStyle={isDark || hasDarkTop ? 'light-content' : 'dark-content'}
    />
  );
};

import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../constants/themes';
import { useDataStore, useSystemStore } from '../store/StoreProvider';

export const ThemeProvider = ({ children }) => {
  const setting = useDataStore(state => state.settings.theme);
  const setColorScheme = useSystemStore(state => state.setColorScheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Native surfaces, such as the time picker, follow the setting too.
  useEffect(() => {
    setColorScheme(setting);
  }, [setting, setColorScheme]);

  return (
    <PaperProvider
      theme={THEMES[setting === 'system' ? systemScheme : setting].paper}
    >
      {children}
    </PaperProvider>
  );
};

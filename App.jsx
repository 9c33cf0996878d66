import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemeProvider } from './src/navigation/ThemeProvider';
import { StoreProvider } from './src/store/StoreProvider';

/** docs/bridge.md describes `services`. */
const App = ({ services }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <StoreProvider services={services}>
        <ThemeProvider>
          <RootNavigator />
        </ThemeProvider>
      </StoreProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;

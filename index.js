import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  Appearance,
  AppRegistry,
  AppState,
  Linking,
  NativeEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import Contacts from 'react-native-contacts';
import LinearGradient from 'react-native-linear-gradient';
import App from './App';
import { name as appName } from './app.json';
import { systemClock } from './src/services/clock';
import { createContactsService } from './src/services/contacts';
import { createPermissionsService } from './src/services/permissions';
import { createSystemService } from './src/services/system';
import { createTelecomService } from './src/services/telecom';

const { TelecomBridge } = NativeModules;

const permissions = createPermissionsService(
  PermissionsAndroid,
  Platform.Version,
);

const services = {
  telecom: createTelecomService(
    TelecomBridge,
    new NativeEventEmitter(TelecomBridge),
  ),
  contacts: createContactsService(Contacts, permissions),
  permissions,
  storage: createAsyncStorage('ringfence'),
  clock: systemClock,
  system: createSystemService({
    appearance: Appearance,
    appState: AppState,
    clipboard: Clipboard,
    linking: Linking,
    timePicker: DateTimePickerAndroid,
  }),
  Gradient: LinearGradient,
};

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);

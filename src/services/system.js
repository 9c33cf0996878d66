import { MINUTE_MS } from '../constants/limits';

/** Adapts the system features that need no code in TelecomBridge. */
export const createSystemService = ({
  appearance,
  appState,
  clipboard,
  linking,
  timePicker,
}) => ({
  openAppSettings: () => linking.openSettings(),

  composeMessage: number =>
    linking.openURL(`sms:${encodeURIComponent(number)}`),

  copyText: async text => clipboard.setString(text),

  setColorScheme: theme =>
    appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  pickTime: ({ minuteOfDay, is24HourFormat }) =>
    new Promise((resolve, reject) => {
      timePicker.open({
        mode: 'time',
        // In UTC, because Hermes and Java can disagree on a past local offset.
        value: new Date(minuteOfDay * MINUTE_MS),
        timeZoneOffsetInMinutes: 0,
        is24Hour: is24HourFormat,
        onValueChange: (_, date) =>
          resolve(date.getUTCHours() * 60 + date.getUTCMinutes()),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),

  addForegroundListener: listener =>
    appState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    }),
});

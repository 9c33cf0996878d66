const MINUTES_PER_HOUR = 60;

// A day without a daylight-saving change, so that every minute exists.
const toPickerDate = minuteOfDay => new Date(2001, 0, 1, 0, minuteOfDay);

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
        value: toPickerDate(minuteOfDay),
        is24Hour: is24HourFormat,
        onValueChange: (_, date) =>
          resolve(date.getHours() * MINUTES_PER_HOUR + date.getMinutes()),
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

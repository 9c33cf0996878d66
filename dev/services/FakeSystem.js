export const createFakeSystem = device => ({
  openAppSettings: async () => {
    device.records.openedScreens.push({ name: 'appSettings' });
  },
  composeMessage: async number => {
    device.records.openedScreens.push({ name: 'messages', number });
  },
  copyText: async text => device.update({ clipboard: text }),
  setColorScheme: async theme => device.update({ colorScheme: theme }),
  pickTime: async ({ minuteOfDay, is24HourFormat }) => {
    const answer = device.state.nextTimePickerAnswer;
    device.update({ nextTimePickerAnswer: undefined });
    return answer === undefined
      ? device.openDialog({ type: 'timePicker', minuteOfDay, is24HourFormat })
      : answer;
  },
  addForegroundListener: listener => device.addListener('foreground', listener),
});

import { createSystemService } from './system';

test('openAppSettings opens the app’s page in Settings', () => {
  const linking = { openSettings: jest.fn() };
  createSystemService({ linking }).openAppSettings();
  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

test('composeMessage encodes the number', () => {
  const linking = { openURL: jest.fn() };
  createSystemService({ linking }).composeMessage('+1 415#2');
  expect(linking.openURL).toHaveBeenCalledWith('sms:%2B1%20415%232');
});

test('copyText fills the clipboard', async () => {
  const clipboard = { setString: jest.fn() };
  await createSystemService({ clipboard }).copyText('911');
  expect(clipboard.setString).toHaveBeenCalledWith('911');
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the color scheme %s', (theme, expectedScheme) => {
  const appearance = { setColorScheme: jest.fn() };
  createSystemService({ appearance }).setColorScheme(theme);
  expect(appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

describe('pickTime', () => {
  const pickTime = open =>
    createSystemService({ timePicker: { open } }).pickTime({
      minuteOfDay: 150,
      is24HourFormat: true,
    });

  test('resolves to the initial minute when it is confirmed unchanged', async () => {
    const result = pickTime(picker => picker.onValueChange({}, picker.value));
    expect(await result).toBe(150);
  });

  test('resolves to null when it is dismissed', async () => {
    expect(await pickTime(picker => picker.onDismiss())).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    const result = pickTime(picker => picker.onError(new Error('No activity')));
    await expect(result).rejects.toThrow('No activity');
  });
});

test('a foreground listener runs only when the app becomes active', () => {
  const appState = { addEventListener: jest.fn() };
  const listener = jest.fn();
  createSystemService({ appState }).addForegroundListener(listener);
  const [, handleChange] = appState.addEventListener.mock.lastCall;
  handleChange('background');
  expect(listener).not.toHaveBeenCalled();
  handleChange('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

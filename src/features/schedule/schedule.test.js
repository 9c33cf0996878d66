import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  chooseOption,
  deleteMyData,
  openSettings,
  openTab,
  pressButton,
  pressCheckbox,
  receiveCall,
  toggleSwitch,
} from '../../../test/appActions';
import { UNKNOWN } from '../../../test/people';
import { renderApp } from '../../../test/renderApp';
import {
  getHeading,
  getOption,
  queryButton,
} from '../../../test/screenQueries';

const HOUR_SECONDS = 3600;
const WORK_RULE = 'Meeting · Weekdays, 9:00 AM – 5:00 PM';

/** The clock stands at 9:00 AM on a Wednesday. */
const renderSchedule = async () => {
  const simulator = await renderApp({ scenario: 'empty' });
  await openTab('Schedule');
  return simulator;
};

const renderWithPreset = async presetName => {
  const simulator = await renderSchedule();
  await pressButton(new RegExp(`^${presetName}`));
  await pressButton('Save');
  return simulator;
};

describe('a saved rule', () => {
  test('screens calls while the app is closed', async () => {
    const simulator = await renderWithPreset('Sleep');
    simulator.disconnectApp();
    simulator.advanceClock(18 * HOUR_SECONDS);
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('rejected');
  });

  test('shows on the Dashboard with its reason and the next change', async () => {
    await renderWithPreset('Work hours');
    await openTab('Dashboard');
    expect(getOption('Meeting')).toBeChecked();
    expect(screen.getByText('Scheduled since 9:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Next: Available from 5:00 PM')).toBeOnTheScreen();
  });

  test('changes the Dashboard when its time comes', async () => {
    const simulator = await renderWithPreset('Sleep');
    await openTab('Dashboard');
    await advanceClock(simulator, 13 * HOUR_SECONDS);
    expect(getOption('Focus')).toBeChecked();
  });

  test('yields to a profile chosen by hand until it next starts', async () => {
    const simulator = await renderWithPreset('Work hours');
    await openTab('Dashboard');
    await chooseOption('Available');
    expect(
      screen.getByText('Next: Meeting from tomorrow, 9:00 AM'),
    ).toBeOnTheScreen();
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('allowed');
  });

  test('still ends on time after its profile is chosen again', async () => {
    const simulator = await renderWithPreset('Work hours');
    await openTab('Dashboard');
    await chooseOption('Block All');
    await chooseOption('Focus');
    await chooseOption('Meeting');
    await advanceClock(simulator, 8 * HOUR_SECONDS);
    expect(getOption('Available')).toBeChecked();
  });

  test('can be resumed after a profile was chosen by hand', async () => {
    const simulator = await renderWithPreset('Work hours');
    await openTab('Dashboard');
    await chooseOption('Available');
    await pressButton(/^Resume schedule/);
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('rejected');
  });

  test('stops screening when it is switched off', async () => {
    const simulator = await renderWithPreset('Work hours');
    await toggleSwitch(WORK_RULE);
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('allowed');
  });

  test('cannot be switched on over another rule', async () => {
    await renderWithPreset('Work hours');
    await toggleSwitch(WORK_RULE);
    await pressButton('Add rule');
    await chooseOption('Focus');
    await pressButton('Save');
    await toggleSwitch(WORK_RULE);
    expect(
      screen.getByText(/^This overlaps your Focus rule/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: WORK_RULE })).not.toBeChecked();
  });

  test('is restored by Undo after its deletion', async () => {
    await renderWithPreset('Work hours');
    await pressButton(`Edit ${WORK_RULE}`);
    await pressButton('Delete rule');
    expect(queryButton(`Edit ${WORK_RULE}`)).toBeNull();
    await pressButton('Undo');
    expect(queryButton(`Edit ${WORK_RULE}`)).toBeOnTheScreen();
  });

  test('is cleared by Delete my data', async () => {
    const simulator = await renderWithPreset('Work hours');
    await openTab('Dashboard');
    await openSettings();
    await deleteMyData();
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('allowed');
  });
});

describe('the editor', () => {
  test('saves the changed days and hours', async () => {
    const simulator = await renderWithPreset('Work hours');
    await pressButton(`Edit ${WORK_RULE}`);
    await pressCheckbox('Friday');
    simulator.setNextTimePickerAnswer(12 * 60 + 30);
    await pressButton(/^End/);
    await pressButton('Save');
    expect(
      queryButton('Edit Meeting · Mon, Tue, Wed, Thu, 9:00 AM – 12:30 PM'),
    ).toBeOnTheScreen();
  });

  test('refuses an overlap and names the other rule', async () => {
    await renderWithPreset('Sleep');
    await pressButton('Add rule');
    await toggleSwitch('All day');
    await pressButton('Save');
    expect(
      screen.getByText(/^This overlaps your Focus rule/),
    ).toBeOnTheScreen();
    expect(getHeading('New rule')).toBeOnTheScreen();
  });

  test('refuses an empty range', async () => {
    const simulator = await renderSchedule();
    await pressButton('Add rule');
    simulator.setNextTimePickerAnswer(9 * 60);
    await pressButton(/^End/);
    await pressButton('Save');
    expect(
      screen.getByText(/^The start and end are the same/),
    ).toBeOnTheScreen();
  });

  test('refuses a rule without days', async () => {
    await renderSchedule();
    await pressButton('Add rule');
    for (const day of [
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
      'Friday',
    ]) {
      await pressCheckbox(day);
    }
    await pressButton('Save');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('asks before it discards changes', async () => {
    await renderSchedule();
    await pressButton('Add rule');
    await chooseOption('Focus');
    await pressButton('Back');
    await pressButton('Discard');
    expect(getHeading('Switch profiles on time')).toBeOnTheScreen();
  });

  test('keeps the rule on screen when saving fails', async () => {
    const simulator = await renderSchedule();
    await pressButton('Add rule');
    await chooseOption('Focus');
    simulator.failMethod('telecom.writePolicy', { isOnce: true });
    await pressButton('Save');
    expect(getOption('Focus')).toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

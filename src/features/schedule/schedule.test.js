import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  choose,
  openSettings,
  openTab,
  press,
  receiveCall,
  toggle,
  typeInto,
} from '../../../test/appActions';
import { UNKNOWN } from '../../../test/people';
import { renderApp } from '../../../test/renderApp';
import {
  getChoice,
  getHeading,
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
  await press(new RegExp(`^${presetName}`));
  await press('Save');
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
    expect(getChoice('Meeting')).toBeChecked();
    expect(screen.getByText('Scheduled since 9:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Next: Available from 5:00 PM')).toBeOnTheScreen();
  });

  test('changes the Dashboard when its time comes', async () => {
    const simulator = await renderWithPreset('Sleep');
    await openTab('Dashboard');
    await advanceClock(simulator, 13 * HOUR_SECONDS);
    expect(getChoice('Focus')).toBeChecked();
  });

  test('yields to a profile chosen by hand until it next starts', async () => {
    const simulator = await renderWithPreset('Work hours');
    await openTab('Dashboard');
    await choose('Available');
    expect(
      screen.getByText('Next: Meeting from tomorrow, 9:00 AM'),
    ).toBeOnTheScreen();
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('allowed');
  });

  test('stops screening when it is switched off', async () => {
    const simulator = await renderWithPreset('Work hours');
    await toggle(WORK_RULE);
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('allowed');
  });

  test('cannot be switched on over another rule', async () => {
    await renderWithPreset('Work hours');
    await toggle(WORK_RULE);
    await press('Add rule');
    await choose('Focus');
    await press('Save');
    await toggle(WORK_RULE);
    expect(
      screen.getByText(/^This overlaps your Focus rule/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: WORK_RULE })).not.toBeChecked();
  });

  test('is restored by Undo after its deletion', async () => {
    await renderWithPreset('Work hours');
    await press(`Edit ${WORK_RULE}`);
    await press('Delete rule');
    expect(queryButton(`Edit ${WORK_RULE}`)).toBeNull();
    await press('Undo');
    expect(queryButton(`Edit ${WORK_RULE}`)).toBeOnTheScreen();
  });

  test('is cleared by Delete my data', async () => {
    const simulator = await renderWithPreset('Work hours');
    await openTab('Dashboard');
    await openSettings();
    await press(/^Delete my data/);
    await typeInto('Type DELETE to confirm', 'DELETE');
    await press('Delete');
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('allowed');
  });
});

describe('the editor', () => {
  test('saves the changed days and hours', async () => {
    const simulator = await renderWithPreset('Work hours');
    await press(`Edit ${WORK_RULE}`);
    await press('Friday', 'checkbox');
    simulator.setNextTimePickerAnswer(12 * 60 + 30);
    await press(/^End/);
    await press('Save');
    expect(
      queryButton('Edit Meeting · Mon, Tue, Wed, Thu, 9:00 AM – 12:30 PM'),
    ).toBeOnTheScreen();
  });

  test('refuses an overlap and names the other rule', async () => {
    await renderWithPreset('Sleep');
    await press('Add rule');
    await toggle('All day');
    await press('Save');
    expect(
      screen.getByText(/^This overlaps your Focus rule/),
    ).toBeOnTheScreen();
    expect(getHeading('New rule')).toBeOnTheScreen();
  });

  test('refuses an empty range', async () => {
    const simulator = await renderSchedule();
    await press('Add rule');
    simulator.setNextTimePickerAnswer(9 * 60);
    await press(/^End/);
    await press('Save');
    expect(
      screen.getByText(/^The start and end are the same/),
    ).toBeOnTheScreen();
  });

  test('refuses a rule without days', async () => {
    await renderSchedule();
    await press('Add rule');
    for (const day of [
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
      'Friday',
    ]) {
      await press(day, 'checkbox');
    }
    await press('Save');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('asks before it discards changes', async () => {
    await renderSchedule();
    await press('Add rule');
    await choose('Focus');
    await press('Back');
    await press('Discard');
    expect(getHeading('Switch profiles on time')).toBeOnTheScreen();
  });

  test('keeps the rule on screen when saving fails', async () => {
    const simulator = await renderSchedule();
    await press('Add rule');
    await choose('Focus');
    simulator.failMethod('telecom.writePolicy', { isOnce: true });
    await press('Save');
    expect(getChoice('Focus')).toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

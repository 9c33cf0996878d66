import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  chooseOption,
  openSettings,
  pressButton,
  receiveCall,
  toggleSwitch,
} from '../../../test/appActions';
import { UNKNOWN } from '../../../test/people';
import { actAndSettle, launchApp, renderApp } from '../../../test/renderApp';
import {
  getHeading,
  getOption,
  queryButton,
} from '../../../test/screenQueries';

const HOUR_SECONDS = 3600;

const renderEmptyApp = () => renderApp({ scenario: 'empty' });

const chooseTimedProfile = async (profileName, duration) => {
  await chooseOption(profileName);
  await pressButton('Set end time');
  await pressButton(new RegExp(`^${duration}`));
};

describe('the profile', () => {
  test('a chip shows its profile, rule and start on the card', async () => {
    await renderEmptyApp();
    await chooseOption('Focus');
    expect(getHeading('Focus')).toBeOnTheScreen();
    expect(
      screen.getByText('Only whitelisted callers can ring you.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Since 9:00 AM')).toBeOnTheScreen();
  });

  test('times follow the 24-hour setting', async () => {
    const simulator = await renderEmptyApp();
    await chooseOption('Focus');
    await actAndSettle(() => simulator.set24HourFormat(true));
    expect(screen.getByText('Since 09:00')).toBeOnTheScreen();
  });

  test('a failed switch says so and keeps the previous profile', async () => {
    const simulator = await renderEmptyApp();
    simulator.failMethod('storage.setMany');
    await chooseOption('Focus');
    expect(screen.getByText(/^Couldn’t switch the profile/)).toBeOnTheScreen();
    expect(getOption('Available')).toBeChecked();
  });

  test('the card mentions the bypass while it is on', async () => {
    await renderEmptyApp();
    await chooseOption('Focus');
    await openSettings();
    await toggleSwitch(/^Emergency bypass/);
    await pressButton('Back');
    expect(screen.getByText(/rings if it calls twice/)).toBeOnTheScreen();
  });

  test('unreadable tags are not reported as an empty whitelist', async () => {
    await renderApp({
      prepare: phone => phone.damageStoredValue('contactTags'),
    });
    await chooseOption('Focus');
    expect(queryButton(/^Nobody can ring/)).toBeNull();
    expect(queryButton(/^Whitelisted/)).toBeNull();
  });

  test('a profile that nobody can ring in has a warning', async () => {
    await renderEmptyApp();
    await chooseOption('Focus');
    expect(queryButton(/^Nobody can ring in Focus/)).toBeOnTheScreen();
  });
});

describe('statistics', () => {
  test('a rejection while the app was closed is counted after launch', async () => {
    const simulator = await renderEmptyApp();
    await chooseOption('Focus');
    simulator.disconnectApp();
    await simulator.receiveCall({ number: UNKNOWN.number });
    await launchApp(simulator);
    expect(queryButton('Rejected today: 1')).toBeOnTheScreen();
  });

  test('at midnight a rejection leaves today and stays in the week', async () => {
    const simulator = await renderEmptyApp();
    await chooseOption('Focus');
    await receiveCall(simulator, UNKNOWN.number);
    await advanceClock(simulator, 15 * HOUR_SECONDS);
    expect(queryButton('Rejected today: 0')).toBeOnTheScreen();
    expect(queryButton('Rejected in the last 7 days: 1')).toBeOnTheScreen();
  });

  test('a count opens its list', async () => {
    await renderApp();
    await pressButton('Blacklisted: 4');
    expect(getOption('Blacklist')).toBeChecked();
  });
});

describe('a timed profile', () => {
  test('the card shows the end time and what follows', async () => {
    await renderEmptyApp();
    await chooseOption('Meeting');
    await chooseTimedProfile('Focus', '2 hours');
    expect(queryButton('Until 11:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Next: Meeting')).toBeOnTheScreen();
  });

  test('the earlier profile returns at the end time', async () => {
    const simulator = await renderEmptyApp();
    await chooseOption('Meeting');
    await chooseTimedProfile('Focus', '30 minutes');
    await advanceClock(simulator, HOUR_SECONDS / 2);
    expect(getOption('Meeting')).toBeChecked();
  });

  test('the returned profile dates from the end time', async () => {
    const simulator = await renderEmptyApp();
    await chooseTimedProfile('Focus', '1 hour');
    await advanceClock(simulator, 2 * HOUR_SECONDS);
    expect(screen.getByText('Since 10:00 AM')).toBeOnTheScreen();
  });

  test('an interrupted timed profile returns with its own end time', async () => {
    const simulator = await renderEmptyApp();
    await chooseTimedProfile('Focus', '2 hours');
    await chooseTimedProfile('Block All', '30 minutes');
    await advanceClock(simulator, HOUR_SECONDS);
    expect(getOption('Focus')).toBeChecked();
    expect(queryButton('Until 11:00 AM')).toBeOnTheScreen();
  });

  test('a chosen time that has passed today means tomorrow', async () => {
    const simulator = await renderEmptyApp();
    simulator.setNextTimePickerAnswer(7 * 60);
    await chooseTimedProfile('Focus', 'Until a chosen time');
    expect(queryButton('Until tomorrow, 7:00 AM')).toBeOnTheScreen();
  });

  test('tapping its chip again keeps the end time', async () => {
    await renderEmptyApp();
    await chooseTimedProfile('Focus', '1 hour');
    await chooseOption('Focus');
    expect(queryButton('Until 10:00 AM')).toBeOnTheScreen();
  });

  test('removing the end time keeps the profile', async () => {
    const simulator = await renderEmptyApp();
    await chooseTimedProfile('Focus', '1 hour');
    await pressButton('Until 10:00 AM');
    await pressButton('No end time');
    await advanceClock(simulator, 2 * HOUR_SECONDS);
    expect(await receiveCall(simulator, UNKNOWN.number)).toBe('rejected');
  });
});

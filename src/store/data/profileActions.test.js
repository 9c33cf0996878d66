import {
  ANA_NUMBER,
  flushPromises,
  launchInFocus,
  launchWithContacts,
  screenCall,
  UNKNOWN_NUMBER,
} from '../../../test/launchStores';
import { HOUR_MS } from '../../constants/limits';

const MORNING_RULE = {
  id: 'morning',
  profile: 'blockAll',
  days: [3],
  startMinute: 8 * 60,
  endMinute: 12 * 60,
  isEnabled: true,
};

test('a timed profile ends while the app is closed', async () => {
  const { simulator, getData } = await launchInFocus();
  await getData().setProfileEnd(simulator.getTime() + HOUR_MS);
  simulator.disconnectApp();
  expect(await screenCall(simulator, UNKNOWN_NUMBER)).toBe('rejected');
  simulator.advanceClock(3600);
  expect(await screenCall(simulator, UNKNOWN_NUMBER)).toBe('allowed');
});

test('choosing the profile in force keeps its end time', async () => {
  const { simulator, getData } = await launchInFocus();
  const endsAt = simulator.getTime() + HOUR_MS;
  await getData().setProfileEnd(endsAt);
  await getData().chooseProfile('focus');
  expect(getData().profile[0]).toMatchObject({ profile: 'focus', endsAt });
});

test('choosing a profile ends the emergency period', async () => {
  const { simulator, services, getData } = await launchInFocus();
  await services.telecom.placeCall('911', null);
  await flushPromises();
  simulator.advanceClock(60);
  expect(await screenCall(simulator, UNKNOWN_NUMBER)).toBe('allowed');
  await getData().chooseProfile('focus');
  expect(await screenCall(simulator, UNKNOWN_NUMBER)).toBe('rejected');
});

test('a rule screens calls until it is deleted', async () => {
  const { simulator, getData } = await launchWithContacts();
  await getData().saveScheduleRule(MORNING_RULE);
  expect(await screenCall(simulator, ANA_NUMBER)).toBe('rejected');
  await getData().deleteScheduleRule(MORNING_RULE.id);
  expect(await screenCall(simulator, ANA_NUMBER)).toBe('allowed');
});

test('saving a rule replaces the one with its id', async () => {
  const { getData } = await launchWithContacts();
  const disabledRule = { ...MORNING_RULE, isEnabled: false };
  await getData().saveScheduleRule(MORNING_RULE);
  await getData().saveScheduleRule(disabledRule);
  expect(getData().schedule).toEqual([disabledRule]);
});

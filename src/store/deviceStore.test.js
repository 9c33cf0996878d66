import { createPhone } from '../../test/createPhone';
import {
  delayNextResult,
  flushPromises,
  launchStores,
} from '../../test/launchStores';
import { selectHasDualSim, selectMissingRequirement } from './deviceStore';

const launchScenario = async scenario =>
  launchStores(await createPhone(scenario));

test('the first missing requirement is the next one to ask for', async () => {
  const { getDevice } = await launchScenario('first-launch');
  expect(selectMissingRequirement(getDevice())).toBe('contacts');
  await getDevice().requestAccess('contacts');
  expect(selectMissingRequirement(getDevice())).toBe('phone');
});

test.each(['denied', 'permanentlyDenied'])(
  'the answer %p survives the refresh that follows it',
  async answer => {
    const { simulator, getDevice } = await launchScenario('first-launch');
    simulator.setPermissionAnswer('phone', answer);
    await getDevice().requestAccess('phone');
    expect(getDevice().access.phone).toBe(answer);
  },
);

test('a request reads the other requirements again', async () => {
  const { services, getDevice } = await launchScenario('first-launch');
  await services.permissions.request('callLog');
  await getDevice().requestAccess('dialerRole');
  expect(getDevice().access.callLog).toBe('granted');
});

test('a failed request shows a toast and keeps the status', async () => {
  const { simulator, getDevice, getToast } =
    await launchScenario('first-launch');
  simulator.failMethod('permissions.request');
  await getDevice().requestAccess('phone');
  expect(getDevice().access.phone).toBe('notRequested');
  expect(getToast().message).toMatch(/Couldn’t ask for that permission/);
});

test('a lost role is noticed without a refresh', async () => {
  const { simulator, getDevice } = await launchScenario('empty');
  simulator.setDefaultDialer(false);
  expect(selectMissingRequirement(getDevice())).toBe('dialerRole');
});

test('a removed SIM is noticed on return to the app', async () => {
  const { simulator, getDevice } = await launchScenario('empty');
  simulator.setSims([{ slot: 1, carrierName: 'Harbor Mobile' }]);
  await flushPromises();
  expect(selectHasDualSim(getDevice())).toBe(false);
});

test('one failed read keeps its value and lets the others finish', async () => {
  const { simulator, getDevice } = await launchScenario('empty');
  simulator.failMethod('telecom.getSimSlots');
  simulator.setPermission('callLog', false);
  await flushPromises();
  expect(selectHasDualSim(getDevice())).toBe(true);
  expect(getDevice().access.callLog).toBe('denied');
});

describe('an outdated read of the device state', () => {
  let app;
  let finishRead;
  beforeEach(async () => {
    app = await launchScenario('empty');
    finishRead = delayNextResult(app.services.telecom, 'getDeviceState');
    app.getDevice().refreshDevice();
    await flushPromises();
  });

  test('does not undo a lock event', async () => {
    app.simulator.lockPhone();
    await finishRead();
    expect(app.getDevice().isLocked).toBe(true);
  });

  test('does not undo an emergency call', async () => {
    await app.services.telecom.placeCall('911', null);
    await finishRead();
    expect(app.getDevice().lastEmergencyCallAt).toBe(app.simulator.getTime());
  });
});

test.each([true, false])(
  'requestUnlock resolves to the owner’s answer %p',
  async answer => {
    const { simulator, getDevice } = await launchScenario('empty');
    simulator.lockPhone();
    simulator.setUnlockAnswer(answer);
    expect(await getDevice().requestUnlock()).toBe(answer);
  },
);

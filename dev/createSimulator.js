import { createDevice } from './device/createDevice';
import { createFakeTelecom } from './FakeTelecom';
import { createScenario, DEFAULT_SCENARIO } from './scenarios';
import { seedAppData } from './scenarios/seedAppData';
import { createFakeContacts } from './services/FakeContacts';
import { createFakePermissions } from './services/FakePermissions';
import { createFakeStorage } from './services/FakeStorage';
import { createFakeSystem } from './services/FakeSystem';
import { createAppProcess, listAsyncMethods } from './simulator/appProcess';
import { createContactControls } from './simulator/contactControls';
import { createFaults } from './simulator/faults';
import { createSettingsControls } from './simulator/settingsControls';

const createStorageControls = (device, storedValues) => {
  const setStoredValue = (key, value) => {
    storedValues.set(key, value);
    device.notifyChange();
  };
  return {
    setStoredValue,
    damageStoredValue: key => setStoredValue(key, '{"version":1,"da'),
    getStoredValues: () => Object.fromEntries(storedValues),
  };
};

const createRecordReaders = ({ state, records }) => ({
  getClipboard: () => state.clipboard,
  getPlacedCalls: () => [...records.placedCalls],
  getDtmfTones: () => [...records.dtmfTones],
  getKeyFeedback: () => [...records.keyFeedback],
  getOpenedScreens: () => [...records.openedScreens],
});

/** A simulated phone. docs/preview.md lists its scenarios and methods. */
export const createSimulator = async ({
  scenario = DEFAULT_SCENARIO,
  startTime = Date.now(),
} = {}) => {
  const { deviceState, callLog, appData } = createScenario(
    scenario,
    new Date(startTime).getTime(),
  );
  const device = createDevice({ startTime, state: deviceState });
  const storedValues = new Map();
  const { service: telecom, remote } = createFakeTelecom(device);
  const deviceServices = {
    telecom,
    contacts: createFakeContacts(device),
    permissions: createFakePermissions(device),
    storage: createFakeStorage(storedValues),
    system: createFakeSystem(device),
  };
  const faults = createFaults(device, listAsyncMethods(deviceServices));
  let appProcess = null;

  remote.setCallLog(callLog);
  if (appData) {
    await seedAppData({ device, deviceServices, appData });
  }

  const disconnectApp = () => {
    appProcess?.kill();
    appProcess = null;
    device.update({ dialog: null });
  };

  const createServices = () => {
    disconnectApp();
    appProcess = createAppProcess({ device, deviceServices, faults });
    return appProcess.services;
  };

  return {
    scenario,
    createServices,
    disconnectApp,
    addListener: device.addListener,
    getTime: device.clock.now,
    advanceClock: seconds => {
      device.clock.advance(seconds * 1000);
      device.notifyChange();
    },
    ...remote,
    ...faults.controls,
    ...createSettingsControls(device),
    ...createContactControls(device),
    ...createStorageControls(device, storedValues),
    ...createRecordReaders(device),
  };
};

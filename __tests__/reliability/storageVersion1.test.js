import { mapValues } from 'es-toolkit/object';
import { createPhone } from '../../test/createPhone';
import { launchStores, screenCall } from '../../test/launchStores';
// Phones hold data in this format. Never edit the fixture; add one per new version.
import STORED_VALUES from './fixtures/storageVersion1.json';

const EXPECTED_DATA = mapValues(STORED_VALUES, value => value.data);

const createVersion1Phone = async () => {
  const simulator = await createPhone();
  Object.entries(STORED_VALUES).forEach(([key, value]) =>
    simulator.setStoredValue(key, JSON.stringify(value)),
  );
  return simulator;
};

test('version 1 data opens whole', async () => {
  const { getData } = await launchStores(await createVersion1Phone());
  expect(getData()).toEqual(
    expect.objectContaining({ ...EXPECTED_DATA, unreadableNames: [] }),
  );
});

test('a sharded version 1 collection opens whole', async () => {
  const simulator = await createVersion1Phone();
  const json = JSON.stringify(EXPECTED_DATA.addressBook);
  simulator.setStoredValue('addressBook', '{"version":1,"shardCount":2}');
  simulator.setStoredValue('addressBook.0', json.slice(0, 100));
  simulator.setStoredValue('addressBook.1', json.slice(100));
  const { getData } = await launchStores(simulator);
  expect(getData().addressBook).toEqual(EXPECTED_DATA.addressBook);
});

test.each([
  ['a whitelisted contact', '+442079460103', 'allowed'],
  ['a whitelisted number', '+14155550199', 'allowed'],
  ['a blacklisted contact', '+12125550177', 'rejected'],
])('version 1 data screens %s', async (_, number, expectedDecision) => {
  const { simulator } = await launchStores(await createVersion1Phone());
  expect(await screenCall(simulator, number)).toBe(expectedDecision);
});

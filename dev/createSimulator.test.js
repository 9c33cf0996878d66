import { createCollectionStorage } from '../src/store/persistence/collectionStorage';
import { createSimulator } from './createSimulator';
import { SCENARIOS } from './scenarios';
import { startSimulator, UNKNOWN_NUMBER } from './testing/startSimulator';

beforeEach(() => jest.useFakeTimers());

test.each(Object.keys(SCENARIOS))(
  'the app can read all that the %s scenario stores',
  async scenario => {
    const { storage } = (await createSimulator({ scenario })).createServices();
    const { unreadableNames } =
      await createCollectionStorage(storage).readAll();
    expect(unreadableNames).toEqual([]);
  },
);

describe('after disconnectApp', () => {
  test('listeners and timers never fire', async () => {
    const { simulator, telecom, clock } = await startSimulator();
    const callback = jest.fn();
    telecom.addListener('callAdded', callback);
    clock.setTimer(callback, 10);
    simulator.disconnectApp();
    clock.setTimer(callback, 10);
    await simulator.receiveCall({ number: UNKNOWN_NUMBER });
    simulator.advanceClock(1);
    expect(callback).not.toHaveBeenCalled();
  });

  test('a call neither settles nor takes effect', async () => {
    const { simulator, storage } = await startSimulator();
    const onSettled = jest.fn();
    simulator.disconnectApp();
    storage.setMany({ key: 'value' }).then(onSettled, onSettled);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onSettled).not.toHaveBeenCalled();
    expect(simulator.getStoredValues()).not.toHaveProperty('key');
  });

  test('the next launch finds the events recorded meanwhile', async () => {
    const { simulator } = await startSimulator({ profile: 'focus' });
    simulator.disconnectApp();
    await simulator.receiveCall({ number: UNKNOWN_NUMBER });
    const { telecom } = simulator.createServices();
    expect(await telecom.readScreeningEvents()).toMatchObject([
      { decision: 'rejected' },
    ]);
  });
});

test('a method fails until it is restored', async () => {
  const { simulator, contacts } = await startSimulator();
  simulator.failMethod('contacts.getCount');
  await expect(contacts.getCount()).rejects.toThrow();
  await expect(contacts.getCount()).rejects.toThrow();
  simulator.restoreMethod('contacts.getCount');
  expect(await contacts.getCount()).toBe(35);
});

test('a method that fails once then works', async () => {
  const { simulator, contacts } = await startSimulator();
  simulator.failMethod('contacts.getCount', { isOnce: true });
  await expect(contacts.getCount()).rejects.toThrow();
  expect(await contacts.getCount()).toBe(35);
});

test('failMethod refuses a misspelled name', async () => {
  const { simulator } = await startSimulator();
  expect(() => simulator.failMethod('storage.save')).toThrow('storage.save');
});

test('revoking a permission fires the foreground listener', async () => {
  const { simulator, system } = await startSimulator();
  const listener = jest.fn();
  system.addForegroundListener(listener);
  simulator.setPermission('contacts', false);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the contact editor saves the number that it was opened with', async () => {
  const { simulator, telecom } = await startSimulator();
  const editorClosed = telecom.openContactEditor(null, UNKNOWN_NUMBER);
  await jest.advanceTimersByTimeAsync(0);
  simulator.closeContactEditor({ displayName: 'Nina Alvarez' });
  await editorClosed;
  expect(simulator.getDeviceContacts().at(-1)).toMatchObject({
    displayName: 'Nina Alvarez',
    numbers: [{ raw: UNKNOWN_NUMBER }],
  });
});

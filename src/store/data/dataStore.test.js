import {
  ANA,
  ANA_NUMBER,
  BEN,
  BEN_NUMBER,
  flushPromises,
  launchInFocus,
  launchStores,
  readStoredData,
  screenCall,
  UNKNOWN_NUMBER,
} from '../../../test/launchStores';
import { DEFAULT_DATA } from '../persistence/collections';

const launchWithDamagedValues = async (...keys) => {
  const { simulator } = await launchInFocus();
  keys.forEach(simulator.damageStoredValue);
  return launchStores(simulator);
};

describe('unreadable tags', () => {
  test('leave the tag table as it is', async () => {
    const { simulator } = await launchWithDamagedValues('contactTags');
    expect(await screenCall(simulator, ANA_NUMBER)).toBe('allowed');
    expect(await screenCall(simulator, BEN_NUMBER)).toBe('rejected');
  });

  test('refuse a new tag and say why', async () => {
    const { getData, getToast } = await launchWithDamagedValues('numberTags');
    const isSaved = await getData().setTag({ contactId: BEN.id }, 'whitelist');
    expect(isSaved).toBe(false);
    expect(getToast().message).toMatch(/tags couldn’t be read/);
  });

  test('follow a changed contact id once they load again', async () => {
    const { simulator } = await launchInFocus();
    const { contactTags } = simulator.getStoredValues();
    simulator.damageStoredValue('contactTags');
    simulator.setDeviceContacts([{ ...ANA, id: 'new' }, BEN]);
    await (await launchStores(simulator)).getData().syncContacts();
    simulator.setStoredValue('contactTags', contactTags);
    const { getData } = await launchStores(simulator);
    await getData().syncContacts();
    expect(getData().contactTags).toMatchObject({ new: { tag: 'whitelist' } });
  });
});

test('an unreadable profile becomes Available', async () => {
  const { simulator } = await launchWithDamagedValues('profile');
  expect(await screenCall(simulator, UNKNOWN_NUMBER)).toBe('allowed');
});

test('an unreadable schedule refuses a change', async () => {
  const { simulator, getData } = await launchWithDamagedValues('schedule');
  const storedValues = simulator.getStoredValues();
  expect(await getData().deleteScheduleRule('night')).toBe(false);
  expect(simulator.getStoredValues()).toEqual(storedValues);
});

test('an unreadable address book is rebuilt with its tags, and a toast says so', async () => {
  const { getData, getToast } = await launchWithDamagedValues('addressBook');
  expect(getData()).toMatchObject({
    addressBook: { contacts: [{ id: ANA.id }, { id: BEN.id }] },
    contactTags: { ana: { tag: 'whitelist' } },
  });
  expect(getToast().message).toMatch(/Replaced your synced contacts/);
});

test('replacing unreadable settings does not bring Onboarding back', async () => {
  const { simulator, getData } = await launchWithDamagedValues('settings');
  await getData().updateSettings({ theme: 'dark' });
  const { getLaunch } = await launchStores(simulator);
  expect(getLaunch().phase).toBe('tabs');
});

describe('resetting unreadable data', () => {
  test('keeps the readable collections', async () => {
    const { simulator, getData } = await launchWithDamagedValues('numberTags');
    await getData().resetUnreadableData();
    expect((await launchStores(simulator)).getData()).toMatchObject({
      unreadableNames: [],
      contactTags: { ana: { tag: 'whitelist' } },
    });
  });

  test('syncs an emptied address book', async () => {
    const { getData } = await launchWithDamagedValues(
      'addressBook',
      'numberTags',
    );
    await getData().resetUnreadableData();
    expect(getData().addressBook.contacts).toHaveLength(2);
  });

  test('imports the events that waited in the journal', async () => {
    const { simulator, getData } =
      await launchWithDamagedValues('screeningEvents');
    await screenCall(simulator, UNKNOWN_NUMBER);
    await getData().resetUnreadableData();
    expect(getData().screeningEvents).toHaveLength(1);
  });
});

describe('deleting all data', () => {
  test('resets memory, storage and the notifications', async () => {
    const app = await launchInFocus();
    await screenCall(app.simulator, UNKNOWN_NUMBER);
    await app.getData().deleteAllData();
    expect(app.getData()).toEqual(expect.objectContaining(DEFAULT_DATA));
    expect(app.simulator.getStoredValues()).toEqual({});
    expect(app.simulator.getNotifications()).toEqual([]);
  });

  test('lets every call ring', async () => {
    const { simulator, getData } = await launchInFocus();
    await getData().deleteAllData();
    expect(await screenCall(simulator, UNKNOWN_NUMBER)).toBe('allowed');
  });

  test('keeps the emergency period', async () => {
    const { simulator, services, getData } = await launchInFocus();
    await services.telecom.placeCall('911', null);
    await getData().deleteAllData();
    await flushPromises();
    expect(simulator.getDeviceState().lastEmergencyCallAt).not.toBeNull();
  });

  test.each(['telecom.clearNativeData', 'storage.clear'])(
    'keeps the data and the screening when %s fails',
    async methodName => {
      const app = await launchInFocus();
      const storedData = await readStoredData(app);
      app.simulator.failMethod(methodName);
      expect(await app.getData().deleteAllData()).toBe(false);
      expect(await readStoredData(app)).toEqual(storedData);
      expect(await screenCall(app.simulator, BEN_NUMBER)).toBe('rejected');
    },
  );
});

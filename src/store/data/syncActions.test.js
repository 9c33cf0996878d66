import { generateContacts } from '../../../dev/scenarios/generateContacts';
import {
  ANA,
  ANA_NUMBER,
  BEN,
  BEN_NUMBER,
  delayNextResult,
  flushPromises,
  launchInFocus,
  launchStores,
  readStoredData,
  screenCall,
  UNKNOWN_NUMBER,
} from '../../../test/launchStores';

const DAY_SECONDS = 24 * 60 * 60;
const CAM = { id: 'cam', displayName: 'Cam', numbers: [UNKNOWN_NUMBER] };

const getContactIds = data => data.addressBook.contacts.map(({ id }) => id);

let app;
let simulator;
let getData;
beforeEach(async () => {
  app = await launchInFocus();
  ({ simulator, getData } = app);
});

describe('a sync', () => {
  test('keeps every tag when each contact gets a new id', async () => {
    simulator.setDeviceContacts([
      { ...ANA, id: '1' },
      { ...BEN, id: '2' },
    ]);
    await getData().syncContacts();
    expect(getData().contactTags).toEqual({
      1: { tag: 'whitelist', numbers: [ANA_NUMBER] },
    });
  });

  test('whitelists a contact saved from a whitelisted number', async () => {
    await getData().setTag({ normalized: UNKNOWN_NUMBER }, 'whitelist');
    simulator.addDeviceContact(CAM);
    await getData().syncContacts();
    expect(getData().contactTags.cam.tag).toBe('whitelist');
    expect(getData().numberTags).toEqual({});
  });

  test('lets a whitelisted contact ring from a new number', async () => {
    simulator.updateDeviceContact(ANA.id, { numbers: [UNKNOWN_NUMBER] });
    await getData().syncContacts();
    expect(await screenCall(simulator, UNKNOWN_NUMBER)).toBe('allowed');
  });

  test('removes a deleted contact with its tag', async () => {
    simulator.removeDeviceContact(ANA.id);
    await getData().syncContacts();
    expect(getContactIds(getData())).toEqual([BEN.id]);
    expect(getData().contactTags).toEqual({});
  });

  test('reports rising progress, and none at its end', async () => {
    const progressValues = new Set();
    app.dataStore.subscribe(state => progressValues.add(state.syncProgress));
    simulator.setDeviceContacts(generateContacts({ count: 500 }));
    await getData().syncContacts();
    const fractions = [...progressValues].filter(value => value !== null);
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort());
    expect(getData().syncProgress).toBeNull();
  });

  test('keeps a tag that was set while it ran', async () => {
    simulator.setDeviceContacts([ANA, { ...BEN, id: 'new' }]);
    const finishRead = delayNextResult(app.services.contacts, 'readAll');
    getData().syncContacts();
    await flushPromises();
    await getData().setTag({ contactId: BEN.id }, 'whitelist');
    await finishRead();
    expect(getData().contactTags.new.tag).toBe('whitelist');
    expect(await screenCall(simulator, BEN_NUMBER)).toBe('allowed');
  });

  test('is discarded by a deletion, and announces no result', async () => {
    const finishRead = delayNextResult(app.services.contacts, 'readAll');
    getData().requestSync();
    await flushPromises();
    await getData().deleteAllData();
    await finishRead();
    expect(simulator.getStoredValues()).toEqual({});
    expect(app.getToast()).toBeNull();
  });

  test.each([
    'contacts.getCount',
    'contacts.readAll',
    'storage.setMany',
    'telecom.writeTagTable',
  ])('keeps the previous data when %s fails', async methodName => {
    const storedData = await readStoredData(app);
    simulator.setDeviceContacts([CAM]);
    simulator.advanceClock(60);
    simulator.failMethod(methodName);
    await getData().syncContacts();
    expect(await readStoredData(app)).toEqual(storedData);
    expect(getData()).toMatchObject({ ...storedData, hasSyncFailed: true });
    expect(app.getToast().message).toMatch(/Couldn’t sync your contacts/);
  });

  test('keeps the tags when the read is wrongly empty', async () => {
    jest.spyOn(app.services.contacts, 'readAll').mockResolvedValue([]);
    expect(await getData().syncContacts()).toBe(false);
    expect(await screenCall(simulator, ANA_NUMBER)).toBe('allowed');
  });

  test('that the owner requests says how many contacts it found', async () => {
    await getData().requestSync();
    expect(app.getToast().message).toBe('2 contacts synced');
  });

  test('that the owner requests names the missing permission', async () => {
    simulator.setPermission('contacts', false);
    await flushPromises();
    await getData().requestSync();
    expect(app.getToast().message).toMatch(/needs the Contacts permission/);
  });
});

describe('the automatic sync', () => {
  test.each([
    ['does not run at launch after exactly 24 hours', DAY_SECONDS, 2],
    ['runs at launch after more than 24 hours', DAY_SECONDS + 1, 3],
    ['runs after the clock moved back by days', -2 * DAY_SECONDS, 3],
  ])('%s', async (_, seconds, expectedCount) => {
    simulator.addDeviceContact(CAM);
    simulator.advanceClock(seconds);
    const relaunchedApp = await launchStores(simulator);
    expect(getContactIds(relaunchedApp.getData())).toHaveLength(expectedCount);
  });

  test('runs once for two simultaneous triggers', async () => {
    const readAll = jest.spyOn(app.services.contacts, 'readAll');
    simulator.advanceClock(2 * DAY_SECONDS);
    await Promise.all([
      getData().syncContactsIfDue(),
      getData().syncContactsIfDue(),
    ]);
    expect(readAll).toHaveBeenCalledTimes(1);
  });

  test('does not run between a deletion and Continue or Skip', async () => {
    await getData().deleteAllData();
    simulator.returnToForeground();
    await flushPromises();
    await launchStores(simulator);
    expect(simulator.getStoredValues()).toEqual({});
  });
});

describe('a change of the SIM’s country', () => {
  beforeEach(async () => {
    simulator.updateDeviceContact(ANA.id, { numbers: ['020 7946 0103'] });
    await getData().syncContacts();
  });

  test.each([true, false])(
    'normalizes tagged numbers again (Contacts permission: %s)',
    async isGranted => {
      simulator.setPermission('contacts', isGranted);
      simulator.setRegion('GB');
      await flushPromises();
      expect(getData().contactTags.ana.numbers).toEqual(['+442079460103']);
    },
  );

  test('reaches the policy, whichever refresh finds it', async () => {
    const deviceState = await app.services.telecom.getDeviceState();
    jest
      .spyOn(app.services.telecom, 'getDeviceState')
      .mockResolvedValue({ ...deviceState, regionCode: 'GB' });
    await app.getDevice().requestAccess('phone');
    await flushPromises();
    expect(simulator.getSnapshot().policy.regionCode).toBe('GB');
  });
});

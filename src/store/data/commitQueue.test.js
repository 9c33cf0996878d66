import {
  ANA,
  ANA_NUMBER,
  BEN,
  BEN_NUMBER,
  delayNextResult,
  flushPromises,
  launchInFocus,
  launchStores,
  launchWithContacts,
  readStoredData,
  screenCall,
  UNKNOWN_NUMBER,
} from '../../../test/launchStores';

const getProfile = data => data.profile[0].profile;

describe('a commit', () => {
  test('writes storage before the snapshot', async () => {
    const app = await launchWithContacts();
    delayNextResult(app.services.storage, 'setMany');
    app.getData().chooseProfile('blockAll');
    await flushPromises();
    expect(getProfile(await readStoredData(app))).toBe('blockAll');
    expect(await screenCall(app.simulator, ANA_NUMBER)).toBe('allowed');
  });

  test('changes memory only after the snapshot is written', async () => {
    const app = await launchWithContacts();
    const finishWrite = delayNextResult(app.services.telecom, 'writePolicy');
    app.getData().chooseProfile('blockAll');
    await flushPromises();
    expect(getProfile(app.getData())).toBe('available');
    await finishWrite();
    expect(getProfile(app.getData())).toBe('blockAll');
  });

  test('builds on a commit that started at the same time', async () => {
    const app = await launchWithContacts();
    await Promise.all([
      app.getData().setTag({ contactId: ANA.id }, 'whitelist'),
      app.getData().setTag({ contactId: BEN.id }, 'blacklist'),
    ]);
    expect((await readStoredData(app)).contactTags).toMatchObject({
      ana: { tag: 'whitelist' },
      ben: { tag: 'blacklist' },
    });
  });

  test('of a profile writes only its own key and the policy', async () => {
    const { services, getData } = await launchWithContacts();
    const setMany = jest.spyOn(services.storage, 'setMany');
    const writeTagTable = jest.spyOn(services.telecom, 'writeTagTable');
    await getData().chooseProfile('meeting');
    expect(setMany.mock.calls).toEqual([[{ profile: expect.any(String) }]]);
    expect(writeTagTable).not.toHaveBeenCalled();
  });
});

describe.each(['storage.setMany', 'telecom.writePolicy'])(
  'when %s fails',
  methodName => {
    let app;
    beforeEach(async () => {
      app = await launchInFocus();
      app.simulator.failMethod(methodName);
      await app.getData().chooseProfile('blockAll');
    });

    test('a toast says so', () => {
      expect(app.getToast().message).toMatch(/Couldn’t switch the profile/);
    });

    test('memory and storage keep the previous profile', async () => {
      expect(getProfile(app.getData())).toBe('focus');
      expect(getProfile(await readStoredData(app))).toBe('focus');
    });

    test('the previous profile still screens calls', async () => {
      expect(await screenCall(app.simulator, ANA_NUMBER)).toBe('allowed');
      expect(await screenCall(app.simulator, BEN_NUMBER)).toBe('rejected');
    });
  },
);

describe('when the rollback fails too', () => {
  let app;
  beforeEach(async () => {
    app = await launchInFocus();
    const finishWrite = delayNextResult(app.services.storage, 'setMany');
    app.getData().chooseProfile('blockAll');
    await flushPromises();
    app.simulator.failMethod('telecom.writePolicy', { isOnce: true });
    app.simulator.failMethod('storage.setMany');
    await finishWrite();
  });

  test('every call rings and the snapshot is marked invalid', async () => {
    expect(await screenCall(app.simulator, UNKNOWN_NUMBER)).toBe('allowed');
    expect(app.getData().isSnapshotInvalid).toBe(true);
  });

  test('returning to the app completes it and resumes screening', async () => {
    app.simulator.restoreMethod('storage.setMany');
    app.simulator.returnToForeground();
    await flushPromises();
    expect(getProfile(await readStoredData(app))).toBe('focus');
    expect(await screenCall(app.simulator, UNKNOWN_NUMBER)).toBe('rejected');
  });

  test('choosing the profile on screen again stores it', async () => {
    app.simulator.restoreMethod('storage.setMany');
    await app.getData().chooseProfile('focus');
    expect(getProfile(await readStoredData(app))).toBe('focus');
  });
});

describe('a launch', () => {
  test('rewrites a missing snapshot from storage', async () => {
    const { simulator, services } = await launchInFocus();
    await services.telecom.clearNativeData();
    await launchStores(simulator);
    expect(await screenCall(simulator, ANA_NUMBER)).toBe('allowed');
    expect(await screenCall(simulator, BEN_NUMBER)).toBe('rejected');
  });

  test('that cannot write the tag table lets every call ring', async () => {
    const { simulator } = await launchInFocus();
    simulator.failMethod('telecom.writeTagTable');
    const { getData } = await launchStores(simulator);
    expect(getData().isSnapshotInvalid).toBe(true);
    expect(await screenCall(simulator, BEN_NUMBER)).toBe('allowed');
  });
});

test('a profile switch never resumes screening with an outdated tag table', async () => {
  const { simulator, services } = await launchInFocus();
  await services.telecom.writeTagTable('{"version":1,"exact":{},"suffix":{}}');
  simulator.failMethod('telecom.writeTagTable', { isOnce: true });
  const app = await launchStores(simulator);
  delayNextResult(app.services.telecom, 'writePolicy');
  app.getData().chooseProfile('meeting');
  await flushPromises();
  expect(await screenCall(simulator, ANA_NUMBER)).toBe('allowed');
});

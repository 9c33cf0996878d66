import {
  ANA,
  ANA_NUMBER,
  BEN,
  BEN_NUMBER,
  delayNextResult,
  flushPromises,
  launchInFocus,
  readStoredData,
  screenCall,
  UNKNOWN_NUMBER,
} from '../../../test/launchStores';

test('a tagged number rings from its next call', async () => {
  const { simulator, getData } = await launchInFocus();
  await getData().setTag({ normalized: UNKNOWN_NUMBER }, 'whitelist');
  expect(await screenCall(simulator, UNKNOWN_NUMBER)).toBe('allowed');
});

test('a tag that the snapshot refuses is rolled back', async () => {
  const app = await launchInFocus();
  app.simulator.failMethod('telecom.writeTagTable');
  await app.getData().setTag({ contactId: BEN.id }, 'whitelist');
  expect(app.getData().contactTags.ben).toBeUndefined();
  expect((await readStoredData(app)).contactTags.ben).toBeUndefined();
});

test('a tag for a contact id that a sync has just replaced reports a failure', async () => {
  const { simulator, services, getData, getToast } = await launchInFocus();
  simulator.setDeviceContacts([ANA, { ...BEN, id: 'new' }]);
  const finishWrite = delayNextResult(services.storage, 'setMany');
  getData().syncContacts();
  await flushPromises();
  const result = getData().setTag({ contactId: BEN.id }, 'whitelist');
  await finishWrite();
  expect(await result).toBe(false);
  expect(getToast().message).toBe('Couldn’t save the tag. Try again.');
});

describe('Undo', () => {
  const targets = [{ contactId: ANA.id }, { contactId: BEN.id }];

  test('restores the previous tag of each target', async () => {
    const { simulator, getData, getToast } = await launchInFocus();
    await getData().setTagsWithUndo(targets, 'blacklist', '2 blacklisted');
    await getToast().action.onPress();
    expect(await screenCall(simulator, ANA_NUMBER)).toBe('allowed');
    expect(await screenCall(simulator, BEN_NUMBER)).toBe('rejected');
  });

  test('restores nothing after a deletion', async () => {
    const { simulator, getData, getToast } = await launchInFocus();
    await getData().setTagsWithUndo(targets, 'blacklist', '2 blacklisted');
    await getData().deleteAllData();
    await getToast().action.onPress();
    expect(simulator.getStoredValues()).toEqual({});
  });
});

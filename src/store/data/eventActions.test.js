import {
  delayNextResult,
  flushPromises,
  launchInFocus,
  launchStores,
  readStoredData,
  screenCall,
  UNKNOWN_NUMBER,
} from '../../../test/launchStores';

const getDecisions = data => data.screeningEvents.map(event => event.decision);

test('an event moves from the journal to storage', async () => {
  const app = await launchInFocus();
  await screenCall(app.simulator, UNKNOWN_NUMBER);
  expect(getDecisions(await readStoredData(app))).toEqual(['rejected']);
  expect(app.simulator.getJournal()).toEqual([]);
});

test('a rejection and its bypass while the app is closed are listed after launch, newest first', async () => {
  const { simulator, getData } = await launchInFocus();
  await getData().updateSettings({ emergencyBypass: true });
  await getData().chooseProfile('meeting');
  simulator.disconnectApp();
  await screenCall(simulator, UNKNOWN_NUMBER);
  simulator.advanceClock(120);
  await screenCall(simulator, UNKNOWN_NUMBER);
  const app = await launchStores(simulator);
  expect(getDecisions(app.getData())).toEqual(['bypassed', 'rejected']);
});

test('a call delivered twice is stored once', async () => {
  const { simulator, getData } = await launchInFocus();
  await getData().updateSettings({ emergencyBypass: true });
  await simulator.receiveCall({ number: UNKNOWN_NUMBER, deliveryCount: 2 });
  await flushPromises();
  expect(getDecisions(getData())).toEqual(['rejected']);
});

test('a call that skips the screening service is rejected and stored', async () => {
  const { simulator, getData } = await launchInFocus();
  await getData().chooseProfile('blockAll');
  await simulator.receiveCall({
    number: UNKNOWN_NUMBER,
    skipsScreeningService: true,
  });
  await flushPromises();
  expect(getDecisions(getData())).toEqual(['rejected']);
});

test('a call on an unknown SIM is stored without a slot', async () => {
  const { simulator, getData } = await launchInFocus();
  await screenCall(simulator, UNKNOWN_NUMBER);
  expect(getData().screeningEvents).toMatchObject([{ simSlot: null }]);
});

test.each(['storage.setMany', 'telecom.readScreeningEvents'])(
  'an event stays in the journal when %s fails',
  async methodName => {
    const { simulator, getToast } = await launchInFocus();
    simulator.failMethod(methodName);
    await screenCall(simulator, UNKNOWN_NUMBER);
    expect(simulator.getJournal()).toHaveLength(1);
    expect(getToast().message).toBe('Couldn’t update your screened calls.');
  },
);

test('an event whose acknowledgement failed is not stored twice', async () => {
  const { simulator, getData } = await launchInFocus();
  simulator.failMethod('telecom.acknowledgeScreeningEvents', { isOnce: true });
  await screenCall(simulator, UNKNOWN_NUMBER);
  await getData().importScreeningEvents();
  expect(getData().screeningEvents).toHaveLength(1);
  expect(simulator.getJournal()).toEqual([]);
});

test('an event that arrives during an import is stored too', async () => {
  const { simulator, services, getData } = await launchInFocus();
  const finishRead = delayNextResult(services.telecom, 'readScreeningEvents');
  await screenCall(simulator, UNKNOWN_NUMBER);
  await screenCall(simulator, null);
  await finishRead();
  expect(getData().screeningEvents).toHaveLength(2);
});

test('an import in flight does not outlive a deletion', async () => {
  const { simulator, services, getData } = await launchInFocus();
  const finishRead = delayNextResult(services.telecom, 'readScreeningEvents');
  await screenCall(simulator, UNKNOWN_NUMBER);
  getData().deleteAllData();
  getData().importScreeningEvents();
  await finishRead();
  expect(simulator.getStoredValues()).toEqual({});
});

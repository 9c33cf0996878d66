import {
  startSimulator,
  UNKNOWN_NUMBER,
  WHITELISTED_NUMBER,
} from '../testing/startSimulator';

const startFocusWithBypass = () =>
  startSimulator({ profile: 'focus', settings: { emergencyBypass: true } });

beforeEach(() => jest.useFakeTimers());

test('an allowed call rings under the name from the address book', async () => {
  const { simulator, recordEvents } = await startSimulator({
    profile: 'focus',
  });
  const addedCalls = recordEvents('callAdded');
  await simulator.receiveCall({ number: WHITELISTED_NUMBER, simSlot: 1 });
  expect(addedCalls).toMatchObject([
    { state: 'ringing', callerName: 'Maya Okafor', simSlot: 1 },
  ]);
});

test('a rejected call emits no call event', async () => {
  const { simulator, recordEvents } = await startSimulator({
    profile: 'focus',
  });
  const addedCalls = recordEvents('callAdded');
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  expect(addedCalls).toEqual([]);
});

test('a blocked call reaches the call log 500 ms late, with the time of its event', async () => {
  const { simulator } = await startSimulator({ profile: 'focus' });
  await simulator.receiveCall({ number: UNKNOWN_NUMBER, simSlot: 1 });
  jest.advanceTimersByTime(499);
  expect(simulator.getCallLog()).toEqual([]);
  jest.advanceTimersByTime(1);
  const [{ receivedAt }] = simulator.getJournal();
  expect(simulator.getCallLog()).toMatchObject([
    { type: 'rejected', isBlocked: true, simSlot: 1, date: receivedAt },
  ]);
});

test('the screening service knows no SIM', async () => {
  const { simulator } = await startSimulator();
  await simulator.receiveCall({ number: UNKNOWN_NUMBER, simSlot: 1 });
  expect(simulator.getJournal()).toMatchObject([{ simSlot: null }]);
});

test('a call that skips the screening service is logged as a declined one', async () => {
  const { simulator } = await startSimulator({ profile: 'blockAll' });
  await simulator.receiveCall({
    number: UNKNOWN_NUMBER,
    skipsScreeningService: true,
  });
  simulator.advanceClock(1);
  expect(simulator.getCallLog()).toMatchObject([
    { type: 'rejected', isBlocked: false },
  ]);
});

test('a call delivered twice gets one event, one notification and no bypass', async () => {
  const { simulator } = await startFocusWithBypass();
  await simulator.receiveCall({ number: UNKNOWN_NUMBER, deliveryCount: 2 });
  expect(simulator.getJournal()).toMatchObject([{ decision: 'rejected' }]);
  expect(simulator.getNotifications()).toMatchObject([{ callCount: 1 }]);
});

test('two successive calls from one number count as two', async () => {
  const { simulator } = await startFocusWithBypass();
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  expect(simulator.getCalls()).toMatchObject([{ isBypassed: true }]);
});

test('without the role the app neither screens nor sees a call', async () => {
  const { simulator, telecom } = await startSimulator({ profile: 'blockAll' });
  simulator.setDefaultDialer(false);
  const result = await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  expect(result).toEqual({ decision: 'allowed' });
  expect(await telecom.getCalls()).toEqual([]);
  expect(simulator.getJournal()).toEqual([]);
});

test.each([
  ['deleted', telecom => telecom.deleteSnapshot()],
  ['unreadable', telecom => telecom.writePolicy('{')],
  ['newer', telecom => telecom.writeTagTable('{"version":2}')],
])('a call rings unrecorded when the snapshot is %s', async (_, damage) => {
  const { simulator, telecom } = await startSimulator({ profile: 'blockAll' });
  await damage(telecom);
  const result = await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  expect(result).toEqual({ decision: 'allowed' });
  expect(simulator.getJournal()).toEqual([]);
});

test('a flood of rejections leaves a bounded journal and one notification', async () => {
  const { simulator } = await startSimulator({ profile: 'blockAll' });
  for (let index = 0; index < 5010; index++) {
    await simulator.receiveCall({ number: null });
  }
  expect(simulator.getJournal()).toHaveLength(5000);
  expect(simulator.getNotifications()).toMatchObject([
    { type: 'rejected', callCount: 5010, lines: { length: 5 } },
  ]);
});

test('a rejection posts no notification while notifyOnReject is off', async () => {
  const { simulator } = await startSimulator({
    profile: 'focus',
    settings: { notifyOnReject: false },
  });
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  expect(simulator.getNotifications()).toEqual([]);
});

test('a caller who hangs up first leaves a missed-call notification', async () => {
  const { simulator } = await startSimulator();
  await simulator.receiveCall({ number: WHITELISTED_NUMBER });
  simulator.endAllCalls();
  expect(simulator.getNotifications()).toMatchObject([
    { type: 'missed', lines: ['Maya Okafor'] },
  ]);
});

test('a call on a locked phone stays covered until the app confirms', async () => {
  const { simulator, telecom, recordEvents } = await startSimulator();
  simulator.lockPhone();
  const lockStates = recordEvents('lockStateChanged');
  await simulator.receiveCall({ number: WHITELISTED_NUMBER });
  expect(lockStates).toEqual([{ isLocked: true }]);
  expect(simulator.getDeviceState().isCoverVisible).toBe(true);
  await telecom.confirmCallScreenVisible();
  expect(simulator.getDeviceState().isCoverVisible).toBe(false);
});

import { startSimulator, UNKNOWN_NUMBER } from '../testing/startSimulator';

beforeEach(() => jest.useFakeTimers());

test('a dialed call connects after 2 seconds', async () => {
  const { simulator, telecom } = await startSimulator();
  await telecom.placeCall(UNKNOWN_NUMBER, 1);
  expect(simulator.getCalls()).toMatchObject([
    { state: 'dialing', simSlot: 1 },
  ]);
  simulator.advanceClock(60);
  expect(simulator.getCalls()).toMatchObject([
    { state: 'active', startedAt: '2027-01-11T17:00:02.000Z' },
  ]);
});

test('a call with no SIM chosen waits for selectSim', async () => {
  const { simulator, telecom } = await startSimulator();
  const id = simulator.startCallFromOtherApp({ number: UNKNOWN_NUMBER });
  simulator.advanceClock(60);
  expect(simulator.getCalls()).toMatchObject([{ state: 'selectingSim' }]);
  await telecom.selectSim(id, 1);
  expect(simulator.getCalls()).toMatchObject([
    { state: 'dialing', simSlot: 1 },
  ]);
});

test('a failing call is removed with its cause', async () => {
  const { simulator, telecom, recordEvents } = await startSimulator();
  const removedCalls = recordEvents('callRemoved');
  const disconnectCause = { code: 'restricted', description: 'Barred.' };
  simulator.failNextOutgoingCall(disconnectCause);
  await telecom.placeCall(UNKNOWN_NUMBER, 0);
  expect(removedCalls).toMatchObject([
    { state: 'disconnected', disconnectCause },
  ]);
});

test.each([
  ['permission_denied', simulator => simulator.setPermission('phone', false)],
  ['sim_unavailable', simulator => simulator.setSims([])],
])('placeCall rejects with %s', async (code, configure) => {
  const { simulator, telecom } = await startSimulator();
  configure(simulator);
  await expect(telecom.placeCall(UNKNOWN_NUMBER, 0)).rejects.toMatchObject({
    code,
  });
});

test('a service code is dialed and yields no call', async () => {
  const { simulator, telecom } = await startSimulator();
  await telecom.placeCall('*123#', 0);
  expect(simulator.getPlacedCalls()).toEqual([{ number: '*123#', simSlot: 0 }]);
  expect(simulator.getCalls()).toEqual([]);
});

test('an emergency call needs no permission and lets every caller ring', async () => {
  const { simulator, telecom } = await startSimulator({ profile: 'blockAll' });
  simulator.setPermission('phone', false);
  await telecom.placeCall('9-1-1', null);
  expect(await simulator.receiveCall({ number: null })).toEqual({
    decision: 'allowed',
  });
});

test('tones after a wait character are sent only on confirmation', async () => {
  const { simulator, telecom } = await startSimulator();
  await telecom.placeCall(`${UNKNOWN_NUMBER},1;23#`, 0);
  simulator.answerRemotely();
  const [{ id, postDialWait }] = simulator.getCalls();
  expect([simulator.getDtmfTones(), postDialWait]).toEqual([['1'], '23#']);
  await telecom.continuePostDial(id, true);
  expect(simulator.getDtmfTones()).toEqual(['1', '2', '3', '#']);
});

test('a tel: link leaves one decoded launch request', async () => {
  const { simulator, telecom } = await startSimulator();
  simulator.openTelLink('tel:%2B12025550143');
  expect(await telecom.takeLaunchRequest()).toEqual({
    type: 'dial',
    number: '+12025550143',
  });
  expect(await telecom.takeLaunchRequest()).toBeNull();
});

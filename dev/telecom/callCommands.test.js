import {
  BLACKLISTED_NUMBER,
  startSimulator,
  UNKNOWN_NUMBER,
  WHITELISTED_NUMBER,
} from '../testing/startSimulator';

const getStates = simulator => simulator.getCalls().map(call => call.state);

const startTwoCalls = async () => {
  const context = await startSimulator();
  const { simulator, telecom } = context;
  const ids = [];
  for (const number of [WHITELISTED_NUMBER, BLACKLISTED_NUMBER]) {
    await simulator.receiveCall({ number });
    ids.push(simulator.getCalls().at(-1).id);
    await telecom.answer(ids.at(-1));
  }
  return { ...context, heldId: ids[0], activeId: ids[1] };
};

beforeEach(() => jest.useFakeTimers());

test('answering a waiting call holds the active one', async () => {
  const { simulator } = await startTwoCalls();
  expect(simulator.getCalls()).toMatchObject([
    { state: 'holding', canSwap: false, canAddCall: false },
    { state: 'active', canSwap: true, canMerge: true },
  ]);
});

test('swap exchanges the active and the held call', async () => {
  const { simulator, telecom, activeId } = await startTwoCalls();
  await telecom.swap(activeId);
  expect(getStates(simulator)).toEqual(['active', 'holding']);
});

test('ending the active call leaves the other on hold', async () => {
  const { simulator, telecom, activeId } = await startTwoCalls();
  await telecom.end(activeId);
  expect(getStates(simulator)).toEqual(['holding']);
});

test('declining a third call leaves the others', async () => {
  const { simulator, telecom } = await startTwoCalls();
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  await telecom.decline(simulator.getCalls().at(-1).id);
  expect(getStates(simulator)).toEqual(['holding', 'active']);
});

test('merge puts both calls under a conference', async () => {
  const { simulator, telecom, activeId } = await startTwoCalls();
  await telecom.merge(activeId);
  const parentId = simulator.getCalls().at(-1).id;
  expect(simulator.getCalls()).toMatchObject([
    { state: 'active', parentId, canSeparate: true },
    { state: 'active', parentId, canDisconnect: true },
    { state: 'active', isConference: true, number: '' },
  ]);
});

test('a conference dissolves when one participant remains', async () => {
  const { simulator, telecom, activeId, heldId } = await startTwoCalls();
  await telecom.merge(activeId);
  await telecom.end(activeId);
  expect(simulator.getCalls()).toMatchObject([
    { id: heldId, state: 'active', parentId: null },
  ]);
});

test('separating a participant holds the rest', async () => {
  const { simulator, telecom, activeId, heldId } = await startTwoCalls();
  await telecom.merge(activeId);
  await telecom.separate(heldId);
  expect(getStates(simulator)).toEqual(['active', 'holding']);
});

test('an ended conference logs only its participants', async () => {
  const { simulator, telecom, activeId } = await startTwoCalls();
  await telecom.merge(activeId);
  simulator.advanceClock(30);
  simulator.endAllCalls();
  simulator.advanceClock(1);
  expect(simulator.getCallLog()).toMatchObject([
    { type: 'incoming', durationSec: 30 },
    { type: 'incoming', durationSec: 30 },
  ]);
});

test('a command for an unknown call does nothing', async () => {
  const { simulator, telecom } = await startTwoCalls();
  await telecom.end('call-99');
  expect(getStates(simulator)).toEqual(['holding', 'active']);
});

test('turning the speaker off returns to Bluetooth', async () => {
  const { simulator, telecom } = await startTwoCalls();
  simulator.setAudioDevices({ hasBluetooth: true });
  await telecom.speaker(true);
  await telecom.speaker(false);
  expect(simulator.getAudioState().route).toBe('bluetooth');
});

test('mute and the speaker end with the last call', async () => {
  const { simulator, telecom } = await startTwoCalls();
  await telecom.mute(true);
  await telecom.speaker(true);
  simulator.endAllCalls();
  expect(simulator.getAudioState()).toMatchObject({
    isMuted: false,
    route: 'earpiece',
  });
});

import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  receiveCall,
  toggleSwitch,
} from '../../../test/appActions';
import { answerCallFrom, endCallsRemotely } from '../../../test/callActions';
import { renderWithBridge } from '../../../test/interceptBridge';
import { UNKNOWN, WHITELISTED } from '../../../test/people';
import { actAndSettle, renderApp } from '../../../test/renderApp';
import { getButton, getSwitch, queryButton } from '../../../test/screenQueries';

let simulator;
let bridge;
beforeEach(async () => {
  ({ simulator, bridge } = await renderWithBridge(renderApp));
});

test('a call that arrives during a slow read of the calls is kept', async () => {
  const releaseCalls = bridge.delayResults('getCalls');
  await actAndSettle(simulator.returnToForeground);
  await receiveCall(simulator, UNKNOWN.number);
  await releaseCalls();
  expect(getButton('Answer')).toBeOnTheScreen();
});

describe('during a call', () => {
  let call;
  beforeEach(async () => {
    await answerCallFrom(simulator, UNKNOWN.number);
    [call] = simulator.getCalls();
  });

  test('a slow read of the audio state does not undo Mute', async () => {
    const releaseAudio = bridge.delayResults('getAudioState');
    await actAndSettle(simulator.returnToForeground);
    await toggleSwitch('Mute');
    await releaseAudio();
    expect(getSwitch('Mute')).toBeChecked();
  });

  test('a disconnection without a cause reads "Call ended"', async () => {
    await bridge.emit('callStateChanged', { ...call, state: 'disconnected' });
    expect(screen.getByText('Call ended')).toBeOnTheScreen();
  });

  test('a removal without a cause closes the screen', async () => {
    await bridge.emit('callRemoved', { ...call, state: 'disconnected' });
    await advanceClock(simulator, 2);
    expect(queryButton('End call')).toBeNull();
  });

  test('a state change after the removal does not revive the call', async () => {
    await endCallsRemotely(simulator);
    await bridge.emit('callStateChanged', call);
    expect(queryButton('End call')).toBeNull();
  });

  test('a repeated callAdded shows one call', async () => {
    await bridge.emit('callAdded', call);
    expect(screen.getAllByText(UNKNOWN.name)).toHaveLength(1);
  });

  test('a call that ends while timers are paused is gone on resume', async () => {
    bridge.pauseTimers();
    await endCallsRemotely(simulator);
    await actAndSettle(simulator.returnToForeground);
    expect(queryButton('End call')).toBeNull();
  });

  test('the next call rings while timers are paused', async () => {
    bridge.pauseTimers();
    await endCallsRemotely(simulator);
    await receiveCall(simulator, WHITELISTED.number);
    expect(getButton('Answer')).toBeOnTheScreen();
  });

  test('a failed read on resume keeps the call', async () => {
    simulator.failMethod('telecom.getCalls');
    await actAndSettle(simulator.returnToForeground);
    expect(getButton('End call')).toBeEnabled();
  });
});

import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  openSettings,
  pressButton,
  receiveCall,
  toggleSwitch,
} from '../../../test/appActions';
import {
  answerCallFrom,
  dialNumber,
  getCallStates,
  renderKeypad,
} from '../../../test/callActions';
import { UNKNOWN, WHITELISTED } from '../../../test/people';
import { actAndSettle, renderApp } from '../../../test/renderApp';
import { getHeading, INCLUDE_HIDDEN } from '../../../test/screenQueries';

let simulator;

describe('an incoming call', () => {
  test('shows the caller’s name, number, tag and SIM', async () => {
    simulator = await renderApp();
    await receiveCall(simulator, WHITELISTED.number, { simSlot: 1 });

    expect(getHeading(WHITELISTED.name)).toBeOnTheScreen();
    expect(screen.getByText('Mobile · (415) 555-0132')).toBeOnTheScreen();
    expect(screen.getByText('Whitelist')).toBeOnTheScreen();
    expect(screen.getByText('Incoming call · SIM 2')).toBeOnTheScreen();
  });

  test('from a withheld number on an unknown SIM names neither', async () => {
    simulator = await renderApp({ scenario: 'empty' });
    await receiveCall(simulator, null, { simSlot: null });

    expect(getHeading('Private number')).toBeOnTheScreen();
    expect(screen.getByText('Incoming call')).toBeOnTheScreen();
  });

  test('says when it rang through the bypass', async () => {
    simulator = await renderApp({ scenario: 'empty' });
    await chooseOption('Focus');
    await openSettings();
    await toggleSwitch(/^Emergency bypass/);
    await receiveCall(simulator, UNKNOWN.number);
    await receiveCall(simulator, UNKNOWN.number);
    expect(screen.getByText(/^Repeat call/)).toBeOnTheScreen();
  });

  test('ends with Decline', async () => {
    simulator = await renderApp({ scenario: 'empty' });
    await receiveCall(simulator, UNKNOWN.number);
    await pressButton('Decline');

    expect(simulator.getCalls()).toEqual([]);
    expect(screen.getByText('Call ended · Declined')).toBeOnTheScreen();
  });

  test('can be answered again after Answer fails', async () => {
    simulator = await renderApp({ scenario: 'empty' });
    simulator.failMethod('telecom.answer', { isOnce: true });
    await answerCallFrom(simulator, UNKNOWN.number);
    expect(screen.getByText(/Couldn’t answer the call/)).toBeOnTheScreen();

    await pressButton('Answer');
    expect(getCallStates(simulator)).toEqual(['active']);
  });
});

describe('an outgoing call', () => {
  beforeEach(async () => {
    simulator = await renderKeypad();
  });

  const dialUpToWaitPrompt = async () => {
    await dialNumber('+12025550143;12#');
    await actAndSettle(() => simulator.answerRemotely());
  };

  test.each([
    ['error', 'Airplane mode is on.', 'Airplane mode is on.'],
    ['error', null, /Check your signal/],
    ['busy', null, 'The line is busy.'],
    ['restricted', '', /doesn’t allow this call/],
  ])('that fails with %s and %j says why', async (code, description, text) => {
    simulator.failNextOutgoingCall({ code, description });
    await dialNumber(UNKNOWN.number);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('sends the tones after a wait only on Send', async () => {
    await dialUpToWaitPrompt();
    expect(screen.getByText('12#')).toBeOnTheScreen();
    expect(simulator.getDtmfTones()).toEqual([]);

    await pressButton('Send');
    expect(simulator.getDtmfTones()).toEqual(['1', '2', '#']);
  });

  test('goes on without the tones on Cancel', async () => {
    await dialUpToWaitPrompt();
    await pressButton('Cancel');

    expect(simulator.getDtmfTones()).toEqual([]);
    expect(simulator.getCalls()).toMatchObject([
      { state: 'active', postDialWait: null },
    ]);
  });

  test('puts the wait prompt aside while another call rings', async () => {
    await dialUpToWaitPrompt();
    await receiveCall(simulator, WHITELISTED.number);
    expect(screen.queryByText('Send these tones?', INCLUDE_HIDDEN)).toBeNull();

    await pressButton('Decline');
    expect(getHeading('Send these tones?')).toBeOnTheScreen();
  });

  test('hides its tones, which can be a PIN, on the lock screen', async () => {
    await dialUpToWaitPrompt();
    await actAndSettle(simulator.lockPhone);

    expect(getHeading('Send these tones?')).toBeOnTheScreen();
    expect(screen.queryByText(/12#/)).toBeNull();
  });
});

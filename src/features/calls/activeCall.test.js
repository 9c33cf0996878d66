import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  chooseOption,
  pressButton,
  receiveCall,
  toggleSwitch,
} from '../../../test/appActions';
import {
  answerCallFrom,
  getCallStates,
  pressBack,
} from '../../../test/callActions';
import { UNKNOWN, WHITELISTED } from '../../../test/people';
import { actAndSettle, renderApp } from '../../../test/renderApp';
import {
  getButton,
  getSwitch,
  INCLUDE_HIDDEN,
} from '../../../test/screenQueries';

let simulator;

describe('an active call', () => {
  beforeEach(async () => {
    simulator = await renderApp({ scenario: 'empty' });
    await answerCallFrom(simulator, UNKNOWN.number);
  });

  const connectAudioDevices = devices =>
    actAndSettle(() => simulator.setAudioDevices(devices));

  test('counts its duration', async () => {
    await advanceClock(simulator, 65);
    expect(screen.getByText(/^Active · 0?1:0[5-7]$/)).toBeOnTheScreen();
  });

  test('renders only its timer on a tick', async () => {
    const getElements = () => screen.root.findAll(() => true);
    const previousProps = new Map(
      getElements().map(element => [element, element.props]),
    );
    await act(() => jest.advanceTimersByTimeAsync(1000));

    // A component that renders gives its children new props.
    const renderedRoles = getElements()
      .filter(element => previousProps.get(element) !== element.props)
      .map(element => element.props.role);
    expect(new Set(renderedRoles)).toEqual(new Set(['timer']));
  });

  test('can be muted', async () => {
    await toggleSwitch('Mute');
    expect(simulator.getAudioState().isMuted).toBe(true);
    expect(getSwitch('Mute')).toBeChecked();
  });

  test('can be held and resumed', async () => {
    await toggleSwitch('Hold');
    expect(screen.getByText(/^On hold/)).toBeOnTheScreen();
    await toggleSwitch('Resume');
    expect(getCallStates(simulator)).toEqual(['active']);
  });

  test('disables what the carrier does not support', async () => {
    await actAndSettle(() =>
      simulator.setCarrierCapabilities({
        canHold: false,
        canMute: false,
        canAddCall: false,
      }),
    );
    expect(getSwitch('Hold')).toBeDisabled();
    expect(getSwitch('Mute')).toBeDisabled();
    expect(getButton('Add call')).toBeDisabled();
  });

  test.each([
    ['mute', 'Mute', /change the microphone/],
    ['hold', 'Hold', /hold the call/],
    ['speaker', 'Speaker', /switch the speaker/],
  ])(
    'keeps its state and says so when %s fails',
    async (method, name, text) => {
      simulator.failMethod(`telecom.${method}`);
      await toggleSwitch(name);
      expect(getSwitch(name)).not.toBeChecked();
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('sends four quick keys as four tones, in order', async () => {
    await pressButton('Keypad');
    await actAndSettle(() =>
      ['1', '1', '2', 'Pound'].forEach(key => fireEvent.press(getButton(key))),
    );
    expect(simulator.getDtmfTones()).toEqual(['1', '1', '2', '#']);
  });

  test('ends cleanly after its keypad is opened, closed and reopened', async () => {
    await pressButton('Keypad');
    await pressButton('Hide keypad');
    await pressButton('Keypad');
    await pressButton('End call');

    expect(screen.getByText('Call ended')).toBeOnTheScreen();
    expect(simulator.getNotifications()).toEqual([]);
  });

  test('closes only its keypad on Back', async () => {
    await pressButton('Keypad');
    await pressBack();
    expect(getSwitch('Mute')).toBeOnTheScreen();
  });

  test('switches between the speaker and the earpiece', async () => {
    await toggleSwitch('Speaker');
    expect(simulator.getAudioState().route).toBe('speaker');
    await toggleSwitch('Speaker');
    expect(simulator.getAudioState().route).toBe('earpiece');
  });

  test.each([
    [{ hasBluetooth: true }, 'Phone', 'earpiece'],
    [{ hasHeadset: true }, 'Speaker', 'speaker'],
    [{ hasHeadset: true, hasBluetooth: true }, 'Headset', 'headset'],
  ])('with %j can be routed to %s', async (devices, label, route) => {
    await connectAudioDevices(devices);
    await pressButton(/^Audio/);
    await chooseOption(new RegExp(label));

    expect(simulator.getAudioState().route).toBe(route);
    expect(getButton(`Audio: ${label}`)).toBeOnTheScreen();
  });

  test('does not reopen the audio sheet when Bluetooth reconnects', async () => {
    await connectAudioDevices({ hasBluetooth: true });
    await pressButton(/^Audio/);
    await connectAudioDevices({ hasBluetooth: false });
    await connectAudioDevices({ hasBluetooth: true });
    expect(screen.queryByRole('heading', { name: 'Audio' })).toBeNull();
  });

  test('closes the audio sheet for a waiting call', async () => {
    await connectAudioDevices({ hasBluetooth: true });
    await pressButton(/^Audio/);
    await receiveCall(simulator, WHITELISTED.number);
    expect(screen.queryByText('Audio', INCLUDE_HIDDEN)).toBeNull();
  });

  test('says that the other side hung up', async () => {
    await actAndSettle(simulator.endAllCalls);
    expect(screen.getByText('Call ended · They hung up')).toBeOnTheScreen();
    expect(getButton('End call')).toBeDisabled();
  });
});

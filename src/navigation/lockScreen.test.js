import { screen } from '@testing-library/react-native';
import { chooseOption, pressButton, receiveCall } from '../../test/appActions';
import {
  answerCallFrom,
  getCallStates,
  pressBack,
} from '../../test/callActions';
import { UNKNOWN, WHITELISTED } from '../../test/people';
import { actAndSettle, renderApp } from '../../test/renderApp';
import {
  getButton,
  getNumberField,
  INCLUDE_HIDDEN,
  queryButton,
} from '../../test/screenQueries';

const isCoverVisible = simulator => simulator.getDeviceState().isCoverVisible;

test('an app that starts on a locked phone uncovers the ringing call', async () => {
  const simulator = await renderApp({
    scenario: 'empty',
    prepare: phone => {
      phone.lockPhone();
      return phone.receiveCall({ number: UNKNOWN.number });
    },
  });
  expect(getButton('Answer')).toBeOnTheScreen();
  expect(isCoverVisible(simulator)).toBe(false);
});

describe('locking the phone', () => {
  let simulator;
  beforeEach(async () => {
    simulator = await renderApp({ scenario: 'empty' });
  });

  test('closes an open menu', async () => {
    await pressButton('Menu');
    await actAndSettle(simulator.lockPhone);
    expect(screen.queryByText('Re-sync contacts', INCLUDE_HIDDEN)).toBeNull();
  });

  test('closes a toast', async () => {
    simulator.failMethod('storage.setMany');
    await chooseOption('Focus');
    expect(screen.getByText(/^Couldn’t/)).toBeOnTheScreen();

    await actAndSettle(simulator.lockPhone);
    expect(screen.queryByText(/^Couldn’t/)).toBeNull();
  });

  test('reopens a hidden call screen and uncovers it', async () => {
    await answerCallFrom(simulator, UNKNOWN.number);
    await pressBack();
    await actAndSettle(simulator.lockPhone);

    expect(getButton('End call')).toBeOnTheScreen();
    expect(isCoverVisible(simulator)).toBe(false);
  });
});

describe('a call on a locked phone', () => {
  let simulator;
  beforeEach(async () => {
    simulator = await renderApp({ scenario: 'empty' });
    await actAndSettle(simulator.lockPhone);
    await answerCallFrom(simulator, UNKNOWN.number);
  });

  test('is answered without an unlock', () => {
    expect(getCallStates(simulator)).toEqual(['active']);
    expect(simulator.getDeviceState().isLocked).toBe(true);
  });

  test('is the only screen that is accessible', () => {
    expect(screen.queryByRole('tab')).toBeNull();
    expect(queryButton('Menu')).toBeNull();
  });

  test('uncovers a call that follows it within a second', async () => {
    await pressButton('End call');
    await receiveCall(simulator, WHITELISTED.number);
    expect(isCoverVisible(simulator)).toBe(false);
  });

  test('uncovers itself each time that the lock is reported', async () => {
    await actAndSettle(simulator.lockPhone);
    expect(isCoverVisible(simulator)).toBe(false);
  });

  test('delays a tel: link until the unlock', async () => {
    await actAndSettle(() => simulator.openTelLink('tel:4155550132'));
    expect(getButton('End call')).toBeOnTheScreen();

    await actAndSettle(simulator.unlockPhone);
    expect(getNumberField()).toHaveDisplayValue('(415) 555-0132');
  });

  describe.each([
    ['Back', pressBack, 'Dashboard'],
    ['Hide call screen', () => pressButton('Hide call screen'), 'Dashboard'],
    ['Add call', () => pressButton('Add call'), 'Keypad'],
  ])('%s', (_, leaveScreen, tabName) => {
    test(`asks for the unlock, then opens ${tabName}`, async () => {
      await leaveScreen();
      expect(simulator.getDeviceState().isLocked).toBe(false);
      expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
    });

    test('stays on the call if the unlock is refused', async () => {
      simulator.setUnlockAnswer(false);
      await leaveScreen();
      expect(getButton('End call')).toBeOnTheScreen();
    });
  });

  test('stays on the call if the unlock request fails', async () => {
    simulator.failMethod('telecom.requestUnlock');
    await pressBack();
    expect(getButton('End call')).toBeOnTheScreen();
    expect(screen.getByText('Unlock your phone first.')).toBeOnTheScreen();
  });
});

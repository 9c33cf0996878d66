import { screen } from '@testing-library/react-native';
import {
  advanceClock,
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
import { actAndSettle, renderApp } from '../../../test/renderApp';
import { getButton, getHeading } from '../../../test/screenQueries';

const FIRST = { name: '(202) 555-0101', number: '+12025550101' };
const SECOND = { name: '(202) 555-0102', number: '+12025550102' };
const THIRD = { name: '(202) 555-0103', number: '+12025550103' };

const getBanner = ({ name }, state) =>
  screen.getByLabelText(`${name}, ${state}`);

let simulator;

test('declining a call that rings during dialing leaves the dialed call', async () => {
  simulator = await renderKeypad();
  simulator.setAutoAnswer(false);
  await dialNumber(FIRST.number);
  await receiveCall(simulator, SECOND.number);
  expect(getHeading(SECOND.name)).toBeOnTheScreen();
  expect(getBanner(FIRST, 'Dialing')).toBeOnTheScreen();

  await pressButton('Decline');
  expect(getHeading(FIRST.name)).toBeOnTheScreen();
  expect(getCallStates(simulator)).toEqual(['dialing']);
});

describe('during a call', () => {
  beforeEach(async () => {
    simulator = await renderKeypad();
    await answerCallFrom(simulator, FIRST.number);
  });

  const addAnsweredCall = async () => {
    await pressButton('Add call');
    await dialNumber(SECOND.number);
    await actAndSettle(() => simulator.answerRemotely());
  };

  test('answering a waiting call holds the first', async () => {
    await receiveCall(simulator, SECOND.number);
    expect(screen.getByText(/puts your current call on hold/)).toBeVisible();

    await pressButton('Answer');
    expect(getHeading(SECOND.name)).toBeOnTheScreen();
    expect(getBanner(FIRST, 'On hold')).toBeOnTheScreen();
  });

  test('"End current call and answer" leaves only the new call', async () => {
    await receiveCall(simulator, SECOND.number);
    await pressButton('End current call and answer');
    expect(simulator.getCalls()).toMatchObject([
      { number: SECOND.number, state: 'active' },
    ]);
  });

  test('a waiting call reopens a hidden call screen', async () => {
    await pressButton('Hide call screen');
    await receiveCall(simulator, SECOND.number);
    expect(getButton('Answer')).toBeOnTheScreen();
  });

  test('Swap returns from an added call to the first', async () => {
    await addAnsweredCall();

    await pressButton('Swap');

    expect(getHeading(FIRST.name)).toBeOnTheScreen();
  });

  test('the first can be resumed after an added call is swapped twice and ended', async () => {
    await addAnsweredCall();
    await pressButton('Swap');
    await pressButton('Swap');
    await pressButton('End call');
    await advanceClock(simulator, 2);
    expect(getHeading(FIRST.name)).toBeOnTheScreen();

    await toggleSwitch('Resume');

    expect(simulator.getCalls()).toMatchObject([
      { number: FIRST.number, state: 'active' },
    ]);
  });

  test('an added call that fails at once says why', async () => {
    simulator.failNextOutgoingCall();
    await pressButton('Add call');
    await dialNumber(SECOND.number);
    expect(screen.getByText('Mobile network not available.')).toBeOnTheScreen();
  });
});

describe('with an active and a held call', () => {
  beforeEach(async () => {
    simulator = await renderApp({ scenario: 'empty' });
    await answerCallFrom(simulator, FIRST.number);
    await answerCallFrom(simulator, SECOND.number);
  });

  test('a third call is shown with both', async () => {
    await receiveCall(simulator, THIRD.number);

    expect(getHeading(THIRD.name)).toBeOnTheScreen();
    expect(getBanner(SECOND, 'Active')).toBeOnTheScreen();
    expect(getBanner(FIRST, 'On hold')).toBeOnTheScreen();
  });

  test('declining a third call leaves both', async () => {
    await receiveCall(simulator, THIRD.number);

    await pressButton('Decline');

    expect(getCallStates(simulator)).toEqual(['holding', 'active']);
  });

  test('the call that ends last is the one shown as ended', async () => {
    await pressButton('End call');
    await pressButton('End call');
    expect(getHeading(FIRST.name)).toBeOnTheScreen();
  });

  test('Merge is disabled if the carrier lacks it', async () => {
    await actAndSettle(() =>
      simulator.setCarrierCapabilities({ canMerge: false }),
    );
    expect(getButton('Merge')).toBeDisabled();
  });

  describe('after Merge', () => {
    beforeEach(() => pressButton('Merge'));

    test('the conference lists its participants', () => {
      expect(getHeading('Conference call')).toBeOnTheScreen();
      expect(screen.getByText(FIRST.name)).toBeOnTheScreen();
      expect(screen.getByText(SECOND.name)).toBeOnTheScreen();
    });

    test('hanging up on one participant leaves a call with the other', async () => {
      await pressButton(`Hang up on ${SECOND.name}`);
      expect(getHeading(FIRST.name)).toBeOnTheScreen();
      expect(getCallStates(simulator)).toEqual(['active']);
    });

    test('talking privately with one participant holds the other', async () => {
      await pressButton(`Talk privately with ${FIRST.name}`);
      expect(getHeading(FIRST.name)).toBeOnTheScreen();
      expect(getBanner(SECOND, 'On hold')).toBeOnTheScreen();
    });

    test('End call ends the whole conference', async () => {
      await pressButton('End call');
      expect(simulator.getCalls()).toEqual([]);
      expect(getHeading('Conference call')).toBeOnTheScreen();
    });
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  performAccessibilityAction,
  pressButton,
  pressKeys,
} from '../../../test/appActions';
import { longPressButton, renderKeypad } from '../../../test/callActions';
import { actAndSettle } from '../../../test/renderApp';
import {
  getButton,
  getNumberField,
  queryButton,
} from '../../../test/screenQueries';

const setText = text => enterText('Phone number', text);

const emitSelection = (start, end = start) =>
  fireEvent(getNumberField(), 'selectionChange', {
    nativeEvent: { selection: { start, end } },
  });

const selectText = (start, end) =>
  actAndSettle(() => emitSelection(start, end));

const performLabeledAction = (name, label) => {
  const button = getButton(name);
  const action = button.props.accessibilityActions.find(
    candidate => candidate.label === label,
  );
  return performAccessibilityAction(button, action.name);
};

let simulator;
beforeEach(async () => {
  simulator = await renderKeypad();
});

describe('the keys', () => {
  test('type a number that is formatted as it grows', async () => {
    await pressKeys('41555');
    expect(getNumberField()).toHaveDisplayValue('(415) 55');
  });

  test('each play their tone', async () => {
    await pressKeys('1*#');
    expect(simulator.getKeyFeedback()).toEqual(['1', '*', '#']);
  });

  test('type even if the tone fails', async () => {
    simulator.failMethod('telecom.playKeyFeedback');
    await pressKeys('5');
    expect(getNumberField()).toHaveDisplayValue('5');
  });

  test('replace the soft keyboard', () => {
    expect(getNumberField()).toHaveProp('showSoftInputOnFocus', false);
  });
});

describe.each([
  ['0', 'Type plus', '55+'],
  ['Star', 'Add a pause', '55,'],
  ['Pound', 'Add a wait', '55;'],
  ['1', 'Type 1', '(551)'],
  ['Backspace', 'Clear number', ''],
])('after "55", %s', (name, label, expected) => {
  beforeEach(() => setText('55'));

  test(`gives "${expected}" on a long press`, async () => {
    await longPressButton(name);
    expect(getNumberField()).toHaveDisplayValue(expected);
  });

  test(`has the accessibility action "${label}"`, async () => {
    await performLabeledAction(name, label);
    expect(getNumberField()).toHaveDisplayValue(expected);
  });
});

test('1 has the accessibility action "Call voicemail" while the field is empty', async () => {
  await performLabeledAction('1', 'Call voicemail');
  expect(simulator.getPlacedCalls()).toEqual([
    { isVoicemail: true, simSlot: 0 },
  ]);
});

describe('editing "(415) 555-0132"', () => {
  beforeEach(() => setText('4155550132'));

  test('keys type at the cursor', async () => {
    await selectText(0);
    await pressKeys('*67');
    expect(getNumberField()).toHaveDisplayValue('*674155550132');
  });

  test('Backspace deletes the digit before the cursor', async () => {
    await selectText(3);
    await pressButton('Backspace');
    await pressKeys('2');
    expect(getNumberField()).toHaveDisplayValue('(425) 555-0132');
  });

  test('a key replaces the selection', async () => {
    await selectText(10, 14);
    await pressKeys('9');
    expect(getNumberField()).toHaveDisplayValue('(415) 555-9');
  });

  test('deleting a separator deletes the digit before it', async () => {
    await selectText(10);
    await setText('(415) 5550132');
    expect(getNumberField()).toHaveDisplayValue('(415) 550-132');
  });

  test('pasting the same number over it keeps it', async () => {
    await selectText(0, 14);
    await setText('415-555-0132');
    expect(getNumberField()).toHaveDisplayValue('(415) 555-0132');
  });

  test('pasting words into it changes nothing and says why', async () => {
    await selectText(10);
    await setText('(415) 555-hello0132');
    expect(getNumberField()).toHaveDisplayValue('(415) 555-0132');
    expect(screen.getByText(/has no phone number/)).toBeOnTheScreen();
  });

  test('pasting an extension after it adds a pause', async () => {
    await setText('(415) 555-0132 x12');
    expect(getNumberField()).toHaveDisplayValue('4155550132,12');
  });

  test('pasting too much changes nothing and says why', async () => {
    await setText('1'.repeat(101));
    expect(getNumberField()).toHaveDisplayValue('(415) 555-0132');
    expect(screen.getByText(/too long to dial/)).toBeOnTheScreen();
  });
});

test('a labeled number pasted after a prefix keeps the prefix', async () => {
  await setText('*67');
  await setText('*67Mobile: 415-555-0132');
  expect(getNumberField()).toHaveDisplayValue('*674155550132');
});

describe('Android’s selection events', () => {
  test('leave the cursor at the end of a pasted number once it is formatted', async () => {
    fireEvent.changeText(getNumberField(), '415555013');
    emitSelection(9);
    await pressKeys('2');
    expect(getNumberField()).toHaveDisplayValue('(415) 555-0132');
  });

  test('do not reorder digits when they lag behind the keys', async () => {
    fireEvent.press(getButton('4'));
    fireEvent.press(getButton('1'));
    emitSelection(1);
    await pressKeys('5');
    expect(getNumberField()).toHaveDisplayValue('(415)');
  });
});

describe('Add to contacts', () => {
  test('opens the system’s editor with the number', async () => {
    await setText('646 555 0119');
    await pressButton(/Add to contacts/);
    expect(simulator.getOpenedScreens()).toEqual([
      { name: 'contactEditor', contactId: null, number: '6465550119' },
    ]);
  });

  test('is not offered for a service code', async () => {
    await setText('*123#');
    expect(queryButton(/Add to contacts/)).toBeNull();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { actAndSettle } from '../../test/renderApp';

export const pressByRole = (role, name) =>
  actAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));

export const openTab = name => pressByRole('tab', new RegExp(`^${name}`));

export const enterText = (label, text) =>
  actAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const receiveCall = (simulator, number) =>
  actAndSettle(() => simulator.receiveCall({ number }));

export const getCallStates = simulator =>
  simulator.getCalls().map(call => call.state);

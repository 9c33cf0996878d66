import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../App';
import { createPhone } from './createPhone';

// Longer than the animations and the call log's delay; shorter than an outgoing call takes to connect.
const SETTLE_MS = 600;

/** Runs `action`, then lets promises, animations and short timers finish. Needs Jest's fake timers. */
export const actAndSettle = async (action = () => {}) => {
  let result;
  await act(async () => {
    result = action();
  });
  // Each render can start more work, such as a sync or a navigation.
  for (let step = 0; step < 3; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS / 3));
  }
  return result;
};

/** Launches the whole app on `simulator`, ending any earlier launch. */
export const launchApp = async simulator => {
  render(<App services={{ ...simulator.createServices(), Gradient: View }} />);
  await actAndSettle();
};

/**
 * Creates a simulated phone, lets `prepare(simulator)` change it, and launches
 * the app. Resolves to the simulator.
 */
export const renderApp = async ({ scenario = 'onboarded', prepare } = {}) => {
  const simulator = await createPhone(scenario);
  await prepare?.(simulator);
  await launchApp(simulator);
  return simulator;
};

import { startSimulator, UNKNOWN_NUMBER } from '../testing/startSimulator';
import { createAppLauncher } from './appLauncher';

const startLauncher = async options => {
  const { simulator } = await startSimulator(options);
  const mountApp = jest.fn(() => jest.fn());
  return { simulator, mountApp, ...createAppLauncher(simulator, mountApp) };
};

beforeEach(() => jest.useFakeTimers());

test('a ringing call opens a closed app', async () => {
  const { simulator, mountApp } = await startLauncher();
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  expect(mountApp).toHaveBeenCalledTimes(1);
});

test('a rejected call leaves the app closed', async () => {
  const { simulator, getAppState } = await startLauncher({ profile: 'focus' });
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  expect(getAppState()).toBe('closed');
});

test('an app that a call opened leaves the screen with that call', async () => {
  const { simulator, getAppState } = await startLauncher();
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  simulator.endAllCalls();
  expect(getAppState()).toBe('background');
});

test('an app that was open stays on screen after a call', async () => {
  const { simulator, openApp, getAppState } = await startLauncher();
  openApp();
  await simulator.receiveCall({ number: UNKNOWN_NUMBER });
  simulator.endAllCalls();
  expect(getAppState()).toBe('foreground');
});

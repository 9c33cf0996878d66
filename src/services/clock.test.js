import { systemClock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: 1000 }));

test('now returns epoch milliseconds', () => {
  expect(systemClock.now()).toBe(1000);
});

test('a timer fires after its delay', () => {
  const callback = jest.fn();
  systemClock.setTimer(callback, 500);
  jest.advanceTimersByTime(499);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a canceled timer never fires', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.setTimer(callback, 500);
  cancelTimer();
  jest.runAllTimers();
  expect(callback).not.toHaveBeenCalled();
});

import { createClock } from './createClock';

beforeEach(() => jest.useFakeTimers());

test('the clock runs from its start time', () => {
  const clock = createClock(1000);
  jest.advanceTimersByTime(250);
  expect(clock.now()).toBe(1250);
});

test('advancing fires due timers in order, each at its own time', () => {
  const clock = createClock(0);
  const firedAt = [];
  [300, 100, 900].forEach(delayMs =>
    clock.setTimer(() => firedAt.push(clock.now()), delayMs),
  );
  clock.advance(500);
  expect(firedAt).toEqual([100, 300]);
});

test('a pending timer fires once, after its remaining delay', () => {
  const clock = createClock(0);
  const callback = jest.fn();
  clock.setTimer(callback, 1000);
  clock.advance(900);
  jest.advanceTimersByTime(100);
  expect(callback).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1000);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('setting the clock back does not postpone a timer', () => {
  const clock = createClock(60_000);
  const callback = jest.fn();
  clock.setTimer(callback, 1000);
  clock.advance(-30_000);
  jest.advanceTimersByTime(1000);
  expect(callback).toHaveBeenCalled();
});

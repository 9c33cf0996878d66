// setTimeout treats a longer delay as 0.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Real time plus an offset. `startTime` is epoch milliseconds, a Date or an ISO string. */
export const createClock = (startTime = Date.now()) => {
  let offsetMs = new Date(startTime).getTime() - Date.now();
  const timers = new Set();

  const now = () => Date.now() + offsetMs;

  const setTime = time => {
    offsetMs = time - Date.now();
  };

  const cancelTimer = timer => {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  };

  const fireTimer = timer => {
    cancelTimer(timer);
    timer.callback();
  };

  const scheduleTimer = timer => {
    clearTimeout(timer.timeoutId);
    timer.timeoutId = setTimeout(
      () => (now() >= timer.dueAt ? fireTimer(timer) : scheduleTimer(timer)),
      Math.min(Math.max(timer.dueAt - now(), 0), MAX_TIMEOUT_MS),
    );
  };

  const setTimer = (callback, delayMs) => {
    const timer = { callback, dueAt: now() + delayMs };
    timers.add(timer);
    scheduleTimer(timer);
    return () => cancelTimer(timer);
  };

  const findFirstTimerDueBy = time =>
    [...timers]
      .filter(timer => timer.dueAt <= time)
      .sort((first, second) => first.dueAt - second.dueAt)[0];

  /** Fires the timers that fall due, in order and each at its own time. */
  const advance = durationMs => {
    const targetTime = now() + durationMs;
    if (durationMs < 0) {
      // Timers are monotonic: setting the clock back does not postpone them.
      timers.forEach(timer => {
        timer.dueAt += durationMs;
      });
    }
    let dueTimer = findFirstTimerDueBy(targetTime);
    while (dueTimer) {
      setTime(dueTimer.dueAt);
      fireTimer(dueTimer);
      dueTimer = findFirstTimerDueBy(targetTime);
    }
    setTime(targetTime);
    timers.forEach(scheduleTimer);
  };

  return { now, setTimer, advance };
};

export const systemClock = {
  now: () => Date.now(),
  setTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

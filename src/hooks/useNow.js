import { useEffect, useReducer } from 'react';
import { MINUTE_MS } from '../constants/limits';
import { useClock, useDeviceStore } from '../store/StoreProvider';

/** Renders the component again once the clock reaches `timestamp`, unless it is null. */
export const useRenderAt = timestamp => {
  const clock = useClock();
  const [renderCount, forceRender] = useReducer(count => count + 1, 0);

  useEffect(
    () =>
      timestamp === null
        ? undefined
        : clock.setTimer(forceRender, timestamp - clock.now()),
    // A timer can fire early; renderCount then sets it again.
    [clock, timestamp, renderCount],
  );
};

/** Returns the time, and renders again at each multiple of `intervalMs` and on resume. */
export const useNow = (intervalMs = MINUTE_MS) => {
  const now = useClock().now();
  useDeviceStore(state => state.refreshCount);
  useRenderAt(now - (now % intervalMs) + intervalMs);
  return now;
};

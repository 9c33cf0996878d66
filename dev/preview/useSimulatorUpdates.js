import { useEffect, useReducer } from 'react';

const CLOCK_REFRESH_MS = 10_000;

/** Renders the component again when the simulator changes, and as its clock runs. */
export const useSimulatorUpdates = simulator => {
  const [, forceRender] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const unsubscribe = simulator.subscribe(() => forceRender());
    const intervalId = setInterval(forceRender, CLOCK_REFRESH_MS);
    forceRender();
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [simulator]);
};

import { actAndSettle } from './renderApp';

/**
 * Adds the delays and stray events of a real phone. Call it before the launch.
 * `emit` delivers an event that the phone did not send. `delayResults` withholds
 * a method's results until the function that it returns is called. After
 * `pauseTimers` no new timer fires, as in a paused activity.
 */
const interceptBridge = simulator => {
  const { createServices } = simulator;
  const listeners = {};
  const delays = {};
  let isPaused = false;

  const addDelay =
    (method, name) =>
    async (...args) => {
      const result = await method(...args);
      await delays[name];
      return result;
    };

  simulator.createServices = () => {
    const { telecom, clock, ...services } = createServices();
    const delayedMethods = Object.entries(telecom).map(([name, method]) => [
      name,
      addDelay(method, name),
    ]);
    return {
      ...services,
      telecom: {
        ...Object.fromEntries(delayedMethods),
        addListener: (eventName, listener) => {
          listeners[eventName] = listener;
          return telecom.addListener(eventName, listener);
        },
      },
      clock: {
        now: clock.now,
        setTimer: (...args) => (isPaused ? () => {} : clock.setTimer(...args)),
      },
    };
  };

  return {
    emit: (eventName, payload) =>
      actAndSettle(() => listeners[eventName](payload)),
    delayResults: name => {
      let release;
      delays[name] = new Promise(resolve => {
        release = resolve;
      });
      return () => actAndSettle(release);
    },
    pauseTimers: () => {
      isPaused = true;
    },
  };
};

/** Runs `renderScreen`, such as `renderApp`, on an empty phone with `interceptBridge`. */
export const renderWithBridge = async renderScreen => {
  let bridge;
  const simulator = await renderScreen({
    scenario: 'empty',
    prepare: phone => {
      bridge = interceptBridge(phone);
    },
  });
  return { simulator, bridge };
};

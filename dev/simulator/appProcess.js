import { mapValues } from 'es-toolkit/object';

const SUBSCRIPTION_METHODS = ['addListener', 'addForegroundListener'];

const createPendingPromise = () => new Promise(() => {});

/**
 * Connects one launch of the app to the device's services. After `kill`, its
 * listeners and timers are gone, and its calls neither settle nor take effect.
 */
export const createAppProcess = ({ device, deviceServices, faults }) => {
  let isAlive = true;
  const disposers = new Set();

  const trackDisposer = dispose => {
    const disposeOnce = () => {
      if (disposers.delete(disposeOnce)) {
        dispose();
      }
    };
    disposers.add(disposeOnce);
    if (!isAlive) {
      disposeOnce();
    }
    return disposeOnce;
  };

  const setTimer = (callback, delayMs) => {
    const cancel = trackDisposer(
      device.clock.setTimer(() => {
        cancel();
        callback();
      }, delayMs),
    );
    return cancel;
  };

  const wrapSubscription =
    method =>
    (...args) => ({ remove: trackDisposer(method(...args).remove) });

  const wrapCall =
    (method, qualifiedName) =>
    async (...args) => {
      // The bridge is asynchronous: no event reaches the app during its own call.
      await Promise.resolve();
      if (!isAlive || faults.isStalled(qualifiedName)) {
        return createPendingPromise();
      }
      try {
        faults.throwIfFailing(qualifiedName);
        return await method(...args);
      } finally {
        device.notifyChange();
        if (!isAlive) {
          await createPendingPromise();
        }
      }
    };

  const wrapService = (service, serviceName) =>
    mapValues(service, (method, methodName) =>
      SUBSCRIPTION_METHODS.includes(methodName)
        ? wrapSubscription(method)
        : wrapCall(method, `${serviceName}.${methodName}`),
    );

  return {
    services: {
      ...mapValues(deviceServices, wrapService),
      clock: { now: device.clock.now, setTimer },
    },
    kill: () => {
      isAlive = false;
      disposers.forEach(dispose => dispose());
    },
  };
};

/** Returns the names of the methods that return a promise, such as 'storage.setMany'. */
export const listAsyncMethods = deviceServices =>
  Object.entries(deviceServices).flatMap(([serviceName, service]) =>
    Object.keys(service)
      .filter(methodName => !SUBSCRIPTION_METHODS.includes(methodName))
      .map(methodName => `${serviceName}.${methodName}`),
  );

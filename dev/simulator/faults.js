import { createServiceError } from '../device/serviceError';

/** Injected failures, by a method's qualified name, such as 'storage.setMany'. */
export const createFaults = (device, methodNames) => {
  const faultsByMethod = new Map();

  const setFault = (name, fault) => {
    if (!methodNames.includes(name)) {
      throw new Error(`No service method is named "${name}".`);
    }
    faultsByMethod.set(name, fault);
    device.notifyChange();
  };

  const failMethod = (name, { isOnce = false, code = 'simulated' } = {}) =>
    setFault(name, { isOnce, code });

  const stallMethod = name => setFault(name, { isStalled: true });

  const restoreMethod = name => {
    faultsByMethod.delete(name);
    device.notifyChange();
  };

  const throwIfFailing = name => {
    const fault = faultsByMethod.get(name);
    if (!fault) {
      return;
    }
    if (fault.isOnce) {
      faultsByMethod.delete(name);
    }
    throw createServiceError(fault.code, `Simulated failure of ${name}.`);
  };

  return {
    throwIfFailing,
    isStalled: name => faultsByMethod.get(name)?.isStalled === true,
    controls: {
      failMethod,
      stallMethod,
      restoreMethod,
      getFailingMethods: () => [...faultsByMethod.keys()],
      getMethodNames: () => methodNames,
    },
  };
};

const WRITE_METHODS = {
  storage: ['setMany', 'clear'],
  telecom: [
    'writePolicy',
    'writeTagTable',
    'deleteSnapshot',
    'acknowledgeScreeningEvents',
    'clearNativeData',
  ],
};

export const FAULTS = [
  'failureBefore',
  'failureAfter',
  'deathBefore',
  'deathAfter',
];

/** Gives each storage or bridge write of a process the next outcome: one of `FAULTS`, or 'success'. */
export const createFaultInjector = simulator => {
  const injector = {
    outcomes: [],
    isProcessAlive: false,
    /** A bridge write of this process took effect and reported a failure. */
    hasMisreportedWrite: false,
  };

  injector.killProcess = () => {
    injector.isProcessAlive = false;
    simulator.disconnectApp();
    return new Promise(() => {});
  };

  const wrapWrite =
    (write, isTransaction) =>
    async (...args) => {
      const outcome = injector.outcomes.shift();
      if (outcome === 'deathBefore') {
        return injector.killProcess();
      }
      // A transaction that reports a failure has no effect.
      if (
        outcome === 'failureBefore' ||
        (outcome === 'failureAfter' && isTransaction)
      ) {
        throw new Error('Injected failure before the write');
      }
      await write(...args);
      if (outcome === 'failureAfter') {
        injector.hasMisreportedWrite = true;
        throw new Error('Injected failure after the write');
      }
      return outcome === 'deathAfter' ? injector.killProcess() : undefined;
    };

  injector.attachToProcess = services => {
    injector.isProcessAlive = true;
    injector.hasMisreportedWrite = false;
    for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
      const service = services[serviceName];
      for (const name of methodNames) {
        service[name] = wrapWrite(service[name], serviceName === 'storage');
      }
    }
  };

  return injector;
};

import fc from 'fast-check';
import { createPhone } from '../../test/createPhone';
import { flushPromises } from '../../test/launchStores';
import { APP_ACTIONS, DEVICE_ACTIONS } from './faultModel/actions';
import { createFaultInjector } from './faultModel/faultInjector';
import { createModel, NUMBERS } from './faultModel/model';
import { stepSequences } from './faultModel/steps';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 300);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 200;

const launchWithoutFaults = async run => {
  run.injector.outcomes = [];
  await DEVICE_ACTIONS.restartApp(run);
  const { screeningEvents, isSnapshotInvalid } = run.app.getData();
  run.model.verifyEvents(screeningEvents);
  expect(run.simulator.getJournal()).toEqual([]);
  expect(isSnapshotInvalid).toBe(false);
};

const runSteps = async steps => {
  const simulator = await createPhone();
  const injector = createFaultInjector(simulator);
  const run = { simulator, injector, model: createModel(), app: null };

  for (const step of steps) {
    if (step.action in APP_ACTIONS && !injector.isProcessAlive) {
      await launchWithoutFaults(run);
    }
    injector.outcomes = [...step.outcomes];
    await (APP_ACTIONS[step.action] ?? DEVICE_ACTIONS[step.action])(run, step);
    await flushPromises();
  }

  await launchWithoutFaults(run);
  for (const number of NUMBERS) {
    await DEVICE_ACTIONS.receiveCall(run, { number });
  }
};

test(
  'after any write faults, the next launch has every confirmed change and event once, and screens as it shows',
  () =>
    fc.assert(fc.asyncProperty(stepSequences, runSteps), {
      seed: SEED,
      numRuns: RUN_COUNT,
    }),
  TIMEOUT_MS,
);

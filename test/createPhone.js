import { createSimulator } from '../dev/createSimulator';

/** A Wednesday, 9:00 AM in the tests' time zone. */
export const START_TIME = '2027-01-13T09:00:00-08:00';

/** Creates a simulated phone on Jest's fake timers. */
export const createPhone = (scenario = 'empty') => {
  jest.useFakeTimers();
  return createSimulator({ scenario, startTime: START_TIME });
};

import { buildPolicy } from '../../src/screening/snapshot';
import { DEFAULT_DATA } from '../../src/store/persistence/collections';
import { createSimulator } from '../createSimulator';

export const WHITELISTED_NUMBER = '+14155550132';
export const BLACKLISTED_NUMBER = '+12125550177';
export const UNKNOWN_NUMBER = '+16465550119';

/** Starts the `onboarded` scenario with an empty call log, for tests of the fakes themselves. */
export const startSimulator = async ({
  profile = 'available',
  settings,
} = {}) => {
  const simulator = await createSimulator({
    scenario: 'onboarded',
    startTime: '2027-01-11T17:00:00.000Z',
  });
  const services = simulator.createServices();
  const data = {
    ...DEFAULT_DATA,
    profile: [{ profile, chosenAt: 0, endsAt: null }],
    settings: { ...DEFAULT_DATA.settings, ...settings },
  };
  simulator.setCallLog([]);
  await services.telecom.writePolicy(JSON.stringify(buildPolicy(data, 'US')));

  /** Returns an array that collects the payloads of one bridge event. */
  const recordEvents = eventName => {
    const payloads = [];
    services.telecom.addListener(eventName, payload => payloads.push(payload));
    return payloads;
  };

  return { simulator, recordEvents, ...services };
};

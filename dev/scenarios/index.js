import { mapPermissions } from '../device/createDevice';
import { generateCallHistory } from './generateCallHistory';
import { generateContacts, generateTags } from './generateContacts';
import { SAMPLE_CONTACTS, SAMPLE_TAGS_BY_CONTACT_ID } from './people';

const LARGE_COUNT = 10_000;
const LARGE_TAGGED_COUNT = 100;

const generateSampleHistory = endTime =>
  generateCallHistory({
    contacts: SAMPLE_CONTACTS,
    tagsByContactId: SAMPLE_TAGS_BY_CONTACT_ID,
    count: 56,
    dayCount: 7,
    endTime,
    seed: 7,
  });

const createUnconfiguredPhone = now => ({
  deviceState: {
    contacts: SAMPLE_CONTACTS,
    permissions: mapPermissions(false),
    isDefaultDialer: false,
  },
  callLog: generateSampleHistory(now).callLog.filter(entry => !entry.isBlocked),
});

const createOnboardedPhone = (contacts, tagsByContactId, history) => ({
  deviceState: { contacts },
  callLog: history.callLog,
  appData: {
    settings: { onboardingDone: true },
    tagsByContactId,
    screeningEvents: history.screeningEvents,
  },
});

const createLargePhone = now => {
  const generatedContacts = generateContacts({
    count: LARGE_COUNT - SAMPLE_CONTACTS.length,
  });
  const contacts = [...SAMPLE_CONTACTS, ...generatedContacts];
  const tagsByContactId = {
    ...SAMPLE_TAGS_BY_CONTACT_ID,
    ...generateTags(generatedContacts, LARGE_TAGGED_COUNT),
  };
  const history = generateCallHistory({
    contacts,
    tagsByContactId,
    count: LARGE_COUNT,
    endTime: now,
  });
  return createOnboardedPhone(contacts, tagsByContactId, history);
};

export const DEFAULT_SCENARIO = 'first-launch';

/** Each `create(now)` returns `{ deviceState, callLog, appData? }`. */
export const SCENARIOS = {
  'first-launch': { title: 'First launch', create: createUnconfiguredPhone },
  onboarded: {
    title: 'Set up, a week of calls',
    create: now =>
      createOnboardedPhone(
        SAMPLE_CONTACTS,
        SAMPLE_TAGS_BY_CONTACT_ID,
        generateSampleHistory(now),
      ),
  },
  empty: {
    title: 'No contacts or calls',
    create: () =>
      createOnboardedPhone([], {}, { callLog: [], screeningEvents: [] }),
  },
  limited: {
    title: 'Setup skipped',
    create: now => ({
      ...createUnconfiguredPhone(now),
      appData: { settings: { onboardingSkipped: true } },
    }),
  },
  large: { title: '10,000 contacts and calls', create: createLargePhone },
};

export const createScenario = (name, now) => {
  if (!Object.hasOwn(SCENARIOS, name)) {
    const names = Object.keys(SCENARIOS).join(', ');
    throw new Error(`Unknown scenario "${name}". Expected one of: ${names}.`);
  }
  return SCENARIOS[name].create(now);
};

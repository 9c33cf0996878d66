import { createRandom } from '../../dev/scenarios/random';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/limits';
import { PROFILE_IDS, TAGS } from '../../src/screening/profiles';
import { normalizeNumber } from '../../src/utils/phoneNumber';
import { createNumberSource } from './randomNumbers';
import {
  createCallStep,
  createEmergencyCallStep,
  createPolicyStep,
  createTagTableStep,
  createTimeZoneStep,
} from './steps';

const SEED = 20250113;
const SCENARIO_COUNT = 200;
const CALLS_PER_SCENARIO = 50;

// Each zone with an instant near which its scenarios run, mostly a change of
// offset. They lie in the past, where the JDK's and Node's zone data agree.
const ZONE_INSTANTS = [
  ['America/Los_Angeles', '2025-03-09T10:00:00Z'],
  ['America/Los_Angeles', '2025-11-02T09:00:00Z'],
  ['Europe/London', '2025-03-30T01:00:00Z'],
  ['Europe/Berlin', '2025-10-26T01:00:00Z'],
  ['America/Santiago', '2025-04-06T03:00:00Z'],
  ['America/Santiago', '2025-09-07T04:00:00Z'],
  ['America/Nuuk', '2025-03-30T01:00:00Z'],
  ['Australia/Lord_Howe', '2025-04-05T15:00:00Z'],
  ['Australia/Lord_Howe', '2025-10-04T15:30:00Z'],
  ['Asia/Kathmandu', '2025-06-18T18:15:00Z'],
  ['Pacific/Kiritimati', '2024-12-31T10:00:00Z'],
  ['UTC', '2024-02-29T00:00:00Z'],
];

// Second deliveries, the limit of the bypass window, and a clock moved back.
const CALL_INTERVALS_MS = [
  0,
  50,
  2000,
  30000,
  60000,
  120000,
  180000,
  180001,
  -100000,
  15 * MINUTE_MS,
  30 * MINUTE_MS,
  HOUR_MS,
];

const createList = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index));

// Half of the boundaries lie between 0:00 and 4:00, where offsets change.
const pickMinuteOfDay = random =>
  15 * random.nextInteger(random.pickItem([16, 96]));

const pickRule = random => ({
  profile: random.pickItem(PROFILE_IDS),
  days: [0, 1, 2, 3, 4, 5, 6].filter(() => random.nextBoolean(0.6)),
  startMinute: pickMinuteOfDay(random),
  endMinute: pickMinuteOfDay(random),
  isEnabled: random.nextBoolean(0.9),
});

const pickChoices = (random, now) => {
  const choiceCount = 1 + random.nextInteger(3);
  const interval = random.pickItem([MINUTE_MS, HOUR_MS, 24 * HOUR_MS]);
  return createList(choiceCount, index => ({
    profile: random.pickItem(PROFILE_IDS),
    chosenAt: now - (index + 1) * interval,
    endsAt:
      index < choiceCount - 1 && random.nextBoolean(0.7)
        ? now + (random.nextInteger(12) - 2) * 15 * MINUTE_MS
        : null,
  }));
};

const pickPolicyStep = (random, { regionCode }, now) =>
  createPolicyStep({
    regionCode,
    choices: pickChoices(random, now),
    rules: createList(random.nextInteger(5), () => pickRule(random)),
    emergencyBypass: random.nextBoolean(0.7),
  });

const pickTagTableStep = (random, { regionCode, pickNumber }) =>
  createTagTableStep({
    regionCode,
    contacts: createList(random.nextInteger(5), index => ({
      id: String(index),
      tag: random.pickItem([...TAGS, 'none']),
      numbers: createList(random.nextInteger(3), () => pickNumber() ?? ''),
    })),
    numberTags: Object.fromEntries(
      createList(random.nextInteger(3), () => [
        normalizeNumber(pickNumber(), regionCode),
        random.pickItem(TAGS),
      ]),
    ),
  });

const pickSteps = random => {
  const numberSource = createNumberSource(random);
  const [timeZone, instant] = random.pickItem(ZONE_INSTANTS);
  let now = Date.parse(instant) - random.nextInteger(6) * HOUR_MS;
  let number = numberSource.pickNumber();

  const steps = [
    createTimeZoneStep(timeZone),
    pickPolicyStep(random, numberSource, now),
    pickTagTableStep(random, numberSource),
  ];
  const addStepWithProbability = (probability, createStep) => {
    if (random.nextBoolean(probability)) {
      steps.push(createStep());
    }
  };

  for (let index = 0; index < CALLS_PER_SCENARIO; index += 1) {
    addStepWithProbability(0.08, () =>
      pickPolicyStep(random, numberSource, now),
    );
    addStepWithProbability(0.04, () => pickTagTableStep(random, numberSource));
    addStepWithProbability(0.01, () => createEmergencyCallStep(now));
    addStepWithProbability(0.1, () => ({ type: 'restartProcess' }));
    addStepWithProbability(0.02, () =>
      createTimeZoneStep(random.pickItem(ZONE_INSTANTS)[0]),
    );
    now += random.pickItem(CALL_INTERVALS_MS);
    number = random.nextBoolean(0.3) ? number : numberSource.pickNumber();
    const simSlot = random.pickItem([null, 0, 1]);
    steps.push(createCallStep({ number, createdAt: now, simSlot }));
  }
  return steps;
};

/** @returns {Scenario[]} The same 10,000 calls on every run, without expected values. */
export const createRandomScenarios = () => {
  const random = createRandom(SEED);
  return createList(SCENARIO_COUNT, index => ({
    name: `random scenario ${index}`,
    steps: pickSteps(random),
  }));
};

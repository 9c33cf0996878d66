import { buildContactRecords } from '../../dev/scenarios/buildContactRecords';
import { getNormalizedNumbers } from '../../src/screening/contactRecords';
import { buildPolicy, buildTagTable } from '../../src/screening/snapshot';

/**
 * A scenario is plain JSON that both screening engines replay: replay.js for
 * JavaScript and ScenarioTest.kt for Kotlin. A step names an engine method and
 * carries its arguments.
 *
 * @typedef {{name: string, steps: {type: string}[]}} Scenario
 */

const EMERGENCY_NUMBERS = ['112', '911'];

export const createTimeZoneStep = timeZone => ({
  type: 'setTimeZone',
  timeZone,
});

export const createEmergencyCallStep = atMillis => ({
  type: 'recordEmergencyCall',
  atMillis,
});

export const createPolicyStep = ({
  choices,
  rules = [],
  regionCode = 'US',
  emergencyBypass = false,
}) => {
  const data = {
    profile: choices,
    schedule: rules.map(rule => ({ isEnabled: true, ...rule })),
    settings: { emergencyBypass, notifyOnReject: true },
  };
  return {
    type: 'writePolicy',
    json: JSON.stringify(buildPolicy(data, regionCode)),
  };
};

/** `contacts` are `{ id, tag, numbers }` with raw numbers; `numberTags` maps normalized numbers to tags. */
export const createTagTableStep = ({
  contacts = [],
  numberTags = {},
  regionCode = 'US',
}) => {
  const records = buildContactRecords(
    contacts.map(({ id, numbers }) => ({
      id,
      displayName: '',
      numbers: numbers.map(raw => ({ raw, label: '' })),
    })),
    regionCode,
  );
  const tagsById = new Map(contacts.map(({ id, tag }) => [id, tag]));
  const data = {
    addressBook: { contacts: records },
    contactTags: Object.fromEntries(
      records
        .filter(({ id }) => tagsById.get(id) !== 'none')
        .map(record => [
          record.id,
          {
            tag: tagsById.get(record.id),
            numbers: getNormalizedNumbers(record),
          },
        ]),
    ),
    numberTags: Object.fromEntries(
      Object.entries(numberTags).map(([number, tag]) => [number, { tag }]),
    ),
  };
  return { type: 'writeTagTable', json: JSON.stringify(buildTagTable(data)) };
};

/** `expected` has some or all fields of an outcome, which replay.js defines. */
export const createCallStep = (
  { number, createdAt, simSlot = null },
  expected,
) => ({
  type: 'screenCall',
  call: {
    number,
    createdAt,
    simSlot,
    isEmergencyNumber: EMERGENCY_NUMBERS.includes(number),
  },
  expected,
});

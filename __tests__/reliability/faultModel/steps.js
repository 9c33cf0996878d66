import fc from 'fast-check';
import { PROFILE_IDS } from '../../../src/screening/profiles';
import { FAULTS } from './faultInjector';
import { NUMBERS, RULE_IDS } from './model';

const number = fc.constantFrom(...NUMBERS);
const tag = fc.constantFrom('whitelist', 'blacklist', 'untagged');
const profile = fc.constantFrom(...PROFILE_IDS);
const ruleId = fc.constantFrom(...RULE_IDS);
const settingName = fc.constantFrom('emergencyBypass', 'notifyOnReject');

// The outcomes of the step's writes in order, rollbacks and follow-up writes included.
const outcomes = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.constant('success') },
    { weight: 2, arbitrary: fc.constant('failureBefore') },
    { weight: 3, arbitrary: fc.constantFrom(...FAULTS) },
  ),
  { maxLength: 5 },
);

const defineStep = (weight, action, fields = {}) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), ...fields, outcomes }),
});

/** Each step's `action` names a function in actions.js. */
export const stepSequences = fc.array(
  fc.oneof(
    defineStep(5, 'setTag', { number, tag }),
    defineStep(2, 'setTagDuringSync', { number, tag }),
    defineStep(5, 'chooseProfile', { profile }),
    defineStep(1, 'setProfileEnd'),
    defineStep(2, 'saveRule', { ruleId, profile }),
    defineStep(1, 'deleteRule', { ruleId }),
    defineStep(2, 'updateSetting', { settingName, value: fc.boolean() }),
    defineStep(3, 'syncContacts'),
    defineStep(1, 'deleteData'),
    defineStep(1, 'deleteDataDuringSync'),
    defineStep(1, 'finishOnboarding'),
    defineStep(1, 'resumeApp'),
    defineStep(2, 'saveDeviceContact', { number }),
    defineStep(2, 'changeContactIds'),
    defineStep(5, 'receiveCall', { number: fc.option(number) }),
    defineStep(2, 'advanceClock', { minutes: fc.constantFrom(2, 240, 1500) }),
    defineStep(1, 'closeApp'),
    defineStep(3, 'restartApp'),
  ),
  { maxLength: 40, size: 'max' },
);

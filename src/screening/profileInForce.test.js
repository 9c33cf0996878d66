import { INITIAL_CHOICE } from './profileChoices';
import { findNextChange } from './profileInForce';

const MONDAY = 1;

/** Returns a time in the tests' zone (UTC-8), counted from Monday, 11 January 2027. */
const getTime = (hour, dayOffset = 0) =>
  Date.UTC(2027, 0, 11 + dayOffset, hour + 8);

const createRule = (profile, startHour, endHour) => ({
  profile,
  days: [MONDAY],
  startMinute: startHour * 60,
  endMinute: endHour * 60,
});

const createChoice = (profile, hour, endsAt = null) => ({
  profile,
  chosenAt: getTime(hour),
  endsAt,
});

test.each([
  { title: 'is null without a rule or an end time', expected: null },
  {
    title: 'is null when the only rule has the current profile',
    rules: [createRule('available', 13, 14)],
    expected: null,
  },
  {
    title: 'is the start of the next rule',
    rules: [createRule('focus', 18, 19), createRule('meeting', 13, 14)],
    expected: { at: getTime(13), profile: 'meeting' },
  },
  {
    title: 'is next week for a rule that has ended',
    rules: [createRule('focus', 8, 9)],
    expected: { at: getTime(8, 7), profile: 'focus' },
  },
  {
    title: 'is the end of an overnight rule',
    rules: [createRule('focus', 11, 7)],
    expected: { at: getTime(7, 1), profile: 'available' },
  },
  {
    title: 'skips the boundary between two rules with one profile',
    rules: [createRule('focus', 11, 13), createRule('focus', 13, 15)],
    expected: { at: getTime(15), profile: 'available' },
  },
  {
    title: 'is the end of a timed choice, into the rule then in force',
    choices: [createChoice('blockAll', 11, getTime(14)), INITIAL_CHOICE],
    rules: [createRule('meeting', 13, 15)],
    expected: { at: getTime(14), profile: 'meeting' },
  },
  {
    title: 'is the next occurrence of a rule that a choice overrides',
    choices: [createChoice('meeting', 11)],
    rules: [createRule('focus', 9, 17)],
    expected: { at: getTime(9, 7), profile: 'focus' },
  },
  {
    title: 'is the end of the emergency period',
    choices: [createChoice('blockAll', 8)],
    lastEmergencyCallAt: getTime(11),
    expected: { at: getTime(13) + 1, profile: 'blockAll' },
  },
])('at noon, the next change $title', ({ expected, ...inputs }) => {
  const defaults = {
    choices: [INITIAL_CHOICE],
    rules: [],
    lastEmergencyCallAt: null,
  };
  expect(findNextChange({ ...defaults, ...inputs }, getTime(12))).toEqual(
    expected,
  );
});

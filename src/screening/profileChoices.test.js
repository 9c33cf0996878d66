import {
  addChoice,
  getLiveChoices,
  INITIAL_CHOICE,
  setChoiceEnd,
} from './profileChoices';

const MEETING = { profile: 'meeting', chosenAt: 10, endsAt: null };
const FOCUS = { profile: 'focus', chosenAt: 20, endsAt: null };
const TIMED_FOCUS = { ...FOCUS, endsAt: 100 };

test.each([
  ['before its end', 99, [TIMED_FOCUS, MEETING]],
  ['at its end', 100, [MEETING]],
])('lists the live choices under a timed one %s', (_, now, expected) => {
  const choices = [TIMED_FOCUS, MEETING, INITIAL_CHOICE];
  expect(getLiveChoices(choices, now)).toEqual(expected);
});

test.each([
  ['keeps only the previous base choice', [FOCUS, MEETING], 50, [FOCUS]],
  ['keeps a timed choice', [TIMED_FOCUS, MEETING], 50, [TIMED_FOCUS, MEETING]],
  ['drops an ended choice', [TIMED_FOCUS, MEETING], 100, [MEETING]],
])('a new choice %s', (_, choices, now, expectedRest) => {
  expect(addChoice(choices, 'blockAll', now)).toEqual([
    { profile: 'blockAll', chosenAt: now, endsAt: null },
    ...expectedRest,
  ]);
});

test.each([
  {
    title: 'sets the end of the choice in force',
    args: [[FOCUS, MEETING], 100, 50],
    expected: [TIMED_FOCUS, MEETING],
  },
  {
    title: 'removes an end time',
    args: [[TIMED_FOCUS, MEETING], null, 50],
    expected: [FOCUS, MEETING],
  },
  {
    title: 'skips an ended choice, and falls back to Available',
    args: [[TIMED_FOCUS, MEETING], 300, 200],
    expected: [TIMED_FOCUS, { ...MEETING, endsAt: 300 }, INITIAL_CHOICE],
  },
])('setChoiceEnd $title', ({ args, expected }) => {
  expect(setChoiceEnd(...args)).toEqual(expected);
});

import { findOverlap } from './weekRanges';

const createRule = (id, [days, startHour, endHour], isEnabled = true) => ({
  id,
  days,
  startMinute: startHour * 60,
  endMinute: endHour * 60,
  isEnabled,
});

test.each([
  ['shared hours overlap', [[1], 9, 17], [[1], 16, 18], 1],
  ['adjacent hours do not overlap', [[1], 9, 17], [[1], 17, 18], undefined],
  ['other days do not overlap', [[1], 9, 17], [[2], 9, 17], undefined],
  ['an overnight rule reaches the next morning', [[1], 22, 7], [[2], 6, 8], 2],
  [
    'an overnight rule spares its own morning',
    [[1], 22, 7],
    [[1], 6, 8],
    undefined,
  ],
  ['Saturday night reaches Sunday', [[6], 22, 7], [[0], 6, 8], 0],
  [
    'an end at midnight spares the next day',
    [[1], 22, 0],
    [[2], 0, 24],
    undefined,
  ],
])('%s', (_, hours, otherHours, expectedDay) => {
  const overlap = findOverlap(createRule('a', hours), [
    createRule('b', otherHours),
  ]);
  expect(overlap?.day).toBe(expectedDay);
});

test('a rule does not overlap its stored version', () => {
  const rule = createRule('a', [[1], 9, 17]);
  expect(findOverlap(rule, [rule])).toBeNull();
});

test('a disabled rule overlaps nothing', () => {
  const hours = [[1], 9, 17];
  expect(
    findOverlap(createRule('a', hours), [createRule('b', hours, false)]),
  ).toBeNull();
});

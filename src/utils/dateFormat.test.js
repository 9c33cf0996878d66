import {
  createTimeFormat,
  formatDay,
  formatDuration,
  formatElapsedTime,
} from './dateFormat';

// Tests run in America/Los_Angeles, which has this offset in winter.
const parseTime = localTime => Date.parse(`${localTime}-08:00`);
const NOW = parseTime('2027-01-13T00:30');

test.each([
  ['2027-01-13T23:59', 'Today'],
  ['2027-01-12T23:59', 'Yesterday'],
  ['2027-01-14T00:00', 'Tomorrow'],
  ['2027-01-07T00:00', 'Thursday'],
  ['2027-01-19T23:59', 'Tuesday'],
  ['2027-01-06T23:59', 'Jan 6'],
  ['2027-01-20T00:00', 'Jan 20'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('on January 13, the day of %s is %j', (localTime, expected) => {
  expect(formatDay(parseTime(localTime), NOW)).toBe(expected);
});

test.each([
  ['2027-01-13T09:18', '9:18 AM'],
  ['2027-01-14T09:18', 'tomorrow, 9:18 AM'],
  ['2027-01-15T21:18', 'Friday, 9:18 PM'],
])('inside a sentence, %s is %j', (localTime, expected) => {
  const { formatInlineTime } = createTimeFormat('h:mm a');
  expect(formatInlineTime(parseTime(localTime), NOW)).toBe(expected);
});

test('formatDayAndTime names the day also when it is today', () => {
  const { formatDayAndTime } = createTimeFormat('HH:mm');
  expect(formatDayAndTime(NOW, NOW)).toBe('Today, 00:30');
});

test.each([
  [0, 'h:mm a', '12:00 AM'],
  [720, 'h:mm a', '12:00 PM'],
  [1439, 'HH:mm', '23:59'],
])('formats minute %d with %j as %j', (minute, pattern, expected) => {
  expect(createTimeFormat(pattern).formatMinuteOfDay(minute)).toBe(expected);
});

test.each([
  [0, '0 s'],
  [59, '59 s'],
  [252, '4 min 12 s'],
  [3900, '1 h 5 min'],
])('formats a duration of %d seconds as %j', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [3599, '59:59'],
  [3852, '1:04:12'],
])('formats %d elapsed seconds as %j', (seconds, expected) => {
  expect(formatElapsedTime(seconds)).toBe(expected);
});

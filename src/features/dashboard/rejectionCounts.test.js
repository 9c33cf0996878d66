import { countRejectionsByDay } from './rejectionCounts';

const countSingleEvent = (now, receivedAt, decision = 'rejected') =>
  countRejectionsByDay([{ receivedAt, decision }], Date.parse(now)).map(
    ({ count }) => count,
  );

const NOW = '2027-01-13T09:00:00-08:00';

test.each([
  [
    'local midnight is today',
    '2027-01-13T00:00:00-08:00',
    [0, 0, 0, 0, 0, 0, 1],
  ],
  [
    'the second before is yesterday',
    '2027-01-12T23:59:59-08:00',
    [0, 0, 0, 0, 0, 1, 0],
  ],
  [
    'six days ago is the first day',
    '2027-01-07T00:00:00-08:00',
    [1, 0, 0, 0, 0, 0, 0],
  ],
  [
    'seven days ago is not counted',
    '2027-01-06T23:59:59-08:00',
    [0, 0, 0, 0, 0, 0, 0],
  ],
])('%s', (_, receivedAt, expected) => {
  expect(countSingleEvent(NOW, receivedAt)).toEqual(expected);
});

test('a bypassed call is not counted', () => {
  expect(countSingleEvent(NOW, NOW, 'bypassed')).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test('the last hour of a 25-hour day belongs to that day', () => {
  expect(
    countSingleEvent('2027-11-08T09:00:00-08:00', '2027-11-07T23:30:00-08:00'),
  ).toEqual([0, 0, 0, 0, 0, 1, 0]);
});

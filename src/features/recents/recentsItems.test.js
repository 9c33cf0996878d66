import { buildRecentsItems } from './recentsItems';

// Tests run in America/Los_Angeles, which has this offset in winter.
const ROWS = [
  ['missed', '2027-01-13T09:00'],
  ['rejected', '2027-01-13T00:00'],
  ['declined', '2027-01-12T23:59'],
  ['outgoing', '2027-01-12T08:00'],
  ['blocked', '2027-01-10T08:00'],
].map(([kind, localTime]) => ({
  kind,
  time: Date.parse(`${localTime}-08:00`),
}));

test.each([
  [
    'all',
    [13, 'missed', 'rejected', 12, 'declined', 'outgoing', 10, 'blocked'],
  ],
  ['missed', [13, 'missed']],
  ['rejected', [13, 'rejected', 12, 'declined', 10, 'blocked']],
])(
  'the filter %s lists its rows under their local days',
  (filter, expected) => {
    const items = buildRecentsItems(ROWS, filter);
    expect(
      items.map(item => item.kind ?? new Date(item.dayStart).getDate()),
    ).toEqual(expected);
  },
);

test('adds no heading when no row passes the filter', () => {
  expect(buildRecentsItems(ROWS.slice(1), 'missed')).toEqual([]);
});

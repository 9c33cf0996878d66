import { buildCallHistory } from './callHistory';

const NUMBER = '+14155550132';

const createEntry = (timeMs, fields) => ({
  id: String(timeMs),
  number: NUMBER,
  name: null,
  type: 'incoming',
  date: new Date(timeMs).toISOString(),
  durationSec: 0,
  simSlot: null,
  isBlocked: false,
  ...fields,
});

const createEvent = (timeMs, fields) => ({
  id: String(timeMs),
  normalized: NUMBER,
  receivedAt: new Date(timeMs).toISOString(),
  decision: 'allowed',
  simSlot: null,
  ...fields,
});

const buildRows = ({ entries = [], events = [], hasMoreEntries = false }) =>
  buildCallHistory({ entries, events, hasMoreEntries, regionCode: 'US' });

test.each([
  ['the same time', 10_000, {}, {}],
  ['an event 2 seconds earlier', 8000, {}, {}],
  ['an event 2 seconds later', 12_000, {}, {}],
  ['another spelling', 10_000, { number: '(415) 555-0132' }, {}],
  ['the same last 9 digits', 10_000, { number: '155550132' }, {}],
  ['a withheld caller', 10_000, { number: '' }, { normalized: '' }],
])('joins an entry and an event with %s', (_, eventTime, entry, event) => {
  const rows = buildRows({
    entries: [createEntry(10_000, entry)],
    events: [createEvent(eventTime, event)],
  });
  expect(rows).toMatchObject([{ key: `event-${eventTime}`, kind: 'incoming' }]);
});

test.each([
  ['an event over 2 seconds earlier', 7999, {}],
  ['an event over 2 seconds later', 12_001, {}],
  ['another number', 10_000, { number: '+12125550177' }],
  ['a withheld entry', 10_000, { number: '' }],
  ['an outgoing entry', 10_000, { type: 'outgoing' }],
])('keeps two rows for %s', (_, eventTime, entry) => {
  const rows = buildRows({
    entries: [createEntry(10_000, entry)],
    events: [createEvent(eventTime)],
  });
  expect(rows).toHaveLength(2);
});

test.each([
  {
    title: 'joins each entry to its nearest event',
    entries: [createEntry(11_000), createEntry(10_000)],
    events: [createEvent(11_100), createEvent(10_100)],
    expected: ['event-11100', 'event-10100'],
  },
  {
    title: 'joins an event only once',
    entries: [createEntry(11_000), createEntry(10_000)],
    events: [createEvent(11_000)],
    expected: ['event-11000', 'entry-10000'],
  },
  {
    title: 'orders unjoined events among the entries',
    entries: [createEntry(30_000), createEntry(10_000)],
    events: [createEvent(40_000), createEvent(20_000), createEvent(0)],
    expected: [
      'event-40000',
      'entry-30000',
      'event-20000',
      'entry-10000',
      'event-0',
    ],
  },
  {
    title: 'leaves events older than the page for the next page',
    entries: [createEntry(30_000)],
    events: [createEvent(40_000), createEvent(20_000)],
    hasMoreEntries: true,
    expected: ['event-40000', 'entry-30000'],
  },
  {
    title: 'joins the last entry of a page to a slightly older event',
    entries: [createEntry(30_000)],
    events: [createEvent(29_000)],
    hasMoreEntries: true,
    expected: ['event-29000'],
  },
])('$title', ({ expected, ...inputs }) => {
  expect(buildRows(inputs).map(row => row.key)).toEqual(expected);
});

test.each([
  ['rejected', { type: 'rejected', isBlocked: true }, 'rejected'],
  ['rejected', null, 'rejected'],
  ['declined', { type: 'rejected' }, 'allowed'],
  ['blocked', { type: 'rejected', isBlocked: true }, null],
  ['missed', { type: 'missed' }, 'bypassed'],
  ['rang', null, 'allowed'],
])('the kind is %s for entry %j and decision %s', (kind, entry, decision) => {
  const rows = buildRows({
    entries: entry ? [createEntry(0, entry)] : [],
    events: decision ? [createEvent(0, { decision })] : [],
  });
  expect(rows).toMatchObject([{ kind }]);
});

import { createFakeStorage } from '../../../dev/services/FakeStorage';
import { DEFAULT_DATA } from './collections';
import { createCollectionStorage } from './collectionStorage';

const createNumberTags = key => ({
  [key]: { tag: 'whitelist', createdAt: '2027-01-13T17:00:00.000Z' },
});
const LARGE_TAGS = createNumberTags('1'.repeat(1_200_000));

let values;
let storage;
let collectionStorage;
beforeEach(() => {
  values = new Map();
  storage = createFakeStorage(values);
  collectionStorage = createCollectionStorage(storage);
});

test('empty storage reads as the defaults', async () => {
  expect(await collectionStorage.readAll()).toEqual({
    data: DEFAULT_DATA,
    unreadableNames: [],
  });
});

test('a collection is stored with its format version', async () => {
  await collectionStorage.write({ recentsSeenAt: 5 });
  expect(values.get('recentsSeenAt')).toBe('{"version":1,"data":5}');
});

test('all collections and shards of a write share one transaction', async () => {
  const setMany = jest.spyOn(storage, 'setMany');
  await collectionStorage.write({ numberTags: LARGE_TAGS, recentsSeenAt: 5 });
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(values.get('numberTags')).toBe('{"version":1,"shardCount":3}');
});

test.each([
  ['emoji at an even offset', '😀'.repeat(600_000)],
  ['emoji at an odd offset', `a${'😀'.repeat(600_000)}`],
  ['three-byte characters', '語'.repeat(1_200_000)],
  ['an unpaired surrogate', `${'a'.repeat(499_997)}\ud83d`],
])('shards with %s survive encoding as UTF-8', async (_, key) => {
  await collectionStorage.write({ numberTags: createNumberTags(key) });
  values.forEach((value, name) => values.set(name, `${Buffer.from(value)}`));
  const { data } = await collectionStorage.readAll();
  // A failed toEqual would print megabytes.
  expect(key in data.numberTags).toBe(true);
});

test('a collection that shrinks after a launch leaves no data in its old shards', async () => {
  await createCollectionStorage(storage).write({ numberTags: LARGE_TAGS });
  await collectionStorage.readAll();
  await collectionStorage.write({ numberTags: {} });
  expect([...values.values()].join('')).toBe('{"version":1,"data":{}}');
});

test('a missing shard makes its collection unreadable, even if the rest is valid JSON', async () => {
  await collectionStorage.write({ numberTags: LARGE_TAGS });
  values.delete('numberTags.1');
  const { unreadableNames } = await collectionStorage.readAll();
  expect(unreadableNames).toEqual(['numberTags']);
});

test.each([
  '',
  'null',
  '{"version":1,"da',
  '{"version":1}',
  '{"data":{}}',
  '{"version":2,"data":{}}',
  '{"version":1,"shardCount":-1}',
  '{"version":1,"shardCount":"2"}',
  '{"version":1,"shardCount":1001}',
])('the value %p is reported and left in storage', async value => {
  values.set('numberTags', value);
  expect(await collectionStorage.readAll()).toEqual({
    data: DEFAULT_DATA,
    unreadableNames: ['numberTags'],
  });
  expect(values.get('numberTags')).toBe(value);
});

test('a read that fails once is retried', async () => {
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Locked'));
  expect((await collectionStorage.readAll()).unreadableNames).toEqual([]);
});

test('every collection is reported when storage cannot be read', async () => {
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('Corrupt'));
  const { unreadableNames } = await collectionStorage.readAll();
  expect(unreadableNames).toEqual(Object.keys(DEFAULT_DATA));
});

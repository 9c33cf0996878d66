import { readDeviceContacts } from './readDeviceContacts';

const createContacts = count =>
  Array.from({ length: count }, (_, index) => ({ id: String(index) }));

/** Each read returns the next of `readCounts`, and the last one repeats. Contact '99' is tagged. */
const readContacts = ({ deviceCount, storedCount, readCounts, hasTag }) => {
  const readAll = jest.fn(async () => createContacts(readCounts.at(-1)));
  readAll.mockResolvedValueOnce(createContacts(readCounts[0]));
  return readDeviceContacts(
    { readAll, getCount: async () => deviceCount },
    {
      addressBook: { contacts: createContacts(storedCount) },
      contactTags: hasTag ? { 99: { tag: 'whitelist', numbers: [] } } : {},
    },
  );
};

test.each([
  ['an empty read', 100, 100, 0, true],
  ['a read far short of the previous one', 100, 100, 80, true],
  ['a first read far short of the device’s count', 100, 0, 10, false],
  ['a short read after the cache was lost', 100, 0, 80, true],
])('rejects %s', async (_, deviceCount, storedCount, readCount, hasTag) => {
  await expect(
    readContacts({ deviceCount, storedCount, readCounts: [readCount], hasTag }),
  ).rejects.toThrow(`Read ${readCount} of ${deviceCount} contacts`);
});

test.each([
  ['an address book that the owner emptied', 0, 100, 0],
  ['an address book that the owner shrank', 10, 100, 10],
  ['a device that always counts more than it returns', 130, 100, 100],
])('accepts %s', async (_, deviceCount, storedCount, readCount) => {
  const readCounts = [readCount];
  await expect(
    readContacts({ deviceCount, storedCount, readCounts, hasTag: true }),
  ).resolves.toHaveLength(readCount);
});

test('reads again when a slightly short read lacks a tagged contact', async () => {
  await expect(
    readContacts({
      deviceCount: 100,
      storedCount: 100,
      readCounts: [95, 100],
      hasTag: true,
    }),
  ).resolves.toHaveLength(100);
});

import { createFakeStorage, MAX_VALUE_BYTES } from './FakeStorage';

test('the size limit counts UTF-8 bytes', async () => {
  const storage = createFakeStorage();
  const largestValue = 'é'.repeat(MAX_VALUE_BYTES / 2);
  await storage.setMany({ key: largestValue });
  await expect(
    storage.setMany({ key: `${largestValue}a` }),
  ).rejects.toMatchObject({
    code: 'value_too_large',
  });
});

test('a rejected transaction writes none of its keys', async () => {
  const storage = createFakeStorage();
  const entries = { small: 'a', large: 'a'.repeat(MAX_VALUE_BYTES + 1) };
  await expect(storage.setMany(entries)).rejects.toThrow();
  expect(await storage.getMany(['small'])).toEqual({ small: null });
});

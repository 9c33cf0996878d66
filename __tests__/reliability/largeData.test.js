import { generateContacts } from '../../dev/scenarios/generateContacts';
import { MAX_VALUE_BYTES } from '../../dev/services/FakeStorage';
import {
  launchInFocus,
  launchStores,
  launchWithContacts,
  screenCall,
} from '../../test/launchStores';

// Android stores text as UTF-8, which cannot hold half of an emoji.
const encodeStoredValues = simulator =>
  Object.entries(simulator.getStoredValues()).map(([key, value]) => {
    const bytes = Buffer.from(value);
    simulator.setStoredValue(key, bytes.toString());
    return bytes;
  });

test('50,000 tagged contacts with emoji save and load within the value limit', async () => {
  const contacts = generateContacts({ count: 50_000 }).map(contact => ({
    ...contact,
    displayName: `${contact.displayName} ${'🎉'.repeat(20)}`,
  }));
  const { simulator, getData } = await launchWithContacts(contacts);
  const targets = contacts.map(({ id }) => ({ contactId: id }));
  await getData().setTagsWithUndo(targets, 'whitelist', 'Whitelisted');

  const sizes = encodeStoredValues(simulator).map(bytes => bytes.length);
  const loadedData = (await launchStores(simulator)).getData();

  expect(Math.max(...sizes)).toBeLessThan(MAX_VALUE_BYTES);
  expect(loadedData.unreadableNames).toEqual([]);
  expect(Object.keys(loadedData.contactTags)).toHaveLength(50_000);
  expect(loadedData.addressBook.contacts).toHaveLength(50_000);
  const changedContact = loadedData.addressBook.contacts.find(
    (contact, index) =>
      JSON.stringify(contact) !==
      JSON.stringify(getData().addressBook.contacts[index]),
  );
  expect(changedContact).toBeUndefined();
});

const getCallerNumber = index => `+1646555${String(index).padStart(4, '0')}`;

const rejectCallsWhileClosed = async (simulator, callCount) => {
  simulator.disconnectApp();
  for (let index = 0; index < callCount; index += 1) {
    await simulator.receiveCall({ number: getCallerNumber(index) });
  }
};

test('10,000 rejected calls while closed leave a bounded journal and one notification', async () => {
  const { simulator } = await launchInFocus();
  await rejectCallsWhileClosed(simulator, 10_000);
  expect(simulator.getJournal()).toHaveLength(5000);
  expect(simulator.getNotifications()).toMatchObject([
    { type: 'rejected', callCount: 10_000 },
  ]);
});

test('importing a full journal keeps only the newest 5,000 events', async () => {
  const { simulator } = await launchInFocus();
  await screenCall(simulator, null);
  await rejectCallsWhileClosed(simulator, 5000);
  const { screeningEvents } = (await launchStores(simulator)).getData();
  expect(screeningEvents).toHaveLength(5000);
  expect(screeningEvents[0].normalized).toBe(getCallerNumber(4999));
  expect(screeningEvents.at(-1).normalized).toBe(getCallerNumber(0));
});

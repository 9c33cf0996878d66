// The device counts another table than the read uses, so small differences are normal.
const MIN_COMPLETE_RATIO = 0.9;

const isAnyMissing = (contactIds, deviceContacts) => {
  const deviceIds = new Set(deviceContacts.map(contact => contact.id));
  return contactIds.some(id => !deviceIds.has(id));
};

/**
 * Reads the address book, and throws on a read that is far short. The contacts
 * library resolves with a partial list when its cursor fails, and a sync of
 * that list would delete tags.
 */
export const readDeviceContacts = async (contactsService, storedData) => {
  const taggedIds = Object.keys(storedData.contactTags);
  const storedCount = Math.max(
    storedData.addressBook.contacts.length,
    taggedIds.length,
  );
  const deviceCount = await contactsService.getCount();
  let contacts = await contactsService.readAll();

  if (contacts.length < deviceCount && isAnyMissing(taggedIds, contacts)) {
    const secondRead = await contactsService.readAll();
    contacts = secondRead.length > contacts.length ? secondRead : contacts;
  }

  const expectedCount = Math.min(deviceCount, Math.max(storedCount, 1));
  if (contacts.length < expectedCount * MIN_COMPLETE_RATIO) {
    throw new Error(`Read ${contacts.length} of ${deviceCount} contacts`);
  }
  return contacts;
};

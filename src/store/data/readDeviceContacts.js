// The device counts another table than the read uses, so differences are normal.
// The stricter ratio applies only to the contacts that an earlier read returned.
const MIN_DEVICE_COUNT_RATIO = 0.5;
const MIN_KNOWN_COUNT_RATIO = 0.9;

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
  const storedCount = storedData.addressBook.contacts.length;
  const deviceCount = await contactsService.getCount();
  let contacts = await contactsService.readAll();

  if (contacts.length < deviceCount && isAnyMissing(taggedIds, contacts)) {
    const secondRead = await contactsService.readAll();
    contacts = secondRead.length > contacts.length ? secondRead : contacts;
  }

  const isCacheLost = storedCount === 0 && taggedIds.length > 0;
  const knownCount = isCacheLost
    ? deviceCount
    : Math.min(deviceCount, storedCount);
  if (
    contacts.length < deviceCount * MIN_DEVICE_COUNT_RATIO ||
    contacts.length < knownCount * MIN_KNOWN_COUNT_RATIO
  ) {
    throw new Error(`Read ${contacts.length} of ${deviceCount} contacts`);
  }
  return contacts;
};

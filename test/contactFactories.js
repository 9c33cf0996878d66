import { createDeviceContact } from '../dev/services/FakeContacts';
import {
  createContactRecord,
  getNormalizedNumbers,
} from '../src/screening/contactRecords';

/** Returns a ContactRecord whose id is its name. `numbers` are raw strings. */
export const createContact = (displayName, numbers = [], regionCode = 'US') =>
  createContactRecord(
    createDeviceContact({ id: displayName, displayName, numbers }),
    regionCode,
  );

/**
 * Returns the stored contacts and tags. `contacts` lists `[name, numbers, tag?]`,
 * and `tagsByNumber` is `{ [normalized]: tag }`.
 */
export const createTagData = (contacts, tagsByNumber = {}) => {
  const data = {
    addressBook: { regionCode: 'US', contacts: [] },
    contactTags: {},
    numberTags: {},
  };
  for (const [name, numbers, tag] of contacts) {
    const contact = createContact(name, numbers);
    data.addressBook.contacts.push(contact);
    if (tag) {
      data.contactTags[name] = { tag, numbers: getNormalizedNumbers(contact) };
    }
  }
  for (const [normalized, tag] of Object.entries(tagsByNumber)) {
    data.numberTags[normalized] = { tag, createdAt: new Date(0).toISOString() };
  }
  return data;
};

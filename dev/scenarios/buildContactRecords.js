import {
  createContactRecord,
  sortContacts,
} from '../../src/screening/contactRecords';

/** Returns the ContactRecords that a sync of `deviceContacts` would store. */
export const buildContactRecords = (deviceContacts, regionCode) =>
  sortContacts(
    deviceContacts.map(contact => createContactRecord(contact, regionCode)),
  );

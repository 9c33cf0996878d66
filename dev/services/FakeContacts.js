import { requirePermission } from '../device/serviceError';

/** Fills in a contact's optional fields. A number is `{ raw, label }` or a raw string. */
export const createDeviceContact = ({
  id,
  displayName = '',
  photoUri = null,
  isStarred = false,
  numbers = [],
}) => ({
  id,
  displayName: displayName.trim(),
  photoUri,
  isStarred,
  numbers: numbers.map(number =>
    typeof number === 'string' ? { raw: number, label: 'mobile' } : number,
  ),
});

const copyContact = contact => ({
  ...contact,
  numbers: contact.numbers.map(number => ({ ...number })),
});

export const createFakeContacts = device => ({
  readAll: async () => {
    requirePermission(device, 'contacts');
    return device.state.contacts.map(copyContact);
  },
  getCount: async () => {
    requirePermission(device, 'contacts');
    return device.state.contacts.length;
  },
});

const toDeviceContact = contact => ({
  id: contact.recordID,
  displayName: contact.displayName?.trim() ?? '',
  photoUri: contact.thumbnailPath || null,
  isStarred: contact.isStarred,
  numbers: contact.phoneNumbers.map(({ number, label }) => ({
    raw: number,
    label: label ?? '',
  })),
});

/** Adapts react-native-contacts. */
export const createContactsService = (contactsModule, permissions) => {
  // Without the permission the library crashes the process instead of rejecting.
  const requirePermission = async () => {
    if (!(await permissions.check('contacts'))) {
      throw new Error('READ_CONTACTS is not granted');
    }
  };

  return {
    readAll: async () => {
      await requirePermission();
      return (await contactsModule.getAll()).map(toDeviceContact);
    },
    getCount: async () => {
      await requirePermission();
      return contactsModule.getCount();
    },
  };
};

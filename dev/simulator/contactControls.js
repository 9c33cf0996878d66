import { createDeviceContact } from '../services/FakeContacts';

/** The device's address book. No change here makes the app sync. */
export const createContactControls = device => {
  const { state } = device;
  let addedCount = 0;

  const addDeviceContact = fields => {
    const contact = createDeviceContact({
      id: `added-${++addedCount}`,
      ...fields,
    });
    device.update({ contacts: [...state.contacts, contact] });
    return contact.id;
  };

  const updateDeviceContact = (id, changes) =>
    device.update({
      contacts: state.contacts.map(contact =>
        contact.id === id
          ? createDeviceContact({ ...contact, ...changes })
          : contact,
      ),
    });

  /** Saves `fields` to the contact being edited, or to a new one. Null cancels. */
  const closeContactEditor = (fields = null) => {
    if (state.dialog?.type !== 'contactEditor') {
      throw new Error('The contact editor is not open.');
    }
    const { contactId, number } = state.dialog;
    if (fields && contactId) {
      updateDeviceContact(contactId, fields);
    } else if (fields) {
      addDeviceContact({ numbers: number ? [number] : [], ...fields });
    }
    device.closeDialog();
    device.events.emit('foreground');
  };

  return {
    addDeviceContact,
    updateDeviceContact,
    closeContactEditor,
    removeDeviceContact: id =>
      device.update({
        contacts: state.contacts.filter(contact => contact.id !== id),
      }),
    setDeviceContacts: contacts =>
      device.update({ contacts: contacts.map(createDeviceContact) }),
    getDeviceContacts: () => state.contacts,
  };
};

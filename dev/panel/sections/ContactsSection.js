import { useState } from 'react';
import { PORTRAITS } from '../../scenarios/portraits';
import { CollapsibleSection } from '../components/containers';
import { Button, SwitchRow, TextInput } from '../components/controls';

export const ContactsSection = ({ simulator }) => {
  const [displayName, setDisplayName] = useState('Nina Alvarez');
  const [number, setNumber] = useState('(415) 555-0166');
  const [hasPhoto, setHasPhoto] = useState(true);
  const contacts = simulator.getDeviceContacts();

  const addContact = event => {
    event.preventDefault();
    simulator.addDeviceContact({
      displayName,
      numbers: number ? [number] : [],
      photoUri: hasPhoto ? PORTRAITS[contacts.length % PORTRAITS.length] : null,
    });
    setDisplayName('');
    setNumber('');
  };

  const changeAllIds = () =>
    simulator.setDeviceContacts(
      contacts.map(contact => ({ ...contact, id: `9${contact.id}` })),
    );

  return (
    <CollapsibleSection
      icon="contacts"
      title="Address book"
      summary={`Contacts on the phone: ${contacts.length.toLocaleString('en-US')}`}
    >
      <p className="hint">The app sees a change at its next sync.</p>
      <form className="stack" onSubmit={addContact}>
        <TextInput
          label="Contact name"
          value={displayName}
          onChange={setDisplayName}
          required
        />
        <TextInput
          label="Contact number"
          type="tel"
          value={number}
          onChange={setNumber}
        />
        <SwitchRow
          label="With a photo"
          isOn={hasPhoto}
          onChange={setHasPhoto}
        />
        <button className="button primary">Add to the phone</button>
      </form>
      <div className="inline equal">
        <Button label="Change every id" onPress={changeAllIds} />
        <Button
          label="Remove all"
          onPress={() => simulator.setDeviceContacts([])}
        />
      </div>
    </CollapsibleSection>
  );
};

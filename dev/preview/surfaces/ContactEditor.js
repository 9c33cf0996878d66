import { SystemDialog } from './SystemDialog';

/** Edits the name and first number of `contact`, or creates a contact with `number`. */
export const ContactEditor = ({ contact, number, onClose }) => {
  const [
    firstNumber = { raw: number ?? '', label: 'mobile' },
    ...otherNumbers
  ] = contact?.numbers ?? [];

  const saveContact = ({ displayName, raw }) =>
    onClose({
      displayName,
      numbers: raw ? [{ ...firstNumber, raw }, ...otherNumbers] : otherNumbers,
    });

  return (
    <SystemDialog
      title={contact ? 'Edit contact' : 'Create contact'}
      submitLabel="Save"
      onSubmit={saveContact}
      onCancel={() => onClose(null)}
    >
      <label>
        Name
        <input
          className="input"
          name="displayName"
          defaultValue={contact?.displayName}
          autoComplete="off"
        />
      </label>
      <label>
        Phone
        <input
          className="input"
          type="tel"
          name="raw"
          defaultValue={firstNumber.raw}
          autoComplete="off"
        />
      </label>
    </SystemDialog>
  );
};

import { ModalDialog } from '../../panel/components/ModalDialog';

/** Calls `onSubmit` with the form's values by field name. */
export const SystemDialog = ({
  title,
  submitLabel,
  onSubmit,
  onCancel,
  children,
}) => {
  const submitForm = event => {
    event.preventDefault();
    onSubmit(Object.fromEntries(new FormData(event.currentTarget)));
  };

  return (
    <ModalDialog className="system-dialog" label={title} onClose={onCancel}>
      <form onSubmit={submitForm}>
        <header>
          <p className="hint">Android stand-in</p>
          <h2>{title}</h2>
        </header>
        {children}
        <footer>
          <button type="button" className="button" onClick={onCancel}>
            Cancel
          </button>
          <button className="button primary">{submitLabel}</button>
        </footer>
      </form>
    </ModalDialog>
  );
};

import { useEffect, useRef } from 'react';

/** A modal dialog makes the page inert, so an open sheet of the app cannot take its focus. */
export const ModalDialog = ({ className, label, onClose, children }) => {
  const dialogRef = useRef(null);

  useEffect(() => {
    dialogRef.current.showModal();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className={`sim ${className}`}
      aria-label={label}
      onClose={onClose}
    >
      {children}
    </dialog>
  );
};

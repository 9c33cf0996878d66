import { useState } from 'react';
import { Button } from './components/controls';
import { ModalDialog } from './components/ModalDialog';
import { Panel } from './Panel';

/** The narrow layout: a handle above the app's content opens the panel. */
export const PanelDrawer = ({ simulator }) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <button
        className="drawer-handle"
        aria-label="Show simulator"
        title="Show simulator"
        onClick={() => setIsOpen(true)}
      />
    );
  }
  return (
    <ModalDialog className="drawer" label="Simulator" onClose={closeDrawer}>
      <Panel simulator={simulator} />
      <footer className="drawer-footer">
        <Button
          icon="cellphone"
          label="Back to the phone"
          onPress={closeDrawer}
        />
      </footer>
    </ModalDialog>
  );
};

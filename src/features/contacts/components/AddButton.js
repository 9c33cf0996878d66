import { useState } from 'react';
import { IconButton } from '../../../components/common/IconButton';
import { Sheet, SheetOption } from '../../../components/common/Sheet';
import { useSystemStore } from '../../../store/StoreProvider';
import { TagNumberDialog } from './TagNumberDialog';

export const AddButton = () => {
  const openContactEditor = useSystemStore(state => state.openContactEditor);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  return (
    <>
      <IconButton
        icon="account-plus-outline"
        label="Add"
        onPress={() => setOpenModal('menu')}
      />
      <Sheet title="Add" isVisible={openModal === 'menu'} onClose={closeModal}>
        <SheetOption
          icon="account-plus-outline"
          title="New contact"
          subtitle="Opens your contacts app"
          onPress={() => {
            closeModal();
            openContactEditor();
          }}
        />
        <SheetOption
          icon="tag-plus-outline"
          title="Tag a number"
          subtitle="For a caller who isn’t in your contacts"
          onPress={() => setOpenModal('tagNumber')}
        />
      </Sheet>
      <TagNumberDialog
        isVisible={openModal === 'tagNumber'}
        onClose={closeModal}
      />
    </>
  );
};

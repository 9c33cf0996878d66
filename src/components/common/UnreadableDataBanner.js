import { useState } from 'react';
import { formatCollectionLabels } from '../../store/persistence/collections';
import { useDataStore } from '../../store/StoreProvider';
import { Banner } from './Banner';
import { Dialog } from './Dialog';

export const UnreadableDataBanner = ({ style }) => {
  const unreadableNames = useDataStore(state => state.unreadableNames);
  const resetUnreadableData = useDataStore(state => state.resetUnreadableData);
  const [isDialogVisible, setDialogVisible] = useState(false);
  if (unreadableNames.length === 0) {
    return null;
  }
  const labels = formatCollectionLabels(unreadableNames);
  const closeDialog = () => setDialogVisible(false);

  return (
    <>
      <Banner
        icon="database-alert"
        title={`Couldn’t read your ${labels}`}
        message="Tap to see what you can do"
        onPress={() => setDialogVisible(true)}
        style={style}
      />
      <Dialog
        title="Reset what can’t be read?"
        message={`Resetting erases your ${labels} and keeps everything else. If a newer Ringfence saved your data, update the app instead.`}
        confirm={{
          label: 'Reset',
          tone: 'danger',
          onPress: () => {
            closeDialog();
            resetUnreadableData();
          },
        }}
        isVisible={isDialogVisible}
        onClose={closeDialog}
      />
    </>
  );
};

import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { RowGroup } from '../../../components/common/Card';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { TileRow } from '../../../components/common/TileRow';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useDataStore } from '../../../store/StoreProvider';
import { DeleteDataDialog } from './DeleteDataDialog';

const SyncRow = () => {
  const now = useNow();
  const { formatInlineTime } = useTimeFormat();
  const syncedAt = useDataStore(state => state.contactsSyncedAt);
  const progress = useDataStore(state => state.syncProgress);
  const requestSync = useDataStore(state => state.requestSync);
  const isSyncing = progress !== null;
  const lastSync =
    syncedAt === null
      ? 'Not synced yet'
      : `Last synced ${formatInlineTime(syncedAt, now)}`;

  return (
    <TileRow
      icon="sync"
      title="Re-sync contacts"
      subtitle={
        isSyncing ? `Syncing… ${Math.round(progress * 100)}%` : lastSync
      }
      disabled={isSyncing}
      onPress={requestSync}
    >
      {isSyncing && <ActivityIndicator size={20} />}
    </TileRow>
  );
};

export const DataSection = () => {
  const [isDialogVisible, setDialogVisible] = useState(false);
  return (
    <>
      <SectionLabel>Your data</SectionLabel>
      <RowGroup>
        <SyncRow />
        <TileRow
          icon="trash-can-outline"
          title="Delete my data"
          titleColor="primary"
          subtitle="Your phone’s contacts and call log stay"
          onPress={() => setDialogVisible(true)}
        />
      </RowGroup>
      <DeleteDataDialog
        isVisible={isDialogVisible}
        onClose={() => setDialogVisible(false)}
      />
    </>
  );
};

import { AppIcon } from '../../../components/common/AppIcon';
import { RowGroup } from '../../../components/common/Card';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { TileRow } from '../../../components/common/TileRow';
import { useDataStore, useSystemStore } from '../../../store/StoreProvider';

export const ScreeningSection = () => {
  const settings = useDataStore(state => state.settings);
  const updateSettings = useDataStore(state => state.updateSettings);
  const openSystemScreen = useSystemStore(state => state.openSystemScreen);

  return (
    <>
      <SectionLabel>Screening</SectionLabel>
      <RowGroup>
        <SwitchRow
          icon="alarm-light-outline"
          title="Emergency bypass"
          subtitle="Ring if an untagged number calls again within 3 minutes, except in Block All"
          isOn={settings.emergencyBypass}
          onChange={emergencyBypass => updateSettings({ emergencyBypass })}
        />
        <SwitchRow
          icon="bell-outline"
          title="Notify on rejected call"
          subtitle="Silent notification"
          isOn={settings.notifyOnReject}
          onChange={notifyOnReject => updateSettings({ notifyOnReject })}
        />
        <TileRow
          hasWideControl
          icon="cancel"
          title="Blocked numbers"
          subtitle="Your phone’s list of callers who never ring, in any profile"
          onPress={() => openSystemScreen('blockedNumbers')}
        >
          <AppIcon name="open-in-new" size={20} color="secondaryText" />
        </TileRow>
      </RowGroup>
    </>
  );
};

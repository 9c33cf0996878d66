import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { PillButton } from '../../../components/common/PillButton';
import { SPACE } from '../../../constants/layout';
import { useSystemStore } from '../../../store/StoreProvider';

const ROLE_HINT =
  'No dialog? Choose Ringfence as the Phone app in your settings. If Android refuses, open Ringfence’s App info, tap ⋮ and allow restricted settings.';

/** The way to grant a requirement that the system no longer asks about. */
export const SettingsHint = ({ name, title }) => {
  const openAppSettings = useSystemStore(state => state.openAppSettings);
  const openSystemScreen = useSystemStore(state => state.openSystemScreen);
  const isRole = name === 'dialerRole';
  return (
    <View style={styles.hint}>
      <AppText variant="secondary" color="secondaryText">
        {isRole ? ROLE_HINT : `Allow ${title} under Permissions in settings.`}
      </AppText>
      <PillButton
        isSmall
        tone="tonal"
        icon="open-in-new"
        label="Open settings"
        aria-label={`Open settings for ${title}`}
        onPress={() =>
          isRole ? openSystemScreen('defaultApps') : openAppSettings()
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hint: {
    alignItems: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});

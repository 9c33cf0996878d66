import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/layout';
import { useDataStore } from '../../store/StoreProvider';
import { AppText } from './AppText';

/** Renders only while contacts sync. */
export const SyncProgress = ({ style }) => {
  const progress = useDataStore(state => state.syncProgress);
  if (progress === null) {
    return null;
  }
  return (
    <View style={[styles.container, style]}>
      <AppText variant="secondary" color="secondaryText">
        Syncing contacts… {Math.round(progress * 100)}%
      </AppText>
      <View style={styles.bar}>
        <ProgressBar animatedValue={progress} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  bar: { height: 4, borderRadius: RADIUS.pill, overflow: 'hidden' },
});

import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export const FieldError = ({ message }) =>
  message ? (
    <View style={styles.row}>
      <AppIcon name="alert-circle" size={16} />
      <AppText
        role="alert"
        accessibilityLiveRegion="polite"
        variant="secondary"
        color="primary"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  ) : null;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  message: { flex: 1 },
});

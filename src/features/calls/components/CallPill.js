import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';

export const CallPill = ({ icon, variant = 'label', children }) => (
  <View style={[styles.pill, { backgroundColor: useColors().overlay }]}>
    {icon && <AppIcon name={icon} size={16} color="onAccent" />}
    <AppText
      variant={variant}
      color="onAccent"
      align="center"
      style={styles.text}
    >
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  text: { flexShrink: 1 },
});

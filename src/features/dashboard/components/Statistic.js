import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, SIZE, SPACE } from '../../../constants/layout';

/** A count that opens the list behind it. */
export const Statistic = ({
  count,
  label,
  accessibleName = label,
  icon,
  iconColor,
  onPress,
}) => (
  <Touchable
    aria-label={`${accessibleName}: ${count}`}
    onPress={onPress}
    style={styles.statistic}
  >
    <AppText variant="figure" maxFontSizeMultiplier={1.5}>
      {count.toLocaleString('en-US')}
    </AppText>
    <View style={styles.label}>
      {icon && <AppIcon name={icon} size={14} color={iconColor} />}
      <AppText variant="secondary" color="secondaryText">
        {label}
      </AppText>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  statistic: {
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

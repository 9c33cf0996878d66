import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A notice that leads to its remedy. `tone` is 'warning' or 'whitelist'. */
export const Banner = ({
  title,
  message,
  icon = 'alert',
  tone = 'warning',
  onPress,
  style,
}) => {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <Touchable
      aria-label={`${title}. ${message}`}
      onPress={onPress}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <AppIcon name={icon} size={24} color={tone} />
      <View style={styles.text}>
        <AppText
          variant="label"
          color={tone}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="secondary" color={tone} maxFontSizeMultiplier={1.5}>
          {message}
        </AppText>
      </View>
      <AppIcon name="chevron-right" color={tone} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
});

import { StyleSheet, View } from 'react-native';
import { TAG_APPEARANCE } from '../../constants/appearance';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Renders nothing for an untagged caller, and only the icon in a narrow row. */
export const TagBadge = ({ tag, isIconOnly = false }) => {
  const colors = useColors();
  const { isNarrow } = useCompactLayout();
  if (tag === 'untagged') {
    return null;
  }
  const { label, icon, color, containerColor } = TAG_APPEARANCE[tag];
  const hasLabel = !isIconOnly && !isNarrow;
  return (
    <View
      role="img"
      aria-label={label}
      style={[
        styles.badge,
        hasLabel && styles.labeledBadge,
        { backgroundColor: colors[containerColor] },
      ]}
    >
      <AppIcon name={icon} size={14} color={color} />
      {hasLabel && (
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  labeledBadge: { paddingLeft: SPACE.sm, paddingRight: 10 },
});

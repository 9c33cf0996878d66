import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SIZE, SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { TagBadge } from './TagBadge';
import { Touchable } from './Touchable';

/** A list row for a contact or a number: `avatar`, two lines of text and the tag. */
export const PersonRow = ({
  avatar,
  title,
  subtitle,
  tag,
  style,
  ...props
}) => (
  <Touchable style={[styles.row, style]} {...props}>
    {avatar}
    <View style={styles.text}>
      <AppText variant="rowTitle" align="left" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
        {subtitle}
      </AppText>
    </View>
    <TagBadge tag={tag} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1, gap: 3 },
});

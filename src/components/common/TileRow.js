import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row of a card or a sheet: an icon tile, two lines of text, then `children`.
 * With `onPress` the whole row is one control. `tile` holds other IconTile props.
 * With `hasWideControl` a narrow screen omits the tile, to leave width for the text.
 */
export const TileRow = ({
  icon,
  tile,
  title,
  titleColor,
  subtitle,
  hasWideControl = false,
  children,
  style,
  ...props
}) => {
  const { isNarrow } = useCompactLayout();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {!(isNarrow && hasWideControl) && <IconTile icon={icon} {...tile} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});

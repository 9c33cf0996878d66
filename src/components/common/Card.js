import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';

export const Card = ({ style, ...props }) => (
  <View
    style={[styles.card, { backgroundColor: useColors().surface }, style]}
    {...props}
  />
);

/** A card with a line between its children. */
export const RowGroup = ({ children }) => {
  const colors = useColors();
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && (
            <View
              style={[styles.divider, { backgroundColor: colors.outline }]}
            />
          )}
          {child}
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
  divider: { height: 1 },
});

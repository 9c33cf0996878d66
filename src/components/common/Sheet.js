import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { ScreenModal } from './ScreenModal';
import { TileRow } from './TileRow';

/** A bottom sheet with a title, `children` and a Cancel button. */
export const Sheet = ({
  title,
  subtitle,

  children,
  ...modalProps
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ScreenModal style={styles.modal} {...modalProps}>
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom + SPACE.sm,
          },
        ]}
      >
        <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {subtitle ? (
              <AppText color="secondaryText" numberOfLines={3}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
        <PillButton
          tone="text"
          label="Cancel"
          onPress={modalProps.onClose}
          style={styles.closeButton}
        />
      </View>
    </ScreenModal>
  );
};

/** An outlined TileRow. */
export const SheetOption = props => (
  <TileRow
    style={[styles.option, { borderColor: useColors().outline }]}
    {...props}
  />
);

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  content: {
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACE.sm,
  },
  heading: { gap: SPACE.xs, marginBottom: SPACE.sm },
  option: { borderWidth: 1, borderRadius: RADIUS.control },
  closeButton: { marginHorizontal: SCREEN_MARGIN },
});

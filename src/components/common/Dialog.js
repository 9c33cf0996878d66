import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { ScreenModal } from './ScreenModal';

/** A centered question that stays above the keyboard. `confirm` holds PillButton props. */
export const Dialog = ({
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  children,
  ...modalProps
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ScreenModal
      animationIn="fadeIn"
      animationOut="fadeOut"
      style={styles.modal}
      {...modalProps}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top }]}
      >
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <PillButton
              isSmall
              tone="text"
              label={cancelLabel}
              onPress={modalProps.onClose}
            />
            <PillButton isSmall tone="solid" {...confirm} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: { flexShrink: 1, margin: SPACE.xl, borderRadius: RADIUS.card + 6 },
  content: { gap: SPACE.md, padding: SPACE.xxl, paddingBottom: SPACE.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    padding: SPACE.lg,
    paddingTop: SPACE.sm,
  },
});

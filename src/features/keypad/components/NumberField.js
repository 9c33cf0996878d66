import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { COMPACT_WINDOW, SIZE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { useCompactLayout } from '../../../hooks/useCompactLayout';

// The field does not scale with the system's font size, so only the window limits it.
const getFontSize = (textLength, windowWidth) => {
  const fullSizeLength = windowWidth <= COMPACT_WINDOW.width ? 10 : 14;
  return Math.max(16, 32 * Math.min(1, fullSizeLength / textLength));
};

/** `field` is the result of `useDialField`. */
export const NumberField = ({ field }) => {
  const colors = useColors();
  const { isShort } = useCompactLayout();
  const { width } = useWindowDimensions();
  const isEmpty = field.text === '';

  return (
    <View style={[styles.row, isShort && styles.shortRow]}>
      <TextInput
        aria-label="Phone number"
        showSoftInputOnFocus={false}
        autoCorrect={false}
        autoComplete="off"
        allowFontScaling={false}
        value={field.text}
        selection={field.selection}
        onChangeText={field.changeText}
        onSelectionChange={({ nativeEvent }) =>
          field.changeSelection(nativeEvent.selection)
        }
        cursorColor={colors.primary}
        selectionColor={colors.primaryMuted}
        style={[
          styles.input,
          {
            color: colors.text,
            fontSize: getFontSize(field.text.length, width),
          },
        ]}
      />
      <IconButton
        tone="plain"
        icon="backspace-outline"
        label="Backspace"
        disabled={isEmpty}
        accessibilityActions={[{ name: 'longpress', label: 'Clear number' }]}
        onAccessibilityAction={field.clearNumber}
        onPress={field.deleteCharacter}
        onLongPress={field.clearNumber}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    height: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZE.touchTarget,
  },
  shortRow: { height: SIZE.touchTarget + 4 },
  input: {
    flex: 1,
    minWidth: 0,
    height: SIZE.touchTarget,
    padding: 0,
    textAlign: 'center',
  },
});

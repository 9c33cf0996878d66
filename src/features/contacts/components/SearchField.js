import { StyleSheet, TextInput, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { IconButton } from '../../../components/common/IconButton';
import { RADIUS, SCREEN_MARGIN, SIZE, SPACE } from '../../../constants/layout';
import { MAX_INPUT_LENGTH } from '../../../constants/limits';
import { useColors } from '../../../hooks/useColors';
import { useToastStore } from '../../../store/StoreProvider';

export const SearchField = ({ query, onChange }) => {
  const colors = useColors();
  const showToast = useToastStore(state => state.showToast);

  const changeQuery = text =>
    text.length > MAX_INPUT_LENGTH
      ? showToast(
          `That’s too long to search for. The limit is ${MAX_INPUT_LENGTH} characters.`,
        )
      : onChange(text);

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <AppIcon name="magnify" size={24} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label="Search name or number"
        placeholder="Search name or number"
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        selectionColor={colors.primaryMuted}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        value={query}
        onChangeText={changeQuery}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton
          tone="plain"
          icon="close"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: SIZE.touchTarget,
    padding: 0,
    fontSize: 16,
  },
});

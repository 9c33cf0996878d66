import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACE, TEXT_STYLES } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export const TextField = ({ label, error, ...inputProps }) => {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        selectionColor={colors.primaryMuted}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.track,
            borderColor: error ? colors.primary : colors.outline,
          },
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    ...TEXT_STYLES.rowTitle,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { ChoiceChip } from './ChoiceChip';

/** `options` is a list of `{ value, label }`. */
export const FilterChips = ({ options, value, onChange }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    accessibilityLabel="Filter"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.row}
  >
    {options.map(option => (
      <ChoiceChip
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
});

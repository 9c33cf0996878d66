import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PillButton } from '../../../components/common/PillButton';
import { Sheet, SheetOption } from '../../../components/common/Sheet';
import { TAG_APPEARANCE } from '../../../constants/appearance';
import { SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { useTagWithUndo } from '../../../hooks/useTagWithUndo';
import { describeRingingProfiles } from '../../../screening/profiles';
import { formatCount } from '../../../utils/text';
import { toTagTarget } from '../contactListItems';

/** The actions of a selection. `items` are the items that the list shows. */
export const SelectionBar = ({ selection, items }) => {
  const colors = useColors();
  const tagWithUndo = useTagWithUndo();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const { selectedItems, selectItems, endSelection } = selection;
  const subject = formatCount(selectedItems.size, 'contact');

  const tagSelection = async tag => {
    setSheetVisible(false);
    // The keyboard would cover the toast and its Undo.
    Keyboard.dismiss();
    const targets = [...selectedItems.values()].map(toTagTarget);
    if (await tagWithUndo(targets, tag, subject)) {
      endSelection();
    }
  };

  return (
    <View style={[styles.bar, { borderTopColor: colors.outline }]}>
      <PillButton
        isSmall
        tone="tonal"
        label="Select all"
        onPress={() => selectItems(items.filter(item => !item.heading))}
        style={styles.button}
      />
      <PillButton
        isSmall
        tone="solid"
        icon="tag-outline"
        label="Set tag"
        disabled={selectedItems.size === 0}
        onPress={() => setSheetVisible(true)}
        style={styles.button}
      />
      <Sheet
        title={`Tag ${subject}`}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      >
        {Object.entries(TAG_APPEARANCE).map(([tag, appearance]) => (
          <SheetOption
            key={tag}
            icon={appearance.icon ?? 'tag-off-outline'}
            tile={{
              color: appearance.color,
              containerColor: appearance.containerColor,
            }}
            title={appearance.label}
            subtitle={describeRingingProfiles(tag)}
            onPress={() => tagSelection(tag)}
          />
        ))}
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
  },
  button: { flex: 1 },
});

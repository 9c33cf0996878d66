import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { TAG_APPEARANCE } from '../../../constants/appearance';
import { SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { TAGS } from '../../../screening/profiles';

const FILL_COLORS = { whitelist: 'answer', blacklist: 'blacklistFill' };

/** Reveals the tag buttons when its row is swiped left. */
export const TagSwipe = ({ rowKey, isEnabled, onTag, children }) => {
  const colors = useColors();
  const swipeableRef = useRef(null);
  const [openRowKey, setOpenRowKey] = useState(null);
  const isOpen = openRowKey === rowKey;

  // The list recycles this component for other rows, which must start closed.
  useEffect(() => {
    if (openRowKey !== null && !isOpen) {
      swipeableRef.current.reset();
      setOpenRowKey(null);
    }
  }, [openRowKey, isOpen]);

  const renderButtons = () => (
    <View aria-hidden={!isOpen} style={styles.buttons}>
      {TAGS.map(tag => (
        <Touchable
          key={tag}
          aria-label={TAG_APPEARANCE[tag].label}
          onPress={() => {
            swipeableRef.current.close();
            onTag(tag);
          }}
          style={[styles.button, { backgroundColor: colors[FILL_COLORS[tag]] }]}
        >
          <AppIcon name={TAG_APPEARANCE[tag].icon} color="onAccent" />
          <AppText
            variant="caption"
            color="onAccent"
            maxFontSizeMultiplier={1.3}
          >
            {TAG_APPEARANCE[tag].label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={40}
      renderRightActions={isEnabled ? renderButtons : undefined}
      onSwipeableWillOpen={() => setOpenRowKey(rowKey)}
      onSwipeableWillClose={() => setOpenRowKey(null)}
    >
      {children}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  button: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});

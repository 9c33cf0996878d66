import { chunk } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { SIZE, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { KEY_LETTERS } from '../../utils/keypadLetters';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const KEY_ROWS = chunk([...'123456789*0#'], 3);
const LONG_PRESS_MS = 500;
const SPOKEN_NAMES = { '*': 'Star', '#': 'Pound' };

const DialKey = ({ dialKey, longPress, color, onPress }) => {
  const { isShort } = useCompactLayout();
  const colors = useColors();
  const caption = longPress?.caption ?? KEY_LETTERS[dialKey]?.toUpperCase();
  return (
    // A Pressable takes one finger at a time, and would drop digits typed with two thumbs.
    <RectButton
      exclusive={false}
      accessible
      accessibilityRole="button"
      accessibilityLabel={SPOKEN_NAMES[dialKey] ?? dialKey}
      accessibilityActions={
        longPress && [{ name: 'longpress', label: longPress.label }]
      }
      onAccessibilityAction={longPress?.onLongPress}
      onPress={() => onPress(dialKey)}
      onLongPress={longPress?.onLongPress}
      delayLongPress={LONG_PRESS_MS}
      rippleColor={colors.ripple}
      style={[
        styles.key,
        isShort && styles.shortKey,
        { backgroundColor: colors[color] },
      ]}
    >
      <View style={styles.face}>
        <View style={styles.symbol}>
          {dialKey === '*' ? (
            <AppIcon name="asterisk" size={17} color="text" />
          ) : (
            <AppText
              allowFontScaling={false}
              style={isShort ? styles.shortDigit : styles.digit}
            >
              {dialKey}
            </AppText>
          )}
        </View>
        <View style={styles.caption}>
          {longPress?.icon ? (
            <AppIcon name={longPress.icon} size={14} color="secondaryText" />
          ) : (
            <AppText
              color="secondaryText"
              allowFontScaling={false}
              style={styles.letters}
            >
              {caption}
            </AppText>
          )}
        </View>
      </View>
    </RectButton>
  );
};

/**
 * The twelve keys. `longPresses` maps a key to `{ label, onLongPress }` with a
 * `caption` or an `icon`. `keyColor` names a theme color.
 */
export const DialKeys = ({ keyColor, longPresses = {}, onPress }) => {
  const { isShort } = useCompactLayout();
  const gap = isShort ? SPACE.xs : SPACE.sm;
  return (
    <View style={{ gap }}>
      {KEY_ROWS.map(row => (
        <View key={row[0]} style={[styles.row, { gap }]}>
          {row.map(dialKey => (
            <DialKey
              key={dialKey}
              dialKey={dialKey}
              longPress={longPresses[dialKey]}
              color={keyColor}
              onPress={onPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    height: SIZE.callControl,
    borderRadius: 20,
  },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  shortKey: { height: SIZE.touchTarget, borderRadius: 16 },
  symbol: { height: 30, justifyContent: 'center' },
  digit: { fontSize: 28, lineHeight: 32 },
  shortDigit: { fontSize: 24, lineHeight: 28 },
  caption: { height: 14, justifyContent: 'center' },
  letters: { fontSize: 11, lineHeight: 13, letterSpacing: 1 },
});

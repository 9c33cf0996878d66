import { chunk } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { KEY_LETTERS } from '../../utils/keypadLetters';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const KEY_ROWS = chunk([...'123456789*0#'], 3);
const SPOKEN_NAMES = { '*': 'Star', '#': 'Pound' };

const DialKey = ({ dialKey, longPress, color, onPress }) => {
  const { isShort } = useCompactLayout();
  const caption = longPress?.caption ?? KEY_LETTERS[dialKey]?.toUpperCase();
  return (
    <Touchable
      aria-label={SPOKEN_NAMES[dialKey] ?? dialKey}
      accessibilityActions={
        longPress && [{ name: 'longpress', label: longPress.label }]
      }
      onAccessibilityAction={longPress?.onLongPress}
      onPress={() => onPress(dialKey)}
      onLongPress={longPress?.onLongPress}
      style={[
        styles.key,
        isShort && styles.shortKey,
        { backgroundColor: color },
      ]}
    >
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
    </Touchable>
  );
};

/**
 * The twelve keys. `longPresses` maps a key to `{ label, onLongPress }` with a
 * `caption` or an `icon`. `keyColor` names a theme color.
 */
export const DialKeys = ({ keyColor, longPresses = {}, onPress }) => {
  const colors = useColors();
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
              color={colors[keyColor]}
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
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
  shortKey: { height: SIZE.touchTarget, borderRadius: 16 },
  symbol: { height: 30, justifyContent: 'center' },
  digit: { fontSize: 28, lineHeight: 32 },
  shortDigit: { fontSize: 24, lineHeight: 28 },
  caption: { height: 14, justifyContent: 'center' },
  letters: { fontSize: 11, lineHeight: 13, letterSpacing: 1 },
});

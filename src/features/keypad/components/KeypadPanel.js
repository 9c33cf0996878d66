import { StyleSheet, View } from 'react-native';
import { DialKeys } from '../../../components/common/DialKeys';
import { PillButton } from '../../../components/common/PillButton';
import { RADIUS, SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useDialStore, useSystemStore } from '../../../store/StoreProvider';
import { useCanDial } from '../useCanDial';
import { NumberField } from './NumberField';

/** `field` is the result of `useDialField`. */
export const KeypadPanel = ({ field, onCall }) => {
  const colors = useColors();
  const { isShort } = useCompactLayout();
  const canDial = useCanDial(field.dialString);
  const dialVoicemail = useDialStore(state => state.dialVoicemail);
  const playKeyFeedback = useSystemStore(state => state.playKeyFeedback);
  const spacing = isShort ? SPACE.sm : 14;

  const pressKey = key => {
    field.insertCharacter(key);
    playKeyFeedback(key);
  };

  const createInsertion = (character, label, caption) => ({
    label,
    caption,
    onLongPress: () => field.insertCharacter(character),
  });

  // A slow press of 1 within a number must type the digit, not start a call.
  const voicemailLongPress =
    field.dialString === ''
      ? { label: 'Call voicemail', onLongPress: () => dialVoicemail() }
      : { label: 'Type 1', onLongPress: () => pressKey('1') };

  const longPresses = {
    1: { ...voicemailLongPress, icon: 'voicemail' },
    0: createInsertion('+', 'Type plus', '+'),
    '*': createInsertion(',', 'Add a pause', 'PAUSE'),
    '#': createInsertion(';', 'Add a wait', 'WAIT'),
  };

  return (
    <View style={[styles.panel, { backgroundColor: colors.keypadPanel }]}>
      <NumberField field={field} />
      <DialKeys
        keyColor="raisedSurface"
        longPresses={longPresses}
        onPress={pressKey}
      />
      <PillButton
        tone="call"
        icon="phone"
        label="Call"
        disabled={!canDial}
        onPress={onCall}
        style={[styles.callButton, { marginVertical: spacing }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  callButton: { alignSelf: 'center', minWidth: 148 },
});

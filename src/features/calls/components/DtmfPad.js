import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DialKeys } from '../../../components/common/DialKeys';
import { SPACE } from '../../../constants/layout';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useCallStore } from '../../../store/StoreProvider';

const VISIBLE_TONE_COUNT = 18;

export const DtmfPad = ({ callId, onClose }) => {
  const sendDtmfTone = useCallStore(state => state.sendDtmfTone);
  const [sentTones, setSentTones] = useState('');
  useBackHandler(true, onClose);

  const pressKey = key => {
    setSentTones(tones => (tones + key).slice(-VISIBLE_TONE_COUNT));
    sendDtmfTone(callId, key);
  };

  return (
    <View style={styles.pad}>
      <AppText
        variant={sentTones ? 'heading' : 'body'}
        color={sentTones ? 'text' : 'secondaryText'}
        align="center"
        allowFontScaling={false}
        style={styles.tones}
      >
        {sentTones || 'Keys send tones'}
      </AppText>
      <DialKeys keyColor="insetSurface" onPress={pressKey} />
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  tones: { lineHeight: 26 },
});

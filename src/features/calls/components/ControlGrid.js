import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/layout';
import { TABS } from '../../../constants/routes';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { isLiveCall } from '../../../store/callStore';
import { useCallStore, useDeviceStore } from '../../../store/StoreProvider';
import { AudioRouteControl } from './AudioRouteControl';
import { CallControl } from './CallButtons';

export const ControlGrid = ({ call, onOpenKeypad }) => {
  const openTab = useOpenTab();
  const { isShort } = useCompactLayout();
  const requestUnlock = useDeviceStore(state => state.requestUnlock);
  const isMuted = useCallStore(state => state.audio.isMuted);
  const setMuted = useCallStore(state => state.setMuted);
  const holdCall = useCallStore(state => state.holdCall);
  const resumeCall = useCallStore(state => state.resumeCall);
  const swapCalls = useCallStore(state => state.swapCalls);
  const mergeCalls = useCallStore(state => state.mergeCalls);
  const isLive = isLiveCall(call);
  const isHeld = call.state === 'holding';

  const addCall = async () => {
    if (await requestUnlock()) {
      openTab(TABS.keypad);
    }
  };

  return (
    <View style={[styles.grid, { rowGap: isShort ? SPACE.sm : SPACE.lg }]}>
      <CallControl
        label="Mute"
        icon={isMuted ? 'microphone-off' : 'microphone'}
        isOn={isMuted}
        disabled={!isLive || !(call.canMute || isMuted)}
        onPress={() => setMuted(!isMuted)}
      />
      <CallControl
        label="Keypad"
        icon="dialpad"
        disabled={!['dialing', 'active'].includes(call.state)}
        onPress={onOpenKeypad}
      />
      <AudioRouteControl disabled={!isLive} />
      <CallControl
        label={isHeld ? 'Resume' : 'Hold'}
        icon={isHeld ? 'play' : 'pause'}
        isOn={isHeld}
        disabled={!isLive || !(call.canHold || isHeld)}
        onPress={() => (isHeld ? resumeCall : holdCall)(call.id)}
      />
      <CallControl
        label="Add call"
        icon="phone-plus"
        disabled={!isLive || !call.canAddCall}
        onPress={addCall}
      />
      <CallControl
        label="Swap"
        icon="swap-horizontal"
        disabled={!isLive || !call.canSwap}
        onPress={() => swapCalls(call.id)}
      />
      <CallControl
        label="Merge"
        icon="call-merge"
        disabled={!isLive || !call.canMerge}
        onPress={() => mergeCalls(call.id)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

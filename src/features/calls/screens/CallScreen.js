import { useCallback, useEffect } from 'react';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useCallStore, useDeviceStore } from '../../../store/StoreProvider';
import { deriveCallView } from '../callView';
import { IncomingCall } from '../components/IncomingCall';
import { OngoingCall } from '../components/OngoingCall';

export const CallScreen = ({ navigation }) => {
  const calls = useCallStore(state => state.calls);
  const confirmCallScreenVisible = useCallStore(
    state => state.confirmCallScreenVisible,
  );
  const isLocked = useDeviceStore(state => state.isLocked);
  const lockRevision = useDeviceStore(state => state.lockRevision);
  const requestUnlock = useDeviceStore(state => state.requestUnlock);
  const { primaryCall, otherCalls, participants } = deriveCallView(calls);
  const primaryCallId = primaryCall?.id;

  const leaveScreen = useCallback(async () => {
    if ((await requestUnlock()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation, requestUnlock]);

  useBackHandler(isLocked, leaveScreen);

  useEffect(() => {
    if (isLocked && primaryCallId) {
      confirmCallScreenVisible();
    }
  }, [isLocked, lockRevision, primaryCallId, confirmCallScreenVisible]);

  if (primaryCall === null) {
    return null;
  }
  return primaryCall.state === 'ringing' ? (
    <IncomingCall call={primaryCall} otherCalls={otherCalls} />
  ) : (
    <OngoingCall
      call={primaryCall}
      otherCalls={otherCalls}
      participants={participants}
      onLeave={leaveScreen}
    />
  );
};

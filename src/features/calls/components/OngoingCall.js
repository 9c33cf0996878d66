import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { IconButton } from '../../../components/common/IconButton';
import { SPACE } from '../../../constants/layout';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useSimLabel } from '../../../hooks/useSimLabel';
import { isLiveCall } from '../../../store/callStore';
import { useCallStore } from '../../../store/StoreProvider';
import { describeCallState } from '../callView';
import { useCallParty } from '../useCallParty';
import { CallAction } from './CallButtons';
import { CallerName } from './CallerName';
import { CallLayout } from './CallLayout';
import { CallPill } from './CallPill';
import { CallPrompts } from './CallPrompts';
import { CallTimer } from './CallTimer';
import { ControlGrid } from './ControlGrid';
import { DtmfPad } from './DtmfPad';
import { Participants } from './Participants';

const OngoingCaller = ({ call, hasAvatar }) => {
  const { isShort } = useCompactLayout();
  const party = useCallParty(call);
  const simLabel = useSimLabel(call.simSlot);
  const hasTimer = call.startedAt !== null && isLiveCall(call);
  return (
    <>
      {hasAvatar && <Avatar {...party.avatar} size={isShort ? 64 : 104} />}
      <CallerName
        title={party.title}
        details={[party.name && party.getFormattedNumber(), simLabel]}
      />
      <CallPill variant="rowTitle">
        {describeCallState(call)}
        {hasTimer && ' · '}
        {hasTimer && <CallTimer startedAt={call.startedAt} />}
      </CallPill>
    </>
  );
};

/** A call that is dialing, active, on hold or has just ended. */
export const OngoingCall = ({ call, otherCalls, participants, onLeave }) => {
  const { isShort } = useCompactLayout();
  const endCall = useCallStore(state => state.endCall);
  const [keypadCallId, setKeypadCallId] = useState(null);
  const isLive = isLiveCall(call);
  const isKeypadOpen = isLive && keypadCallId === call.id;
  const closeKeypad = () => setKeypadCallId(null);

  const panel = (
    <>
      {isKeypadOpen ? (
        <DtmfPad callId={call.id} onClose={closeKeypad} />
      ) : (
        <ControlGrid
          call={call}
          onOpenKeypad={() => setKeypadCallId(call.id)}
        />
      )}
      <View style={[styles.endRow, isShort && styles.shortEndRow]}>
        <CallAction
          label="End call"
          hasCaption={false}
          icon="phone-hangup"
          fill="decline"
          disabled={!isLive}
          onPress={() => endCall(call.id)}
        />
        {isKeypadOpen && (
          <IconButton
            icon="keyboard-close"
            label="Hide keypad"
            onPress={closeKeypad}
            style={styles.hideButton}
          />
        )}
      </View>
      <CallPrompts call={call} />
    </>
  );

  return (
    <CallLayout
      call={call}
      otherCalls={otherCalls}
      panel={panel}
      leadingButton={
        <IconButton
          tone="overlay"
          icon="chevron-down"
          label="Hide call screen"
          onPress={onLeave}
        />
      }
    >
      <OngoingCaller
        call={call}
        hasAvatar={!isKeypadOpen && participants.length === 0}
      />
      {participants.length > 0 && !isKeypadOpen && (
        <Participants calls={participants} />
      )}
    </CallLayout>
  );
};

const styles = StyleSheet.create({
  endRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACE.lg,
  },
  shortEndRow: { marginTop: SPACE.sm },
  hideButton: { position: 'absolute', right: '11%' },
});

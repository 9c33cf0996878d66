import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { PillButton } from '../../../components/common/PillButton';
import { TAG_APPEARANCE } from '../../../constants/appearance';
import { SPACE } from '../../../constants/layout';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useProfileInForce } from '../../../hooks/useProfileInForce';
import { useSimLabel } from '../../../hooks/useSimLabel';
import { hasUnreadableTags } from '../../../store/data/snapshotFiles';
import { useCallStore, useDataStore } from '../../../store/StoreProvider';
import { formatNumberLabel } from '../../../utils/text';
import { describeAnswerEffect } from '../callView';
import { useCallParty } from '../useCallParty';
import { CallAction } from './CallButtons';
import { CallerName } from './CallerName';
import { CallLayout } from './CallLayout';
import { CallPill } from './CallPill';
import { PulsingRings } from './PulsingRings';

const IncomingCaller = ({ call, isWaiting }) => {
  const { isShort } = useCompactLayout();
  const party = useCallParty(call);
  const simLabel = useSimLabel(call.simSlot);
  const areTagsUnreadable = useDataStore(hasUnreadableTags);
  const { source } = useProfileInForce();
  const avatarSize = isShort ? 72 : 120;
  const tag = TAG_APPEARANCE[party.tag];

  return (
    <>
      <CallPill icon={simLabel ? 'sim' : 'phone-incoming'}>
        {[isWaiting ? 'Call waiting' : 'Incoming call', simLabel]
          .filter(Boolean)
          .join(' · ')}
      </CallPill>
      {!(isShort && isWaiting) && (
        <PulsingRings size={avatarSize}>
          <Avatar {...party.avatar} size={avatarSize} />
        </PulsingRings>
      )}
      <CallerName
        title={party.title}
        details={[
          party.contact && formatNumberLabel(party.label),
          party.name && party.getFormattedNumber(),
        ]}
      />
      {!areTagsUnreadable && (
        <CallPill icon={tag.icon}>{tag.icon ? tag.label : 'Untagged'}</CallPill>
      )}
      {source === 'emergency' && (
        <CallPill icon="alarm-light">After your emergency call</CallPill>
      )}
      {call.isBypassed && (
        <CallPill icon="alarm-light">Repeat call · Emergency bypass</CallPill>
      )}
    </>
  );
};

export const IncomingCall = ({ call, otherCalls }) => {
  const answerCall = useCallStore(state => state.answerCall);
  const declineCall = useCallStore(state => state.declineCall);
  const endCall = useCallStore(state => state.endCall);
  const activeCall = otherCalls.find(({ state }) => state === 'active');
  const answerEffect = describeAnswerEffect(otherCalls);

  const endCallAndAnswer = async () => {
    await endCall(activeCall.id);
    await answerCall(call.id);
  };

  const panel = (
    <>
      {answerEffect && (
        <AppText
          variant="secondary"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {answerEffect}
        </AppText>
      )}
      <View style={styles.actions}>
        <CallAction
          label="Decline"
          icon="phone-hangup"
          fill="decline"
          onPress={() => declineCall(call.id)}
        />
        <CallAction
          label="Answer"
          icon="phone"
          fill="answer"
          onPress={() => answerCall(call.id)}
        />
      </View>
      {activeCall && (
        <PillButton
          isSmall
          tone="text"
          label="End current call and answer"
          onPress={endCallAndAnswer}
        />
      )}
    </>
  );

  return (
    <CallLayout call={call} otherCalls={otherCalls} panel={panel}>
      <IncomingCaller call={call} isWaiting={otherCalls.length > 0} />
    </CallLayout>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
  },
});

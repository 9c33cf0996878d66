import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { IconButton } from '../../../components/common/IconButton';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { useCallStore } from '../../../store/StoreProvider';
import { useCallParty } from '../useCallParty';

const ParticipantRow = ({ call }) => {
  const colors = useColors();
  const { title, avatar } = useCallParty(call);
  const separateCall = useCallStore(state => state.separateCall);
  const endCall = useCallStore(state => state.endCall);
  return (
    <View style={[styles.row, { backgroundColor: colors.overlayDark }]}>
      <Avatar {...avatar} size={36} />
      <AppText
        variant="rowTitle"
        color="onAccent"
        numberOfLines={1}
        style={styles.name}
      >
        {title}
      </AppText>
      <IconButton
        tone="overlay"
        icon="call-split"
        label={`Talk privately with ${title}`}
        disabled={!call.canSeparate}
        onPress={() => separateCall(call.id)}
      />
      <IconButton
        tone="overlay"
        icon="phone-hangup"
        label={`Hang up on ${title}`}
        disabled={!call.canDisconnect}
        onPress={() => endCall(call.id)}
      />
    </View>
  );
};

export const Participants = ({ calls }) => (
  <View style={styles.list}>
    {calls.map(call => (
      <ParticipantRow key={call.id} call={call} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch', gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.card,
  },
  name: { flex: 1 },
});

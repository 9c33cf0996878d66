import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { RADIUS, SIZE, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { describeCallState } from '../callView';
import { useCallParty } from '../useCallParty';
import { CallTimer } from './CallTimer';

export const OtherCallBanner = ({ call }) => {
  const colors = useColors();
  const { title } = useCallParty(call);
  const stateLabel = describeCallState(call);
  return (
    <View
      accessible
      aria-label={`${title}, ${stateLabel}`}
      style={[styles.banner, { backgroundColor: colors.overlay }]}
    >
      <AppIcon
        name={call.state === 'holding' ? 'pause-circle' : 'phone-in-talk'}
        color="onAccent"
      />
      <View style={styles.text}>
        <AppText
          variant="label"
          color="onAccent"
          align="left"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="onAccent"
          maxFontSizeMultiplier={1.3}
        >
          {stateLabel}
        </AppText>
      </View>
      {call.startedAt && (
        <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
          <CallTimer startedAt={call.startedAt} />
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});

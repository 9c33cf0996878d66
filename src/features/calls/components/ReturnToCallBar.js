import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { SCREEN_MARGIN, SIZE, SPACE } from '../../../constants/layout';
import { ROUTES } from '../../../constants/routes';
import { useColors } from '../../../hooks/useColors';
import { useCallStore } from '../../../store/StoreProvider';
import { deriveCallView, describeCallState } from '../callView';
import { useCallParty } from '../useCallParty';
import { CallTimer } from './CallTimer';

/** Mounted only while a call is live. It extends under the status bar. */
export const ReturnToCallBar = () => {
  const navigation = useNavigation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const call = useCallStore(state => deriveCallView(state.calls).primaryCall);
  const { title } = useCallParty(call);

  return (
    <Touchable
      aria-label={`Return to call with ${title}`}
      onPress={() => navigation.navigate(ROUTES.call)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.answer,
          minHeight: SIZE.touchTarget + top,
          paddingTop: top,
        },
      ]}
    >
      <AppIcon name="phone-in-talk" size={20} color="onAccent" />
      <AppText
        variant="label"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        Return to call · {title}
      </AppText>
      <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
        {call.state === 'active' && call.startedAt ? (
          <CallTimer startedAt={call.startedAt} />
        ) : (
          describeCallState(call)
        )}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
});

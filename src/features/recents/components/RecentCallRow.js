import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/common/IconButton';
import { TAG_APPEARANCE } from '../../../constants/appearance';
import { SCREEN_MARGIN, SIZE, SPACE } from '../../../constants/layout';
import { ROUTES } from '../../../constants/routes';
import { useCaller } from '../../../hooks/useCaller';
import { useColors } from '../../../hooks/useColors';
import { useSimLabel } from '../../../hooks/useSimLabel';
import { useTagWithUndo } from '../../../hooks/useTagWithUndo';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { describeCallKind } from '../../../screening/decisionText';
import { TAGS } from '../../../screening/profiles';
import { useDialStore } from '../../../store/StoreProvider';
import { formatDuration } from '../../../utils/dateFormat';
import { CallSummary } from './CallSummary';
import { TagSwipe } from './TagSwipe';

const CALL_ACTION = { name: 'activate', label: 'Call' };
const TAG_ACTIONS = TAGS.map(tag => ({
  name: tag,
  label: TAG_APPEARANCE[tag].label,
}));

/** @param {{row: HistoryRow}} props */
export const RecentCallRow = memo(({ row }) => {
  const navigation = useNavigation();
  const colors = useColors();
  const caller = useCaller(row.number, row.name);
  const simLabel = useSimLabel(row.simSlot);
  const time = useTimeFormat().formatTime(row.time);
  const dialNumber = useDialStore(state => state.dialNumber);
  const tagWithUndo = useTagWithUndo();

  const kindLabel = describeCallKind(row);
  const duration = row.durationSec > 0 ? formatDuration(row.durationSec) : null;
  const details = [
    row.event?.decision === 'bypassed' && 'Bypassed',
    simLabel,
  ].filter(Boolean);

  const callBack = () => dialNumber(row.number);
  const tagCaller = tag =>
    tagWithUndo([{ normalized: caller.normalized }], tag, caller.title);

  return (
    <TagSwipe rowKey={row.key} isEnabled={caller.canBeTagged} onTag={tagCaller}>
      <View style={[styles.row, { backgroundColor: colors.background }]}>
        {/* Unlike a Pressable, a RectButton is canceled by the swipe, which must not place a call. */}
        <RectButton
          enabled={!caller.isWithheld}
          rippleColor={colors.ripple}
          onPress={callBack}
          style={styles.button}
        >
          <View
            accessible
            aria-label={[caller.title, kindLabel, duration, ...details, time]
              .filter(Boolean)
              .join(', ')}
            accessibilityActions={[
              ...(caller.isWithheld ? [] : [CALL_ACTION]),
              ...(caller.canBeTagged ? TAG_ACTIONS : []),
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              actionName === CALL_ACTION.name
                ? callBack()
                : tagCaller(actionName)
            }
            style={styles.summary}
          >
            <CallSummary
              caller={caller}
              kind={row.kind}
              outcome={duration ?? kindLabel}
              details={details}
              time={time}
            />
          </View>
        </RectButton>
        <IconButton
          tone="plain"
          icon="information-outline"
          label={`Details of ${caller.title}`}
          onPress={() =>
            navigation.navigate(ROUTES.contactDetail, { number: row.number })
          }
        />
      </View>
    </TagSwipe>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
  button: { flex: 1 },
  summary: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: SPACE.sm,
  },
});

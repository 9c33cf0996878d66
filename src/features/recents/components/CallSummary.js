import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { TagBadge } from '../../../components/common/TagBadge';
import { CALL_KIND_APPEARANCE } from '../../../constants/appearance';
import { SCREEN_MARGIN, SIZE, SPACE } from '../../../constants/layout';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useSimLabel } from '../../../hooks/useSimLabel';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { describeCallKind } from '../../../screening/decisionText';
import { formatDuration } from '../../../utils/dateFormat';

const NARROW_AVATAR_SIZE = 40;

// No-break spaces keep "SIM 1" whole when the line wraps.
const formatDetail = detail => ` · ${detail.replaceAll(' ', '\u00A0')}`;

/**
 * The content of a Recents row, as one accessibility element. `actions` is a
 * list of `{ name, label, performAction }`.
 */
export const CallSummary = ({ row, caller, actions }) => {
  const { isNarrow } = useCompactLayout();
  const simLabel = useSimLabel(row.simSlot);
  const time = useTimeFormat().formatTime(row.time);
  const { icon, color, isAlert } = CALL_KIND_APPEARANCE[row.kind];
  const kindLabel = describeCallKind(row);
  const duration = row.durationSec > 0 ? formatDuration(row.durationSec) : null;
  const details = [
    row.event?.decision === 'bypassed' && 'Bypassed',
    simLabel,
  ].filter(Boolean);

  return (
    <View
      accessible
      aria-label={[caller.title, kindLabel, duration, ...details, time]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions
          .find(({ name }) => name === nativeEvent.actionName)
          ?.performAction()
      }
      style={styles.summary}
    >
      <Avatar
        {...caller.avatar}
        size={isNarrow ? NARROW_AVATAR_SIZE : SIZE.avatar}
      />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
            {caller.title}
          </AppText>
          <TagBadge isIconOnly tag={caller.tag} />
        </View>
        <View style={styles.outcomeLine}>
          <AppIcon name={icon} size={16} color={color} />
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.outcome}
          >
            <AppText
              variant="secondary"
              color={isAlert ? color : 'secondaryText'}
            >
              {duration ?? kindLabel}
            </AppText>
            {!isNarrow && details.map(formatDetail).join('')}
          </AppText>
        </View>
        {isNarrow && (
          <AppText variant="secondary" color="secondaryText">
            {[time, ...details].join(' · ')}
          </AppText>
        )}
      </View>
      {!isNarrow && (
        <AppText variant="secondary" color="secondaryText">
          {time}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: SPACE.sm,
  },
  lines: { flex: 1, gap: 3 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  outcomeLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  outcome: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { TagBadge } from '../../../components/common/TagBadge';
import { CALL_KIND_APPEARANCE } from '../../../constants/appearance';
import { SPACE } from '../../../constants/layout';
import { useCompactLayout } from '../../../hooks/useCompactLayout';

// No-break spaces keep "SIM 1" whole when the line wraps.
const formatDetail = detail => ` · ${detail.replaceAll(' ', '\u00A0')}`;

/** The visible content of a Recents row. `details` follow `outcome` on the second line. */
export const CallSummary = ({ caller, kind, outcome, details, time }) => {
  const { isNarrow } = useCompactLayout();
  const { icon, color, isAlert } = CALL_KIND_APPEARANCE[kind];
  return (
    <>
      <Avatar {...caller.avatar} size={isNarrow ? 40 : undefined} />
      <View style={styles.lines}>
        <View style={styles.line}>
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
              {outcome}
            </AppText>
            {isNarrow
              ? `\n${[time, ...details].join(' · ')}`
              : details.map(formatDetail).join('')}
          </AppText>
        </View>
      </View>
      {!isNarrow && (
        <AppText variant="secondary" color="secondaryText">
          {time}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  outcomeLine: { flexDirection: 'row', gap: SPACE.xs },
  outcome: { flex: 1 },
});

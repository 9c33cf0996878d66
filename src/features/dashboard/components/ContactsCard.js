import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SyncProgress } from '../../../components/common/SyncProgress';
import { Touchable } from '../../../components/common/Touchable';
import { TAG_APPEARANCE } from '../../../constants/appearance';
import { RADIUS, SIZE, SPACE } from '../../../constants/layout';
import { TABS } from '../../../constants/routes';
import { useColors } from '../../../hooks/useColors';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { getTagCounts } from '../../../screening/tagCounts';
import { hasUnreadableTags } from '../../../store/data/snapshotFiles';
import { useDataStore } from '../../../store/StoreProvider';
import { formatCount } from '../../../utils/text';
import { Statistic } from './Statistic';

const GROUPS = [
  { tag: 'whitelist', label: 'Whitelisted', color: 'whitelist' },
  { tag: 'blacklist', label: 'Blacklisted', color: 'blacklist' },
  { tag: 'untagged', label: 'Untagged', color: 'outline' },
];

const ProportionBar = ({ counts }) => {
  const colors = useColors();
  const groups = GROUPS.filter(({ tag }) => counts[tag] > 0);
  return (
    <View style={styles.bar}>
      {(groups.length > 0 ? groups : GROUPS.slice(-1)).map(({ tag, color }) => (
        <View
          key={tag}
          style={[
            styles.segment,
            { flex: Math.max(counts[tag], 1), backgroundColor: colors[color] },
          ]}
        />
      ))}
    </View>
  );
};

export const ContactsCard = () => {
  const openTab = useOpenTab();
  const counts = useDataStore(getTagCounts);
  const areTagsUnreadable = useDataStore(hasUnreadableTags);
  const openContacts = filter => openTab(TABS.contacts, { filter });

  return (
    <Card>
      <Touchable onPress={() => openContacts('all')} style={styles.header}>
        <AppText variant="rowTitle">
          {formatCount(counts.total, 'contact')}
        </AppText>
        <AppIcon name="chevron-right" color="secondaryText" />
      </Touchable>
      {!areTagsUnreadable && (
        <>
          <ProportionBar counts={counts} />
          <View style={styles.statistics}>
            {GROUPS.map(({ tag, label, color }) => (
              <Statistic
                key={tag}
                label={label}
                count={counts[tag]}
                icon={TAG_APPEARANCE[tag].icon}
                iconColor={color}
                onPress={() => openContacts(tag)}
              />
            ))}
          </View>
        </>
      )}
      <SyncProgress style={styles.progress} />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  bar: { flexDirection: 'row', gap: 3, marginHorizontal: SPACE.lg },
  segment: { minWidth: 8, height: 8, borderRadius: RADIUS.pill },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  progress: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});

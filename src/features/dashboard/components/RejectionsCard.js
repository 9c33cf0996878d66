import { startOfDay } from 'date-fns/startOfDay';
import { sumBy } from 'es-toolkit/math';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SPACE } from '../../../constants/layout';
import { TABS } from '../../../constants/routes';
import { useNow } from '../../../hooks/useNow';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useDataStore } from '../../../store/StoreProvider';
import { countRejectionsByDay } from '../rejectionCounts';
import { Statistic } from './Statistic';
import { WeekChart } from './WeekChart';

export const RejectionsCard = () => {
  const openTab = useOpenTab();
  const events = useDataStore(state => state.screeningEvents);
  const today = startOfDay(useNow()).getTime();
  const days = useMemo(
    () => countRejectionsByDay(events, today),
    [events, today],
  );
  const openRejectedCalls = () => openTab(TABS.recents, { filter: 'rejected' });

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="rowTitle" style={styles.title}>
          Calls rejected
        </AppText>
        <View style={styles.statistics}>
          <Statistic
            label="Today"
            accessibleName="Rejected today"
            count={days.at(-1).count}
            onPress={openRejectedCalls}
          />
          <Statistic
            label="Last 7 days"
            accessibleName="Rejected in the last 7 days"
            count={sumBy(days, day => day.count)}
            onPress={openRejectedCalls}
          />
        </View>
      </View>
      <WeekChart days={days} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.sm,
  },
  title: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  statistics: { flexDirection: 'row' },
});

import type { Tally } from '@deskhand/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  List,
  Screen,
  ScrollBody,
  TopBar,
  useWideWindow,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useAppSelector, usePagedRead } from '../../hooks';
import { selectAgency } from '../../redux/selectors';
import { spacing } from '../../theme';
import { byDay } from '../timeline/byDay';
import { daysOf, type ActivityFilter } from './activityFilter';
import { ActivityFilters } from './components/ActivityFilters';
import { CountsTable } from './components/CountsTable';
import { DailyChart } from './components/DailyChart';
import { FeedRow } from './components/FeedRow';

const usualFilter: ActivityFilter = { period: '7' };

const ActivityScreen = (): ReactElement => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const { timeZone } = useAppSelector(selectAgency);
  const [filter, setFilter] = useState(usualFilter);
  const [measure, setMeasure] = useState<Tally>('stageMoves');
  const query = {
    recruiter: filter.recruiter,
    ...daysOf(filter.period, timeZone),
  };
  const read = usePagedRead(
    'listActivity',
    { query },
    { live: true, keepPrevious: true },
  );
  const entries = useMemo(() => byDay(read.items), [read.items]);

  const totals = read.data && (
    <View style={styles.totals}>
      <DailyChart
        days={read.data.days}
        counts={read.data.counts}
        measure={measure}
        onMeasure={setMeasure}
      />
      <CountsTable
        counts={read.data.counts}
        measure={measure}
        onChoose={recruiter => setFilter({ ...filter, recruiter })}
      />
    </View>
  );
  const clearFilters = {
    label: t('common.clearFilters'),
    onPress: () => setFilter(usualFilter),
  };

  return (
    <Screen>
      <TopBar tab title={t('tabs.Activity')} />
      <ActivityFilters filter={filter} onChange={setFilter} />
      <SyncBanner read={read.data && read} />
      <View style={styles.panes}>
        {wide && totals && (
          <ScrollBody style={styles.pane}>{totals}</ScrollBody>
        )}
        <List
          style={styles.pane}
          data={entries}
          renderItem={({ item }) => <FeedRow {...item} />}
          onEndReached={read.loadMore}
          onRefresh={read.reload}
          ListHeaderComponent={wide ? null : totals}
          ListEmptyComponent={
            <ReadFallback read={read} errorTitle={t('activity.loadFailed')}>
              <EmptyState
                compact
                icon="chart-box-outline"
                title={t('activity.empty')}
                action={filter === usualFilter ? undefined : clearFilters}
              />
            </ReadFallback>
          }
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  totals: { gap: spacing.betweenCards, paddingTop: spacing.xs },
});

export default ActivityScreen;

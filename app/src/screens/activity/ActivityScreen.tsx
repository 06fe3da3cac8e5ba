import type { Tally } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Screen,
  ScrollBody,
  TopBar,
  useWideWindow,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { formatDate, formatTime } from '../../format';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline } from '../../redux/selectors';
import { spacing } from '../../theme';
import type { ActivityFilter } from './activityFilter';
import { ActivityFilters } from './components/ActivityFilters';
import { CountsTable } from './components/CountsTable';
import { ExportAction } from './components/ExportAction';
import { Feed } from './components/Feed';
import { FunnelRow } from './components/FunnelRow';
import { MeasureCard } from './components/MeasureCard';
import { useActivity } from './useActivity';

const usualFilter: ActivityFilter = { period: '7' };

const ActivityScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const wide = useWideWindow();
  const online = useAppSelector(selectOnline);
  const [filter, setFilter] = useState(usualFilter);
  const [measure, setMeasure] = useState<Tally>('stageMoves');
  const { query, loadedAt, ...read } = useActivity(filter);

  const totals = read.data && (
    <View style={styles.totals}>
      <MeasureCard
        totals={read.data}
        previous={read.data.previous}
        measure={measure}
        onMeasure={setMeasure}
      />
      <CountsTable
        counts={read.data.counts}
        measure={measure}
        onChoose={recruiter => setFilter({ ...filter, recruiter })}
        onOpen={(recruiter, tally) =>
          open('ActivityCount', { ...query, recruiter, tally })
        }
      />
      <FunnelRow />
    </View>
  );
  const clearFilters = {
    label: t('common.clearFilters'),
    onPress: () => setFilter(usualFilter),
  };

  return (
    <Screen>
      <TopBar tab title={t('tabs.Activity')}>
        <ExportAction query={query} />
      </TopBar>
      <ActivityFilters filter={filter} onChange={setFilter} />
      <SyncBanner hideOffline read={read.data && read} />
      {!online && loadedAt !== undefined && (
        <Banner
          style={styles.banner}
          icon="cloud-off-outline"
          message={t('activity.offline')}
          detail={t('activity.lastLoaded', {
            date: formatDate(loadedAt),
            time: formatTime(loadedAt),
          })}
        />
      )}
      <View style={styles.panes}>
        {wide && totals && (
          <ScrollBody style={styles.pane}>{totals}</ScrollBody>
        )}
        <Feed
          read={read}
          header={wide ? undefined : totals}
          whenEmpty={filter === usualFilter ? undefined : clearFilters}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  totals: { gap: spacing.betweenCards, paddingTop: spacing.xs },
});

export default ActivityScreen;

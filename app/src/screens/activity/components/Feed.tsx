import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, List, type Action } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import type { PagedRead } from '../../../hooks';
import { byDay } from '../../timeline/byDay';
import { FeedRow } from './FeedRow';

type Props = {
  read: PagedRead<'listActivity'>;
  header?: ReactElement;
  whenEmpty?: Action;
};

export const Feed = ({ read, header, whenEmpty }: Props): ReactElement => {
  const { t } = useTranslation();
  const entries = useMemo(() => byDay(read.items), [read.items]);

  return (
    <List
      style={styles.list}
      data={entries}
      renderItem={({ item }) => <FeedRow {...item} />}
      onEndReached={read.loadMore}
      onRefresh={read.reload}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <ReadFallback
          read={read.data ? { ...read, status: 'ready' } : read}
          errorTitle={t('activity.loadFailed')}
        >
          <EmptyState
            compact
            icon="chart-box-outline"
            title={t('activity.empty')}
            action={whenEmpty}
          />
        </ReadFallback>
      }
    />
  );
};

const styles = StyleSheet.create({ list: { flex: 1 } });

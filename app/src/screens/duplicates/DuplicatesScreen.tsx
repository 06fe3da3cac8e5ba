import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  List,
  Screen,
  SkeletonRows,
  Text,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { formatNumber } from '../../format';
import { usePagedRead } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { sizes, spacing } from '../../theme';
import { PairCard } from './components/PairCard';

const request = { query: { limit: 20 } };

const DuplicatesScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const read = usePagedRead('listDuplicates', request, { live: true });
  const count = read.data?.total ?? 0;

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('merge.list.title')} onBack={back} />
      <SyncBanner read={count > 0 ? read : undefined} />
      <List
        layout="cards"
        underDock={false}
        data={read.items}
        keyExtractor={pair => pair.candidate.id + pair.other.id}
        renderItem={({ item }) => (
          <PairCard pair={item} onMarked={read.reload} />
        )}
        onEndReached={read.loadMore}
        onRefresh={read.reload}
        ListHeaderComponent={
          count > 0 ? (
            <Text variant="meta" color="inkSoft" style={styles.intro}>
              {t('merge.list.intro', { count, total: formatNumber(count) })}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <ReadFallback
            read={read}
            errorTitle={t('merge.list.loadFailed')}
            skeleton={<SkeletonRows layout="cards" />}
          >
            <EmptyState
              icon="account-multiple-check-outline"
              hue="good"
              title={t('merge.list.empty')}
              detail={t('merge.list.emptyDetail')}
            />
          </ReadFallback>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ intro: { marginBottom: spacing.md } });

export default DuplicatesScreen;

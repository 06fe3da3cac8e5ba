import { daysToRestore } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, List, Screen, Text, TopBar } from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { usePagedRead } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { sizes, spacing } from '../../theme';
import { DeletedCard } from './components/DeletedCard';

const RecentlyDeletedScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const read = usePagedRead('listDeleted', { query: {} }, { live: true });
  const hasAny = read.items.length > 0;

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('deleted.title')} onBack={back} />
      <SyncBanner read={hasAny ? read : undefined} />
      <List
        layout="cards"
        underDock={false}
        data={read.items}
        keyExtractor={item => item.recordType + item.recordId}
        renderItem={({ item }) => (
          <DeletedCard deletion={item} onGone={read.reload} />
        )}
        onEndReached={read.loadMore}
        onRefresh={read.reload}
        ListHeaderComponent={
          hasAny ? (
            <Text variant="meta" color="inkSoft" style={styles.intro}>
              {t('deleted.intro', { days: daysToRestore })}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <ReadFallback read={read} errorTitle={t('deleted.loadFailed')}>
            <EmptyState
              icon="trash-can-outline"
              hue="slate"
              title={t('deleted.empty')}
              detail={t('deleted.emptyDetail', { days: daysToRestore })}
            />
          </ReadFallback>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ intro: { marginBottom: spacing.md } });

export default RecentlyDeletedScreen;

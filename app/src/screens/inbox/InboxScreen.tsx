import { threadFilters, type ThreadFilter } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  Row,
  RowGroup,
  Screen,
  Sheet,
  Text,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useScreens } from '../../navigation/useScreens';
import { spacing } from '../../theme';
import { InboundAddress } from './components/InboundAddress';
import { ThreadList } from './components/ThreadList';
import { useNewResumes } from './useNewResumes';
import { useThreads } from './useThreads';
import { maxUnreadCount, useUnreadCount } from './useUnreadCount';

const InboxScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const [filter, setFilter] = useState<ThreadFilter>('all');
  const [addressShown, setAddressShown] = useState(false);
  const list = useThreads({ filter });
  const unread = useUnreadCount();
  const waiting = useNewResumes();
  const counts: Partial<Record<ThreadFilter, number | string>> = {
    unread: unread < maxUnreadCount ? unread : `${maxUnreadCount - 1}+`,
    resumes: waiting.count,
  };

  const empty =
    filter === 'all' ? (
      <View style={styles.welcome}>
        <View>
          <EmptyState
            icon="email-outline"
            title={t('inbox.empty.all')}
            detail={t('inbox.address.help')}
          />
        </View>
        <InboundAddress />
      </View>
    ) : (
      <EmptyState
        icon="email-outline"
        hue="slate"
        title={t(`inbox.empty.${filter}`)}
        action={{
          label: t('common.clearFilters'),
          variant: 'tint',
          onPress: () => setFilter('all'),
        }}
      />
    );

  const newResumes =
    filter === 'resumes' && waiting.count > 0 ? (
      <RowGroup style={styles.newResumes}>
        <Row
          chevron
          icon="file-account-outline"
          hue="brand"
          title={t('resumes.new.review', { count: waiting.count })}
          subtitle={waiting.resumes
            .slice(0, 5)
            .map(({ name }) => name)
            .join(', ')}
          numberOfLines={1}
          onPress={() => open('NewResumes')}
        />
      </RowGroup>
    ) : null;

  return (
    <Screen>
      <TopBar tab title={t('inbox.title')}>
        <IconButton
          icon="at"
          label={t('inbox.address.title')}
          onPress={() => setAddressShown(true)}
        />
      </TopBar>
      <ChipRow>
        {threadFilters.map(name => (
          <Chip
            key={name}
            label={`${t(`inbox.filters.${name}`)} ${counts[name] || ''}`.trim()}
            selected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      <SyncBanner />
      <ThreadList
        key={filter}
        {...list}
        contentContainerStyle={styles.list}
        ListHeaderComponent={newResumes}
        ListEmptyComponent={
          <ReadFallback read={list.read} errorTitle={t('inbox.loadFailed')}>
            {empty}
          </ReadFallback>
        }
      />
      <Sheet
        visible={addressShown}
        onClose={() => setAddressShown(false)}
        title={t('inbox.address.title')}
      >
        <Text color="inkSoft">{t('inbox.address.help')}</Text>
        <InboundAddress onUse={() => setAddressShown(false)} />
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  welcome: { flexGrow: 1, justifyContent: 'center' },
  newResumes: { marginBottom: spacing.betweenCards },
});

export default InboxScreen;

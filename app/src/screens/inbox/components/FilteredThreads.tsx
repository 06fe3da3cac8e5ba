import type { ThreadFilter } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Row, RowGroup } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import { MailboxLink } from '../../mailbox/components/MailboxLink';
import type { useNewResumes } from '../useNewResumes';
import { useThreads } from '../useThreads';
import { InboundAddress } from './InboundAddress';
import { ThreadList } from './ThreadList';

type Props = {
  filter: ThreadFilter;
  waiting: ReturnType<typeof useNewResumes>;
  onClear: () => void;
};

export const FilteredThreads = ({
  filter,
  waiting,
  onClear,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const list = useThreads({ filter });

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
        <MailboxLink />
      </View>
    ) : (
      <EmptyState
        icon="email-outline"
        hue="slate"
        title={t(`inbox.empty.${filter}`)}
        action={{
          label: t('common.clearFilters'),
          variant: 'tint',
          onPress: onClear,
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
    <ThreadList
      {...list}
      contentContainerStyle={styles.list}
      ListHeaderComponent={newResumes}
      ListEmptyComponent={
        <ReadFallback read={list.read} errorTitle={t('inbox.loadFailed')}>
          {empty}
        </ReadFallback>
      }
    />
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  welcome: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  newResumes: { marginBottom: spacing.betweenCards },
});

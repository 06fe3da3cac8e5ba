import type { EmailMessage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, List } from '../../components';
import { ReadFallback } from '../../components/connected';
import { useAppSelector, usePagedRead } from '../../hooks';
import { spacing } from '../../theme';
import { DraftRow, UnsentRow } from './components/OutboxRows';
import { selectDrafts, type NamedDraft } from './drafts';
import { selectFailedEmails, selectUnsentEmails } from './selectors';

/** What needs the user comes first: failures, then drafts, then what goes by itself. */
export const OutboxList = (): ReactElement => {
  const { t } = useTranslation();
  const read = usePagedRead('listOutbox', { query: {} });
  const failed = useAppSelector(selectFailedEmails);
  const drafts = useAppSelector(selectDrafts);
  const queued = useAppSelector(selectUnsentEmails).filter(
    ({ status }) => status === 'queued',
  );

  return (
    <List<EmailMessage | NamedDraft>
      layout="grouped"
      data={[...failed, ...drafts, ...queued]}
      renderItem={({ item }) =>
        'status' in item ? (
          <UnsentRow email={item} />
        ) : (
          <DraftRow draft={item} />
        )
      }
      onEndReached={read.loadMore}
      onRefresh={read.reload}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <ReadFallback read={read} errorTitle={t('inbox.loadFailed')}>
          <EmptyState
            icon="send-check-outline"
            hue="good"
            title={t('mail.outbox.empty')}
            detail={t('mail.outbox.emptyDetail')}
          />
        </ReadFallback>
      }
    />
  );
};

const styles = StyleSheet.create({ list: { paddingTop: spacing.sm } });

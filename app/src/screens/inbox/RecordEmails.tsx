import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components';
import { ReadFallback } from '../../components/connected';
import { spacing } from '../../theme';
import { ThreadList } from './components/ThreadList';
import { useThreads } from './useThreads';

type Props = Pick<ComponentProps<typeof ThreadList>, 'onScroll'> & {
  recordType: 'candidate' | 'contact' | 'client';
  recordId: string;
};

/** A record's threads, archived ones too. A client's are those of its contacts. */
export const RecordEmails = ({
  recordType,
  recordId,
  ...listProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const list = useThreads({ recordId });
  return (
    <ThreadList
      {...list}
      hideLinks
      underDock={false}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <ReadFallback
          compact
          read={list.read}
          parentRecordId={recordId}
          errorTitle={t('inbox.loadFailed')}
        >
          <EmptyState
            compact
            icon="email-outline"
            title={t('inbox.empty.record')}
            detail={t(
              recordType === 'client'
                ? 'inbox.empty.clientDetail'
                : 'inbox.empty.personDetail',
            )}
          />
        </ReadFallback>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({ list: { paddingTop: spacing.lg } });

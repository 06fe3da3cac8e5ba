import type { TriggerLogEntry } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, EmptyState, List, Pill, Row, Text } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { formatShortTime, joinDetails } from '../../../format';
import { useMemberName, usePagedRead } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { inkOf, spacing, type Hue } from '../../../theme';

const hues: Record<TriggerLogEntry['status'], Hue> = {
  held: 'brand',
  paused: 'amber',
  sent: 'good',
  failed: 'bad',
  skipped: 'amber',
  cancelled: 'slate',
};

const Entry = ({ entry }: { entry: TriggerLogEntry }): ReactElement => {
  const { t } = useTranslation();
  const { open, openRecord } = useScreens();
  const memberName = useMemberName();
  const { status, reason, threadId } = entry;
  const name = entry.candidateName ?? t('sync.unnamed.candidate');

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(entry.templateName, entry.jobTitle)}
      numberOfLines={1}
      pill={
        <Pill hue={hues[status]} label={t(`triggers.log.statuses.${status}`)} />
      }
      onPress={() =>
        threadId
          ? open('Thread', { id: threadId })
          : openRecord('candidate', entry.candidateId)
      }
    >
      <Text variant="meta" color="inkSoft">
        {joinDetails(
          memberName(entry.memberId, 'first'),
          formatShortTime(entry.createdAt),
        )}
      </Text>
      {reason ? (
        <Text variant="meta" color={inkOf(hues[status])}>
          {reason}
        </Text>
      ) : null}
    </Row>
  );
};

export const TriggerLog = (): ReactElement => {
  const { t } = useTranslation();
  const read = usePagedRead('listTriggerLog', { query: {} }, { live: true });

  return (
    <List
      layout="grouped"
      underDock={false}
      contentContainerStyle={styles.list}
      data={read.items}
      renderItem={({ item }) => <Entry entry={item} />}
      onEndReached={read.loadMore}
      onRefresh={read.reload}
      ListEmptyComponent={
        <ReadFallback read={read} errorTitle={t('triggers.log.loadFailed')}>
          <EmptyState
            icon="history"
            title={t('triggers.log.empty')}
            detail={t('triggers.log.emptyDetail')}
          />
        </ReadFallback>
      }
    />
  );
};

const styles = StyleSheet.create({ list: { paddingTop: spacing.lg } });

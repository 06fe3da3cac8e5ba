import type { Job } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, List, SearchBox, SectionLabel } from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useRead } from '../../hooks';
import { spacing } from '../../theme';
import { useSearch } from '../../hooks/search/useSearch';
import { CandidateChoice } from './CandidateChoice';
import { Suggested } from './Suggested';
import { useAddToJob } from './useAddToJob';

type Props = { job: Job };

export const CandidateChoices = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const { rows, read, parsed, offline } = useSearch({ q, type: 'candidates' });
  const suggestions = useRead(
    'suggestCandidates',
    job.version > 0 ? { params: { id: job.id } } : undefined,
  );
  const searching = q.trim() !== '';
  const suggestedIds =
    (!searching && suggestions.data?.items.map(item => item.candidate.id)) ||
    [];
  const others = rows.filter(({ id }) => !suggestedIds.includes(id));
  const { add, dialog } = useAddToJob([
    ...suggestedIds,
    ...others.map(({ id }) => id),
  ]);
  const addOne = (id: string): Promise<void> => add(job, [id]);

  const empty =
    rows.length > 0 ? null : (
      <EmptyState
        compact
        icon={searching ? 'magnify' : 'account-outline'}
        title={t(searching ? 'common.noMatches' : 'jobs.adding.noCandidates')}
      />
    );

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          label={t('jobs.adding.search')}
          value={q}
          onChangeText={setQ}
          error={parsed.problem}
        />
      </View>
      <SyncBanner />
      <List
        layout="grouped"
        underDock={false}
        data={others}
        onEndReached={read.loadMore}
        renderItem={({ item }) => (
          <CandidateChoice job={job} person={item} onAdd={addOne} />
        )}
        ListHeaderComponent={
          rows.length > 0 && !searching ? (
            <>
              <Suggested job={job} read={suggestions} onAdd={addOne} />
              {others.length > 0 && (
                <SectionLabel label={t('jobs.adding.recent')} />
              )}
            </>
          ) : null
        }
        ListEmptyComponent={
          offline ? (
            empty
          ) : (
            <ReadFallback read={read} errorTitle={t('jobs.adding.loadFailed')}>
              {empty}
            </ReadFallback>
          )
        }
      />
      {dialog}
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

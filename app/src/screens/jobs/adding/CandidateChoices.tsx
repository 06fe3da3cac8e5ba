import type { Job } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, List, SearchBox, SectionLabel } from '../../../components';
import { ReadFallback, SyncBanner } from '../../../components/connected';
import { spacing } from '../../../theme';
import { useSearch } from '../../search/useSearch';
import { CandidateChoice } from './CandidateChoice';
import { useAddToJob } from './useAddToJob';

type Props = { job: Job };

export const CandidateChoices = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const { rows, read, parsed, offline } = useSearch({ q, type: 'candidates' });
  const { add, dialog } = useAddToJob(rows.map(row => row.id));
  const searching = q.trim() !== '';

  const empty = (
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
        data={rows}
        onEndReached={read.loadMore}
        renderItem={({ item }) => (
          <CandidateChoice
            job={job}
            person={item}
            onAdd={id => add(job, [id])}
          />
        )}
        ListHeaderComponent={
          rows.length > 0 && !searching ? (
            <>
              <SectionLabel label={t('jobs.adding.recent')} />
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

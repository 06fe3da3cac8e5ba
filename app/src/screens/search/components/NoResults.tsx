import { SEARCH_TYPES } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { useScreens } from '../../../navigation/useScreens';
import { listActiveFilters } from '../filters';
import { newRecords } from '../newRecords';
import type { Search } from '../../../hooks/search/searchDevice';
import type { Results } from '../../../hooks/search/useResults';

type Props = { search: Search; results: Results; onClearFilters: () => void };

export const NoResults = ({
  search: { criteria, query },
  results: { read, offline },
  onClearFilters,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const isFiltered = listActiveFilters(criteria).length > 0;

  if (
    !offline &&
    (read.status === 'failed' ||
      (read.status === 'loading' && !(read.data && query.hasTerms)))
  ) {
    return <ReadFallback read={read} errorTitle={t('search.loadFailed')} />;
  }
  if (query.hasTerms || isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title={t(
          query.hasTerms ? 'search.noMatches' : 'search.noneWithFilters',
        )}
        action={
          isFiltered || criteria.type
            ? {
                label: t('common.clearFilters'),
                variant: 'outline',
                onPress: onClearFilters,
              }
            : undefined
        }
      />
    );
  }
  const type = SEARCH_TYPES[criteria.type ?? 'candidates'];
  const add = {
    label: t(`search.add.${type}`),
    icon: 'plus',
    onPress: () => open(newRecords[type].form),
  } as const;
  if (offline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        hue="slate"
        title={t('search.noneOnDevice')}
        action={add}
      />
    );
  }
  return (
    <EmptyState
      title={t(`search.empty.${criteria.type ?? 'all'}`)}
      action={add}
      secondaryAction={
        type === 'candidate'
          ? {
              label: t('search.uploadResume'),
              onPress: () => open('CandidateForm', { upload: '1' }),
            }
          : undefined
      }
    >
      {type !== 'job' && (
        <Button
          variant="quiet"
          label={t('imports.offer')}
          onPress={() => open('ImportExport')}
        />
      )}
    </EmptyState>
  );
};

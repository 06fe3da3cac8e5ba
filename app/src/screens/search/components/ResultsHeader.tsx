import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  keepFocusProps,
  LinkButton,
  Text,
  useAnnouncement,
} from '../../../components';
import { formatNumber } from '../../../format';
import { spacing } from '../../../theme';
import { FirstSteps } from '../../agency/FirstSteps';
import { TodayList } from './TodayList';
import { listActiveFilters } from '../filters';
import type { Search } from '../../../hooks/search/searchDevice';
import type { Results } from '../../../hooks/search/useResults';
import type { Selection } from '../useSelection';
import { PastSearches } from './PastSearches';
import { SaveSearchSheet } from './SaveSearchSheet';

type Props = {
  search: Search;
  results: Results;
  selection: Selection;
  onSearch: (criteria: Search['criteria']) => void;
  onFilter: () => void;
};

export const ResultsHeader = ({
  search: { criteria, query },
  results: { rows, total },
  selection,
  onSearch,
  onFilter,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [saving, setSaving] = useState(false);
  // The sheet's form is costly to mount, so it waits until Save is pressed for this query.
  const [queryToSave, setQueryToSave] = useState<string>();
  const isNarrowed = query.hasTerms || listActiveFilters(criteria).length > 0;
  const isHome = !isNarrowed && !criteria.type;
  const summary = isHome
    ? t('search.recent')
    : t(`search.total.${criteria.type ?? 'all'}`, {
        count: total,
        total: formatNumber(total),
      });
  useAnnouncement(summary);

  return (
    <>
      <View
        style={[styles.header, rows.length === 0 && styles.withoutSummary]}
        {...keepFocusProps}
      >
        {isHome && <PastSearches onSearch={onSearch} />}
        {isHome && <FirstSteps />}
        {isHome && <TodayList />}
        {rows.length > 0 && (
          <View style={styles.summary}>
            <Text
              role={isHome ? 'heading' : undefined}
              aria-live="polite"
              variant={isHome ? 'label' : 'meta'}
              color="inkSoft"
              style={styles.count}
            >
              {summary}
            </Text>
            <LinkButton
              small
              label={t('search.filters.open')}
              onPress={onFilter}
            />
            {isNarrowed && (
              <LinkButton
                small
                label={t('common.save')}
                aria-label={t('search.saved.open')}
                onPress={() => {
                  setQueryToSave(criteria.q);
                  setSaving(true);
                }}
              />
            )}
            {!selection.picked &&
              rows.some(row => row.type === 'candidate') && (
                <LinkButton
                  small
                  label={t('search.selection.start')}
                  onPress={() => selection.pick([])}
                />
              )}
          </View>
        )}
      </View>
      {queryToSave === criteria.q && (
        <SaveSearchSheet
          criteria={criteria}
          visible={saving}
          onClose={() => setSaving(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  withoutSummary: { paddingBottom: spacing.md },
  // The links' touch targets overhang, which keeps the line as slim as a label.
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  count: { flexGrow: 1 },
});

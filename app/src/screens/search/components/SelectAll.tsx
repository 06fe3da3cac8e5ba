import { maxSelectedMatches } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { formatNumber } from '../../../format';
import { useServerAction } from '../../../hooks';
import type { Results } from '../../../hooks/search/useResults';

type Props = { results: Results; onPick: (candidateIds: string[]) => void };

/** Picks every candidate that the search finds, including those not loaded yet. */
export const SelectAll = ({
  results: { rows, total, criteria },
  onPick,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { busy, run } = useServerAction();
  const { type, ...query } = criteria;
  const allLoaded = total <= rows.length;
  if (type && type !== 'candidates') {
    return null;
  }

  async function pick(): Promise<void> {
    onPick(
      allLoaded
        ? rows.flatMap(row => (row.type === 'candidate' ? row.id : []))
        : (await call('listMatchingCandidates', { query })).candidateIds,
    );
  }

  // With no type chosen, the total counts other records too.
  const counted = total > maxSelectedMatches ? 'firstMatches' : 'allMatches';
  const unloaded = type ? counted : 'allCandidates';
  return (
    <Button
      variant="quiet"
      icon="checkbox-multiple-marked-outline"
      label={t(`search.selection.${allLoaded ? 'all' : unloaded}`, {
        total: formatNumber(Math.min(total, maxSelectedMatches)),
      })}
      busy={busy}
      disabled={total === 0}
      onPress={() => run(pick)}
    />
  );
};

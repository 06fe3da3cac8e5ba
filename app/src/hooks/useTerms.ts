import { distinct, maxLineLength, type TermField } from '@deskhand/core';
import { useMemo } from 'react';
import { useAppSelector } from './useAppSelector';
import { useRead } from './useRead';
import { selectOnline, selectRecords } from '../redux/selectors';

/** The agency's skills or tags that start as typed, then all those on this device. */
export function useTerms(field: TermField, typed = ''): string[] {
  const online = useAppSelector(selectOnline);
  const held = useAppSelector(state => selectRecords(state).candidate);
  const query = { field, q: typed.slice(0, maxLineLength) };
  const { data } = useRead('listTerms', online ? { query } : undefined, {
    keepPrevious: true,
  });
  return useMemo(
    () =>
      distinct([
        ...(data?.items ?? []).map(({ label }) => label),
        ...Object.values(held).flatMap(candidate => candidate[field]),
      ]),
    [data, held, field],
  );
}

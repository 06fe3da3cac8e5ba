import type { SearchRow } from '@deskhand/core';
import { useCallback, useState } from 'react';

export type Selection = {
  /** By id. Undefined unless candidates are being selected. */
  picked: ReadonlyMap<string, SearchRow> | undefined;
  /** Starts selecting, if need be, and adds the candidates among the rows. */
  pick(rows: SearchRow[]): void;
  toggle(row: SearchRow): void;
  stop(): void;
};

/** It outlasts a change of query, so a shortlist can be gathered from several searches. */
export function useSelection(): Selection {
  const [picked, setPicked] = useState<Selection['picked']>();
  const toggle = useCallback(
    (row: SearchRow) =>
      setPicked(before => {
        const after = new Map(before);
        return after.delete(row.id) ? after : after.set(row.id, row);
      }),
    [],
  );
  return {
    picked,
    toggle,
    pick(rows) {
      const candidates = rows.filter(row => row.type === 'candidate');
      setPicked(
        new Map([
          ...(picked ?? []),
          ...candidates.map(row => [row.id, row] as const),
        ]),
      );
    },
    stop: useCallback(() => setPicked(undefined), []),
  };
}

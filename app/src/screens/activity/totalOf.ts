import type { ActivityTotals, Tally } from '@deskhand/core';

export function totalOf({ counts }: ActivityTotals, tally: Tally): number {
  return counts.reduce((sum, row) => sum + row[tally], 0);
}

import { SEARCH_TIERS } from '@deskhand/core';
import type { Rank } from '../../db/search/ranking';
import { invalid } from '../../errors';

const CURSOR = /^(\d)\.(\d{1,15})\.(\d{1,10})$/;

export function writeCursor({ tier, lastActivityMs, offset }: Rank): string {
  return [SEARCH_TIERS.indexOf(tier), lastActivityMs, offset].join('.');
}

export function readCursor(cursor: string): Rank {
  const [, tierIndex, lastActivityMs, offset] = CURSOR.exec(cursor) ?? [];
  const tier = SEARCH_TIERS[Number(tierIndex)];
  if (!tier) {
    throw invalid(
      'cursor',
      "This page marker isn't valid. Load the list again.",
    );
  }
  return {
    tier,
    lastActivityMs: Number(lastActivityMs),
    offset: Number(offset),
  };
}

import {
  candidateLimits,
  type BulkBatch,
  type BulkChange,
} from '@deskhand/core';
import type { CandidateRow } from '../../db/tables/records';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import type { Result } from '../../http/handlers';
import { candidates } from '../candidates/repository';
import { findSurviving } from '../records/lookup';

function without(tags: string[], unwanted: string[]): string[] {
  const keys = new Set(unwanted.map(tag => tag.toLowerCase()));
  return tags.filter(tag => !keys.has(tag.toLowerCase()));
}

/** Gives the change that takes this one back, or nothing if the candidate was left alone. */
async function changeCandidate(
  tx: WriteTx,
  candidate: CandidateRow,
  change: BulkChange,
): Promise<BulkChange | undefined> {
  const { id, tags, ownerId, deletedAt } = candidate;
  if (Boolean(deletedAt) !== (change.action === 'restore')) {
    return undefined;
  }
  switch (change.action) {
    case 'tag': {
      const added = without(change.tags, tags);
      const room = candidateLimits.tags - tags.length;
      if (added.length === 0 || added.length > room) {
        return undefined;
      }
      await candidates.edit(tx, candidate, { tags: [...tags, ...added] });
      return { action: 'untag', tags: added };
    }
    case 'untag': {
      const kept = without(tags, change.tags);
      if (kept.length === tags.length) {
        return undefined;
      }
      await candidates.edit(tx, candidate, { tags: kept });
      return { action: 'tag', tags: without(tags, kept) };
    }
    case 'assign':
      if (change.ownerId === ownerId) {
        return undefined;
      }
      await candidates.edit(tx, candidate, { ownerId: change.ownerId });
      return { action: 'assign', ownerId };
    case 'delete':
      await candidates.delete(tx, id);
      return { action: 'restore' };
    case 'restore':
      await candidates.restore(tx, id);
      return { action: 'delete' };
  }
}

/** Someone a teammate has just deleted or erased is passed over, rather than holding up the rest. */
export async function changeCandidates(
  tx: WriteTx,
  { candidateIds, change }: BulkBatch,
): Promise<Result<'changeCandidates'>> {
  const undo = new Map<string, BulkBatch>();
  let anyFound = false;
  let changed = 0;
  for (const id of candidateIds) {
    const candidate = await findSurviving(tx, 'candidates', id);
    anyFound ||= candidate !== undefined;
    // Deleting a duplicate that has since been merged must not take the survivor.
    if (!candidate || (change.action === 'delete' && candidate.id !== id)) {
      continue;
    }
    const reverse = await changeCandidate(tx, candidate, change);
    if (reverse) {
      const key = JSON.stringify(reverse);
      const alike = undo.get(key)?.candidateIds ?? [];
      undo.set(key, {
        candidateIds: [...alike, candidate.id],
        change: reverse,
      });
      changed += 1;
    }
  }
  if (!anyFound) {
    throw notFound('These candidates are no longer available.');
  }
  return { changed, undo: [...undo.values()] };
}

import { savedSearchLimits, type BodyOf } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict, notFound } from '../../errors';
import { getActiveMember } from '../members/service';
import { getRecord } from '../records/lookup';
import { parseQueryOrRefuse } from './service';

type SavedSearchRow = Rows['savedSearches'];

export async function listSavedSearches(
  db: AgencyDb,
  memberId: string,
): Promise<SavedSearchRow[]> {
  const saved = await db.list('savedSearches', { memberId });
  return saved.sort((a, b) => a.name.localeCompare(b.name));
}

export async function saveSearch(
  tx: WriteTx,
  memberId: string,
  { id, name, criteria }: BodyOf<'saveSearch'>,
): Promise<SavedSearchRow> {
  parseQueryOrRefuse(criteria.q);
  if (criteria.ownerId) {
    await getActiveMember(tx, criteria.ownerId);
  }
  if (criteria.jobId) {
    await getRecord(tx, 'job', criteria.jobId);
  }
  const saved = await listSavedSearches(tx, memberId);
  if (saved.some(other => other.name.toLowerCase() === name.toLowerCase())) {
    throw conflict(
      'duplicate_saved_search',
      'You already have a search with this name.',
    );
  }
  if (saved.length >= savedSearchLimits.perMember) {
    throw conflict(
      'too_many_saved_searches',
      `You can keep ${savedSearchLimits.perMember} saved searches. Delete one first.`,
    );
  }
  return tx.insert('savedSearches', { id, memberId, name, criteria });
}

export async function deleteSavedSearch(
  tx: WriteTx,
  memberId: string,
  id: string,
): Promise<Record<string, never>> {
  const saved = await tx.find('savedSearches', id);
  if (saved?.memberId !== memberId) {
    throw notFound('This saved search is no longer available.');
  }
  await tx.remove('savedSearches', id);
  return {};
}

import type { DuplicatePair, PageQuery } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { CandidateRow } from '../../db/tables/records';
import type { Result } from '../../http/handlers';
import { getNameKey } from '../candidates/nameKey';
import { addressesOf } from '../records/addresses';

type Holder = { key: string; id: string };
type Listing = Result<'listDuplicates'>;

const isEmail = (key: string): boolean => key.includes('@');

/** Both counts run along an index, so no candidate is read. */
async function listSharedKeys(db: AgencyDb): Promise<Holder[]> {
  const byAddress = await db
    .selectFrom('addresses')
    .select(['address as key', 'recordId as id'])
    .where('recordType', '=', 'candidate')
    .where('address', 'in', eb =>
      eb
        .selectFrom('addresses')
        .select('address')
        .groupBy('address')
        .having(eb.fn.countAll(), '>', 1),
    )
    .execute();
  const byName = await db
    .selectFrom('nameKeys')
    .select(['key', 'id'])
    .where('key', 'in', eb =>
      eb
        .selectFrom('nameKeys')
        .select('key')
        .groupBy('key')
        .having(eb.fn.countAll(), '>', 1),
    )
    .execute();
  return byAddress.concat(byName);
}

/** The ids of the live candidates who share each email, phone, or name and employer. */
async function listGroups(db: AgencyDb): Promise<string[][]> {
  const deletions = await db.list('deletions', { recordType: 'candidate' });
  const deleted = new Set(deletions.map(({ recordId }) => recordId));
  const groups = new Map<string, Set<string>>();
  for (const { key, id } of await listSharedKeys(db)) {
    if (!deleted.has(id)) {
      groups.set(key, (groups.get(key) ?? new Set<string>()).add(id));
    }
  }
  return [...groups.values()].map(ids => [...ids].sort());
}

/**
 * Each pair as its two ids. A candidate is paired with one other of their group at a time,
 * so 500 people with one switchboard number make 499 pairs and not 124,750.
 */
async function listPairs(db: AgencyDb): Promise<string[]> {
  const marks = await db.list('differentPeople');
  const different = new Set(
    marks.map(mark => `${mark.firstId}_${mark.secondId}`),
  );
  const pairs = (await listGroups(db)).flatMap(ids =>
    ids.flatMap(id => {
      const first = ids.find(other => !different.has(`${other}_${id}`));
      return first === id ? [] : `${first}_${id}`;
    }),
  );
  return [...new Set(pairs)].sort();
}

function sharedBy(
  db: AgencyDb,
  candidate: CandidateRow,
  other: CandidateRow,
): DuplicatePair['shared'] {
  const theirs = addressesOf(db, other);
  const shared = new Set<DuplicatePair['shared'][number]>(
    addressesOf(db, candidate)
      .filter(address => theirs.includes(address))
      .map(address => (isEmail(address) ? 'email' : 'phone')),
  );
  const nameKey = getNameKey(candidate);
  if (nameKey && nameKey === getNameKey(other)) {
    shared.add('nameAndEmployer');
  }
  return [...shared];
}

export async function readDuplicates(
  db: AgencyDb,
  { cursor = '', limit }: PageQuery,
): Promise<Listing> {
  const pairs = await listPairs(db);
  const remaining = pairs.filter(pair => pair > cursor);
  const page = remaining.slice(0, limit);
  const items: Listing['items'] = [];
  for (const pair of page) {
    const [candidate, other] = (
      await db.findMany('candidates', pair.split('_'))
    ).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    if (candidate && other) {
      items.push({ candidate, other, shared: sharedBy(db, candidate, other) });
    }
  }
  const nextCursor = (remaining.length > limit && page.at(-1)) || null;
  return { items, nextCursor, total: pairs.length };
}

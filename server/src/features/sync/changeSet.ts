import type { ApiError } from '@deskhand/core';
import { LRUCache } from 'lru-cache';
import type { AgencyDb } from '../../db/agencyDb';
import { listChangedIds, listChangeSizes } from '../../db/changeQueries';
import { maxBacklog } from '../../db/prune';
import type { TableName } from '../../db/tables';
import type { Keyed } from '../../db/tables/table';
import { conflict } from '../../errors';

export type SyncedRow = Keyed & { version: number; deletedAt?: string | null };

/** `row` is undefined if it no longer exists. */
export type ChangedRow = {
  table: TableName;
  id: string;
  version: number;
  row: SyncedRow | undefined;
};

/** The rows changed by consecutive transactions, before they are filtered for a member. */
type ChangeSet = {
  lastVersion: number;
  rows: ChangedRow[];
  agencyChanged: boolean;
};

type Touched = [TableName | 'agencies', string[]][];

const pageSize = 300;

// One write wakes every phone of its agency, and they all request the same version range.
const changeSets = new LRUCache<string, Promise<ChangeSet>>({
  max: 100,
  ttl: 1_000,
  ttlAutopurge: true,
});

export function createExpiredCursorError(): ApiError {
  return conflict(
    'cursor_expired',
    'This device is too far behind. Load the records again.',
  );
}

/** Returns the version of the last transaction in the page that follows `afterVersion`. */
async function getPageEndVersion(
  db: AgencyDb,
  afterVersion: number,
): Promise<number> {
  // Later writes go in the next page, so that `db.agency` is as recent as this page.
  const lastVersion = db.agency.version;
  const transactions = await listChangeSizes(db, { afterVersion, lastVersion });
  let recordCount = 0;
  let pageEndVersion = afterVersion;
  for (const { version, size } of transactions) {
    if (recordCount < pageSize) {
      pageEndVersion = version;
    }
    recordCount += size;
  }
  if (recordCount > maxBacklog) {
    throw createExpiredCursorError();
  }
  return pageEndVersion;
}

async function readChangeSet(
  db: AgencyDb,
  afterVersion: number,
): Promise<ChangeSet> {
  const lastVersion = await getPageEndVersion(db, afterVersion);
  const transactions = await listChangedIds(db, { afterVersion, lastVersion });

  let agencyChanged = false;
  const latestChanges = new Map<string, Omit<ChangedRow, 'row'>>();
  for (const { version, touched } of transactions) {
    for (const [table, ids] of JSON.parse(touched) as Touched) {
      if (table === 'agencies') {
        agencyChanged = true;
      } else {
        ids.forEach(id =>
          latestChanges.set(`${table} ${id}`, { table, id, version }),
        );
      }
    }
  }
  const rows: ChangedRow[] = [];
  for (const { table, id, version } of latestChanges.values()) {
    const row = (await db.find(table, id)) as SyncedRow | undefined;
    rows.push({ table, id, version: row?.version ?? version, row });
  }
  return { lastVersion, rows, agencyChanged };
}

/** Returns one page of changes after `afterVersion`. The result is shared between requests, so do not mutate it. */
export function getChangeSet(
  db: AgencyDb,
  afterVersion: number,
): Promise<ChangeSet> {
  const { id, epoch, version } = db.agency;
  const key = `${id} ${epoch} ${afterVersion} ${version}`;
  let changeSet = changeSets.get(key);
  if (!changeSet) {
    changeSet = readChangeSet(db, afterVersion);
    changeSets.set(key, changeSet);
    changeSet.catch(() => changeSets.delete(key));
  }
  return changeSet;
}

import type { ApiError, Change } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { listChangedIds, listChangeSizes } from '../../db/changeQueries';
import { maxBacklog } from '../../db/prune';
import { tables, type TableName } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { Keyed, Table } from '../../db/tables/table';
import { conflict } from '../../errors';

type Viewer = { db: AgencyDb; member: MemberRow };
type ChangePage = {
  cursor: string;
  changes: Change[];
  agencyChanged?: boolean;
};
type Touched = [TableName | 'agencies', string[]][];
type SyncedRow = Keyed & { version: number; deletedAt?: string | null };

const pageSize = 300;

// A role decides what the feed shows, so a cursor taken under another one is void.
const cursorPrefix = ({ db, member }: Viewer): string =>
  `${db.agency.epoch}.${member.role}.`;

export function currentCursor(viewer: Viewer): string {
  return cursorPrefix(viewer) + viewer.db.agency.version;
}

async function readChange(
  { db, member }: Viewer,
  name: TableName,
  id: string,
  version: number,
): Promise<Change | undefined> {
  const { entity, shownTo } = tables[name] as unknown as Table<SyncedRow>;
  const row = (await db.find(name, id)) as SyncedRow | undefined;
  const shown = row && shownTo ? shownTo(row, member) : row;
  if (!entity || (row && !shown)) {
    return undefined;
  }
  const record = (
    row && !row.deletedAt ? { ...shown, entity } : null
  ) as Change['record'];
  return { type: entity, id, version: row?.version ?? version, record };
}

function createExpiredCursorError(): ApiError {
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

/** Returns the current state of records changed after the cursor `since`. A page never splits a transaction. */
export async function readChanges(
  viewer: Viewer,
  since: string,
): Promise<ChangePage> {
  const { db } = viewer;
  const prefix = cursorPrefix(viewer);
  const afterVersion = since.startsWith(prefix)
    ? Number(since.slice(prefix.length))
    : NaN;
  const versionLag = db.agency.version - afterVersion;
  if (versionLag === 0) {
    return { cursor: since, changes: [] };
  }
  if (
    !Number.isInteger(afterVersion) ||
    versionLag < 0 ||
    versionLag > maxBacklog
  ) {
    throw createExpiredCursorError();
  }
  const lastVersion = await getPageEndVersion(db, afterVersion);
  const transactions = await listChangedIds(db, { afterVersion, lastVersion });

  let agencyChanged = false;
  const latest = new Map<string, [TableName, string, number]>();
  for (const { version, touched } of transactions) {
    for (const [name, ids] of JSON.parse(touched) as Touched) {
      if (name === 'agencies') {
        agencyChanged = true;
      } else {
        ids.forEach(id => latest.set(`${name} ${id}`, [name, id, version]));
      }
    }
  }
  const changes: Change[] = [];
  for (const reference of latest.values()) {
    const change = await readChange(viewer, ...reference);
    if (change) {
      changes.push(change);
    }
  }
  return { cursor: prefix + lastVersion, changes, agencyChanged };
}

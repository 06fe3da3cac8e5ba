import type { Change } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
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

/** The next records that changed, each as it is now. A page ends on a whole transaction. */
export async function readChanges(
  viewer: Viewer,
  since: string,
): Promise<ChangePage> {
  const { db } = viewer;
  const prefix = cursorPrefix(viewer);
  const seen = since.startsWith(prefix)
    ? Number(since.slice(prefix.length))
    : NaN;
  const behind = db.agency.version - seen;
  if (behind === 0) {
    return { cursor: since, changes: [] };
  }
  const expired = conflict(
    'cursor_expired',
    'This device is too far behind. Load the records again.',
  );
  if (!(behind > 0 && behind <= maxBacklog)) {
    throw expired;
  }
  const unseen = db
    .selectFrom('changes')
    .where('version', '>', seen)
    // Later writes wait for the next page, so that `db.agency` is as new as this one.
    .where('version', '<=', db.agency.version)
    .orderBy('version');

  let backlog = 0;
  let last = seen;
  for (const { version, size } of await unseen
    .select(['version', 'size'])
    .execute()) {
    last = backlog < pageSize ? version : last;
    backlog += size;
  }
  if (backlog > maxBacklog) {
    throw expired;
  }

  let agencyChanged = false;
  const latest = new Map<string, [TableName, string, number]>();
  for (const { version, touched } of await unseen
    .select(['version', 'touched'])
    .where('version', '<=', last)
    .execute()) {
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
  return { cursor: prefix + last, changes, agencyChanged };
}

import type { Change } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { maxBacklog } from '../../db/prune';
import { tables } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { Table } from '../../db/tables/table';
import {
  createExpiredCursorError,
  getChangeSet,
  type ChangedRow,
  type SyncedRow,
} from './changeSet';

type Viewer = { db: AgencyDb; member: MemberRow };
type ChangePage = {
  cursor: string;
  changes: Change[];
  agencyChanged?: boolean;
};

// A role decides what the feed shows, so a cursor taken under another one is void.
const cursorPrefix = ({ db, member }: Viewer): string =>
  `${db.agency.epoch}.${member.role}.`;

export function currentCursor(viewer: Viewer): string {
  return cursorPrefix(viewer) + viewer.db.agency.version;
}

/** Returns undefined if `member` may not see the row. */
function serializeChange(
  { table, id, version, row }: ChangedRow,
  member: MemberRow,
): Change | undefined {
  const { entity, shownTo } = tables[table] as unknown as Table<SyncedRow>;
  const visibleRow = row && shownTo ? shownTo(row, member) : row;
  if (!entity || (row && !visibleRow)) {
    return undefined;
  }
  const record = (
    row && !row.deletedAt ? { entity, ...visibleRow } : null
  ) as Change['record'];
  return { type: entity, id, version, record };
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
  const { lastVersion, rows, agencyChanged } = await getChangeSet(
    db,
    afterVersion,
  );
  return {
    cursor: prefix + lastVersion,
    changes: rows.flatMap(row => serializeChange(row, viewer.member) ?? []),
    agencyChanged,
  };
}

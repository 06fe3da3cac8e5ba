import type { SelectQueryBuilder } from 'kysely';
import type { AgencyDb } from './agencyDb';
import type { Unscoped } from './database';
import { internals } from './internals';
import { prepared } from './prepared';
import type { Schema } from './tables';
import type { ChangeRow } from './tables/journal';

/** Excludes `afterVersion` and includes `lastVersion`. */
type VersionRange = { afterVersion: number; lastVersion: number };
type QueryValues = VersionRange & { agencyId: string };

function selectRange(
  db: Unscoped,
  { agencyId, afterVersion, lastVersion }: QueryValues,
): SelectQueryBuilder<Schema, 'changes', object> {
  return db
    .selectFrom('changes')
    .where('agencyId', '=', agencyId)
    .where('version', '>', afterVersion)
    .where('version', '<=', lastVersion)
    .orderBy('version');
}

// Compiled once, because every connected phone of an agency runs both after each write.
const selectSizes = prepared((db, values: QueryValues) =>
  selectRange(db, values).select(['version', 'size']),
);
const selectTouched = prepared((db, values: QueryValues) =>
  selectRange(db, values).select(['version', 'touched']),
);

export function listChangeSizes(
  db: AgencyDb,
  range: VersionRange,
): Promise<Pick<ChangeRow, 'version' | 'size'>[]> {
  return selectSizes(db[internals].executor, {
    ...range,
    agencyId: db.agency.id,
  });
}

export function listChangedIds(
  db: AgencyDb,
  range: VersionRange,
): Promise<Pick<ChangeRow, 'version' | 'touched'>[]> {
  return selectTouched(db[internals].executor, {
    ...range,
    agencyId: db.agency.id,
  });
}

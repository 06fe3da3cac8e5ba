import type { AgencyDb } from './agencyDb';
import { decodeRow } from './encoding';
import { internals } from './internals';
import { prepared } from './prepared';
import type { Rows } from './tables';

const selectChanged = prepared(
  (
    db,
    {
      agencyId,
      jobId,
      version,
    }: { agencyId: string; jobId: string; version: number },
  ) =>
    db
      .selectFrom('applications')
      .selectAll()
      .where('agencyId', '=', agencyId)
      .where('jobId', '=', jobId)
      .where('version', '>', version),
);

/** A job's cards that were written after the agency's `version`. */
export async function listCardsChangedSince(
  db: AgencyDb,
  jobId: string,
  version: number,
): Promise<Rows['applications'][]> {
  const rows = await selectChanged(db[internals].executor, {
    agencyId: db.agency.id,
    jobId,
    version,
  });
  return rows.map(row => decodeRow('applications', row));
}

import type { AgencyDb } from '../../db/agencyDb';

/** The cards of deleted candidates and jobs count too, since restoring brings them back. */
export async function isStageInUse(
  db: AgencyDb,
  stageId: string,
): Promise<boolean> {
  const card = await db
    .selectFrom('applications')
    .select('id')
    .where('stageId', '=', stageId)
    .limit(1)
    .executeTakeFirst();
  const triggers = await db.list('triggers', { targetValue: stageId });
  return card !== undefined || triggers.length > 0;
}

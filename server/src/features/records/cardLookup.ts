import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import { notFound, recordDeleted } from '../../errors';
import { findSurviving, getRecord } from './lookup';

export async function getCardInJob(
  db: AgencyDb,
  id: string,
): Promise<{ card: Rows['applications']; job: Rows['jobs'] }> {
  const card = await findSurviving(db, 'applications', id);
  if (!card) {
    throw notFound('This candidate is no longer in this job.');
  }
  if (card.deletedAt) {
    throw recordDeleted('This candidate has been deleted.');
  }
  return { card, job: await getRecord(db, 'job', card.jobId) };
}

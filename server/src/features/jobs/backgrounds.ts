import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import { notFound } from '../../errors';
import type { Result } from '../../http/handlers';

const isKept = (row: { deletedAt: string | null }): boolean => !row.deletedAt;

/** One person deleted a moment ago is left out, so that the others can still be checked. */
export async function getBackgrounds(
  db: AgencyDb,
  candidateIds: string[],
): Promise<Result<'getBackgrounds'>> {
  const found = await db.findMany('candidates', new Set(candidateIds));
  if (found.length === 0) {
    throw notFound();
  }
  const candidates = found.filter(isKept);
  const cards: Rows['applications'][] = [];
  const submissions: Rows['submissions'][] = [];
  for (const { id } of candidates) {
    submissions.push(...(await db.list('submissions', { candidateId: id })));
    cards.push(...(await db.list('applications', { candidateId: id })));
  }
  const jobIds = new Set(cards.map(card => card.jobId));
  const jobs = (await db.findMany('jobs', jobIds)).filter(isKept);
  const keptJobIds = new Set(jobs.map(job => job.id));
  const applications = cards.filter(
    card => isKept(card) && keptJobIds.has(card.jobId),
  );
  return { candidates, applications, jobs, submissions };
}

import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import { notFound } from '../../errors';
import type { Result } from '../../http/handlers';
import { getRecord } from '../records/lookup';

const isNotDeleted = (row: { deletedAt: string | null }): boolean =>
  !row.deletedAt;

/** One person deleted a moment ago is left out, so that the others can still be checked. */
export async function getBackgrounds(
  db: AgencyDb,
  candidateIds: string[],
): Promise<Result<'getBackgrounds'>> {
  const found = await db.findMany('candidates', new Set(candidateIds));
  if (found.length === 0) {
    throw notFound();
  }
  const candidates = found.filter(isNotDeleted);
  const cards: Rows['applications'][] = [];
  const submissions: Rows['submissions'][] = [];
  for (const { id } of candidates) {
    submissions.push(...(await db.list('submissions', { candidateId: id })));
    cards.push(...(await db.list('applications', { candidateId: id })));
  }
  const jobIds = new Set(cards.map(card => card.jobId));
  const jobs = (await db.findMany('jobs', jobIds)).filter(isNotDeleted);
  const remainingJobIds = new Set(jobs.map(job => job.id));
  const applications = cards.filter(
    card => isNotDeleted(card) && remainingJobIds.has(card.jobId),
  );
  return { candidates, applications, jobs, submissions };
}

export async function listCandidateApplications(
  db: AgencyDb,
  candidateId: string,
): Promise<Result<'listCandidateApplications'>> {
  const { id } = await getRecord(db, 'candidate', candidateId);
  const cards = await db.list('applications', { candidateId: id });
  const jobs = (
    await db.findMany(
      'jobs',
      cards.map(card => card.jobId),
    )
  ).filter(isNotDeleted);
  const jobIds = new Set(jobs.map(job => job.id));
  return {
    items: cards.filter(card => jobIds.has(card.jobId)),
    jobs,
    submissions: await db.list('submissions', { candidateId: id }),
    interviews: await db.list('interviews', { candidateId: id }),
  };
}

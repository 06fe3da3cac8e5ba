import { getInterviewEnd, type PageQuery } from '@deskhand/core';
import { dayMs, timeAfter } from '../../clock';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { Rows } from '../../db/tables';
import type { Result } from '../../http/handlers';

type InterviewRow = Rows['interviews'];

/** True if the interview is not cancelled and ends after `now`. */
export function isUpcoming(
  interview: InterviewRow,
  now: Date | string,
): boolean {
  return !interview.deletedAt && getInterviewEnd(interview) > new Date(now);
}

export async function listUpcomingInterviews(
  db: AgencyDb,
  where: { jobId: string; candidateId?: string },
  now: Date | string,
): Promise<InterviewRow[]> {
  const interviews = await db.list('interviews', where);
  return interviews.filter(interview => isUpcoming(interview, now));
}

/** Starts 24 hours before `now`, to include the current day in every time zone. */
export async function listInterviews(
  db: AgencyDb,
  query: PageQuery,
  now: Date,
): Promise<Result<'listInterviews'>> {
  const baseQuery = db
    .selectFrom('interviews')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('startsAt', '>=', timeAfter(now, -dayMs));
  const page = await readPage(baseQuery, 'startsAt', 'asc', query);
  const jobIds = new Set(page.items.map(({ jobId }) => jobId));
  const jobs = (await db.findMany('jobs', jobIds)).filter(
    job => !job.deletedAt,
  );
  const items: InterviewRow[] = [];
  const applications: Rows['applications'][] = [];
  for (const interview of page.items) {
    const { jobId, candidateId } = interview;
    const [card] = await db.list('applications', { jobId, candidateId });
    if (card && !card.deletedAt && jobs.some(job => job.id === jobId)) {
      items.push(interview);
      applications.push(card);
    }
  }
  return { ...page, items, applications, jobs };
}

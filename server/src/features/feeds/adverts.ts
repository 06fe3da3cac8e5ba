import {
  advertSchema,
  hasPublicPage,
  isListed,
  jobReference,
  placeOf,
  type Advert,
  type Outlet,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { Site } from './site';

const contentSchema = advertSchema.omit({ url: true, publishedAt: true });

/** The one step from a job to its public form: the schema drops every other field. */
export function publicContentOf(
  { agency }: AgencyDb,
  job: Rows['jobs'],
): Omit<Advert, 'url' | 'publishedAt'> {
  return contentSchema.parse({
    ...job,
    ...placeOf(job, agency.country),
    clientName: job.namesClient ? job.clientName : null,
    reference: jobReference(job),
  });
}

export async function advertFor(
  site: Site,
  job: Rows['jobs'],
): Promise<Advert> {
  const publication = await site.db.find('publications', job.id);
  return {
    ...publicContentOf(site.db, job),
    url: site.urlTo('getJobPage', job.id),
    publishedAt: publication?.at ?? job.createdAt,
  };
}

export async function findAdvert(
  site: Site,
  jobId: string,
): Promise<Advert | undefined> {
  const job = await site.db.find('jobs', jobId);
  return job && hasPublicPage(job) ? advertFor(site, job) : undefined;
}

export async function listJobsIn(
  db: AgencyDb,
  outlet: Outlet,
): Promise<Rows['jobs'][]> {
  const open = await db.list('jobs', { status: 'open' });
  return open.filter(job => isListed(job, outlet));
}

/** Newest first. */
export async function listAdverts(
  site: Site,
  outlet: Outlet,
): Promise<Advert[]> {
  const adverts: Advert[] = [];
  for (const job of await listJobsIn(site.db, outlet)) {
    adverts.push(await advertFor(site, job));
  }
  return adverts.sort((a, b) => b.publishedAt.localeCompare(a.publishedAt));
}

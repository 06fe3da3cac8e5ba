import * as z from 'zod';
import { mentionsCompany } from '../clients/companyName';
import { jobSchema, type Job } from '../jobs/job';

/** All that the public may know of a job. Pages, feeds and webhooks are made from this alone. */
export const advertSchema = jobSchema
  .pick({
    id: true,
    title: true,
    location: true,
    workplace: true,
    city: true,
    region: true,
    postcode: true,
    country: true,
    employmentType: true,
    salaryMin: true,
    salaryMax: true,
    salaryPeriod: true,
    currency: true,
    description: true,
    skills: true,
  })
  .extend({
    /** Null unless the job names its client. */
    clientName: z.string().nullable(),
    reference: z.string(),
    url: z.string(),
    publishedAt: z.string(),
  });

export type Advert = z.infer<typeof advertSchema>;

export type Outlet = 'publishToWebsite' | 'postToBoards';

export function isListed(
  job: Pick<Job, 'status' | 'deletedAt' | Outlet>,
  outlet: Outlet,
): boolean {
  return job.status === 'open' && !job.deletedAt && job[outlet];
}

/** Boards link to a job's page, so it has one even if the website does not list it. */
export function hasPublicPage(job: Parameters<typeof isListed>[0]): boolean {
  return isListed(job, 'publishToWebsite') || isListed(job, 'postToBoards');
}

/** What an applicant quotes in an email's subject. */
export function jobReference({ id }: Pick<Job, 'id'>): string {
  return id.slice(0, 8).toUpperCase();
}

/** Until a job says otherwise, its city is the start of its location and its country is the agency's. */
export function placeOf(
  job: Pick<Job, 'location' | 'city' | 'country'>,
  agencyCountry: string | null,
): Pick<Job, 'city' | 'country'> {
  const [start = ''] = job.location.split(/[,(]/);
  return {
    city: job.city.trim() || start.trim(),
    country: job.country || agencyCountry,
  };
}

/** Whether a job that hides its client spells the name out all the same. */
export function givesClientAway(
  job: Pick<
    Job,
    'namesClient' | 'clientName' | 'title' | 'location' | 'description'
  >,
): boolean {
  return (
    !job.namesClient &&
    mentionsCompany(
      `${job.title} ${job.location} ${job.description}`,
      job.clientName,
    )
  );
}

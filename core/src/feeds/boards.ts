import type { Job } from '../jobs/job';
import { placeOf } from './advert';

export const jobBoards = ['indeed', 'linkedin', 'adzuna'] as const;
export type JobBoard = (typeof jobBoards)[number];

export const jobGaps = [
  'city',
  'region',
  'country',
  'description',
  'longDescription',
] as const;
export type JobGap = (typeof jobGaps)[number];

/** What each board needs to know of the agency's account with it. */
export const boardAccountFields = {
  indeed: ['boardEmail'],
  linkedin: ['boardEmail', 'linkedInCompanyId'],
  adzuna: [],
} as const satisfies Record<JobBoard, string[]>;

const longDescriptionLength = 100;

/** What a board requires and the job lacks. The job is in that board's feed regardless. */
export function gapsFor(
  board: JobBoard,
  job: Pick<Job, 'location' | 'city' | 'region' | 'country' | 'description'>,
  agencyCountry: string | null,
): JobGap[] {
  const { city, country } = placeOf(job, agencyCountry);
  const isIndeed = board === 'indeed';
  const needsRegion = isIndeed || (board === 'linkedin' && country === 'US');
  const lacks: Record<JobGap, boolean> = {
    city: !city,
    region: needsRegion && !job.region.trim(),
    country: !country,
    description: isIndeed && !job.description,
    longDescription:
      !isIndeed && job.description.length < longDescriptionLength,
  };
  return jobGaps.filter(gap => lacks[gap]);
}

import * as z from 'zod';

export const jobStatusSchema = z.enum([
  'draft',
  'open',
  'on_hold',
  'filled',
  'closed',
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;

/** No move leads back to a draft. */
export type NextStatus = Exclude<JobStatus, 'draft'>;

export const nextStatuses: Record<JobStatus, readonly NextStatus[]> = {
  draft: ['open'],
  open: ['on_hold', 'filled', 'closed'],
  on_hold: ['open', 'filled', 'closed'],
  filled: [],
  closed: ['open'],
};

/** Open or on hold: the client is still waiting for someone. */
export function isLive(status: JobStatus): boolean {
  return status === 'open' || status === 'on_hold';
}

export function takesCandidates(status: JobStatus): boolean {
  return status === 'draft' || isLive(status);
}

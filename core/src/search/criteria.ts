import * as z from 'zod';
import { candidateLimits } from '../candidates/candidate';
import { idField, line } from '../records/fields';
import type { RecordType } from '../records/record';

/** The values of `type`, and the records that each lists. */
export const SEARCH_TYPES = {
  candidates: 'candidate',
  contacts: 'contact',
  clients: 'client',
  jobs: 'job',
} as const satisfies Record<string, RecordType>;

export type SearchType = keyof typeof SEARCH_TYPES;

/** A query and its filters. `parseQuery` checks the query itself. */
export const searchCriteriaSchema = z.object({
  q: z.string().default(''),
  type: z.enum(Object.keys(SEARCH_TYPES) as SearchType[]).optional(),
  ownerId: idField().optional(),
  /** A whole tag or skill. */
  tag: line(candidateLimits.skillLength).optional(),
  /** Only the candidates in this job's pipeline. */
  jobId: idField().optional(),
});

export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

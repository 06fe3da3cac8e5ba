import * as z from 'zod';
import { listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { noteSchema } from '../notes/note';
import { dayField, idField } from '../records/fields';
import { recordTypeSchema } from '../records/record';
import { activitySchema, tallies, talliesSchema } from './activity';
import { funnelStepSchema, quietJobSchema } from './funnel';

/** A day in the agency's time zone, or an exact time. */
const rangeEnd = z.union(
  [dayField, z.iso.datetime({ offset: true })],
  'Enter a date as YYYY-MM-DD',
);

const rangeFields = { from: rangeEnd.optional(), to: rangeEnd.optional() };

export const feedFilterSchema = z.object({
  ...rangeFields,
  recruiter: idField().optional(),
  /** Lists only the entries behind this count. */
  tally: z.enum(tallies).optional(),
});

export type FeedFilter = z.infer<typeof feedFilterSchema>;

const totalsSchema = z.object({
  counts: z.array(talliesSchema.extend({ memberId: z.string() })),
  /** The counts of each day, when `from` and `to` are days at most three months apart. */
  days: z.array(talliesSchema.extend({ day: z.string() })),
});

export type ActivityTotals = z.infer<typeof totalsSchema>;

export const activityRoutes = defineRoutes({
  listActivity: {
    summary: "The team's activity, newest first, with counts per recruiter",
    method: 'GET',
    path: '/activity',
    access: 'manager',
    query: feedFilterSchema.extend(pageQueryFields),
    response: listOf(activitySchema).extend({
      ...totalsSchema.shape,
      /** For as many days just before, when `from` and `to` are days. */
      previous: totalsSchema.nullable(),
    }),
  },
  getFunnel: {
    summary:
      'How far the candidates who were added to a job in a period have come, for every job or one',
    method: 'GET',
    path: '/activity/funnel',
    access: 'manager',
    query: z.object({ ...rangeFields, jobId: idField().optional() }),
    response: z.object({ steps: z.array(funnelStepSchema) }),
  },
  listQuietJobs: {
    summary:
      'The open jobs where nothing has happened for a week: their number, and the 50 quietest',
    method: 'GET',
    path: '/activity/quiet-jobs',
    access: 'manager',
    response: z.object({ items: z.array(quietJobSchema), total: z.number() }),
  },
  getTimeline: {
    summary: 'What happened to one record, newest first',
    method: 'GET',
    path: '/timeline',
    access: 'member',
    query: z.object({
      ...pageQueryFields,
      recordType: recordTypeSchema,
      recordId: idField(),
      /** Narrows a candidate's timeline to their history in one job. */
      jobId: idField().optional(),
    }),
    response: listOf(activitySchema).extend({
      /** The notes and calls that the entries name, unless they have been deleted. */
      notes: z.array(noteSchema),
    }),
  },
});

import { z } from 'zod';
import { listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { noteSchema } from '../notes/note';
import { dayField, idField } from '../records/fields';
import { recordTypeSchema } from '../records/record';
import { activitySchema, talliesSchema } from './activity';

/** A day in the agency's time zone, or an exact time. */
const rangeEnd = z.union(
  [dayField, z.iso.datetime({ offset: true })],
  'Enter a date as YYYY-MM-DD',
);

export const activityRoutes = defineRoutes({
  listActivity: {
    summary: "The team's activity, newest first, with counts per recruiter",
    method: 'GET',
    path: '/activity',
    access: 'manager',
    query: z.object({
      ...pageQueryFields,
      recruiter: idField().optional(),
      from: rangeEnd.optional(),
      to: rangeEnd.optional(),
    }),
    response: listOf(activitySchema).extend({
      counts: z.array(talliesSchema.extend({ memberId: z.string() })),
      /** The counts of each day, when `from` and `to` are days at most three months apart. */
      days: z.array(talliesSchema.extend({ day: z.string() })),
    }),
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

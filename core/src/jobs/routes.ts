import * as z from 'zod';
import { commaSeparated, listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { idField } from '../records/fields';
import { recordRoutes } from '../records/recordRoutes';
import { jobPatchSchema, jobSchema, newJobSchema } from './job';
import { jobStatusSchema } from './status';
import { suggestionSchema } from './suggestion';

const standard = recordRoutes('job', jobSchema, newJobSchema, jobPatchSchema);
const jobScopeSchema = z.object({
  clientId: idField().optional(),
  ownerId: idField().optional(),
});

export const jobRoutes = defineRoutes({
  listJobs: {
    summary: 'Jobs, newest first. `status` may name several, with commas',
    method: 'GET',
    path: '/jobs',
    access: 'member',
    query: jobScopeSchema.extend({
      status: commaSeparated.pipe(z.array(jobStatusSchema).max(5)).optional(),
      ...pageQueryFields,
    }),
    response: listOf(jobSchema),
  },
  countJobs: {
    summary: 'How many jobs have each status',
    method: 'GET',
    path: '/job-counts',
    access: 'member',
    query: jobScopeSchema,
    response: z.partialRecord(jobStatusSchema, z.number()),
  },
  createJob: standard.create,
  getJob: standard.get,
  updateJob: standard.update,
  deleteJob: standard.delete,
  restoreJob: standard.restore,
  changeJobStatus: {
    summary: "Change a job's status",
    method: 'PATCH',
    path: '/jobs/:id/status',
    access: 'member',
    body: z.object({ status: jobStatusSchema }),
    response: standard.update.response,
  },
  suggestCandidates: {
    summary: "The candidates who best suit a job's title, skills and location",
    method: 'GET',
    path: '/jobs/:id/suggestions',
    access: 'member',
    response: z.object({
      items: z.array(suggestionSchema),
      wantedSkills: z.array(z.string()),
    }),
  },
});

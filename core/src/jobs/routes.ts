import { z } from 'zod';
import { listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { candidateSchema } from '../candidates/candidate';
import { applicationSchema } from '../pipeline/application';
import { idField } from '../records/fields';
import { recordRoutes } from '../records/recordRoutes';
import { submissionSchema } from '../shortlists/submission';
import { jobPatchSchema, jobSchema, newJobSchema } from './job';
import { jobStatusSchema } from './status';
import { suggestionSchema } from './suggestion';

/** Few enough ids to fit in an address that any proxy will pass. */
export const maxBackgrounds = 100;
export const maxCardsPerAdd = 500;

const standard = recordRoutes('job', jobSchema, newJobSchema, jobPatchSchema);
const commaSeparated = z.string().transform(text => text.split(','));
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
  addCandidates: {
    summary: 'Add several candidates to a job, except those already in it',
    method: 'POST',
    path: '/jobs/:id/candidates',
    access: 'member',
    body: z.object({
      cards: z
        .array(z.object({ id: idField().optional(), candidateId: idField() }))
        .min(1, 'Choose a candidate')
        .max(
          maxCardsPerAdd,
          `Add up to ${maxCardsPerAdd} candidates at a time`,
        ),
    }),
    response: z.object({
      applications: z.array(applicationSchema),
      job: jobSchema,
    }),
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
  getBackgrounds: {
    summary: 'Candidates with every job they are in, to check before adding',
    method: 'GET',
    path: '/candidate-backgrounds',
    access: 'member',
    query: z.object({
      candidateIds: commaSeparated.pipe(z.array(idField()).max(maxBackgrounds)),
    }),
    response: z.object({
      candidates: z.array(candidateSchema),
      applications: z.array(applicationSchema),
      jobs: z.array(jobSchema),
      submissions: z.array(submissionSchema),
    }),
  },
});

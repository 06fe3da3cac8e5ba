import * as z from 'zod';
import { commaSeparated } from '../api/lists';
import { defineRoutes } from '../api/route';
import { candidateSchema } from '../candidates/candidate';
import { interviewSchema } from '../interviews/interview';
import { jobSchema } from '../jobs/job';
import { applicationSchema } from '../pipeline/application';
import { idField } from '../records/fields';
import { submissionSchema } from '../shortlists/submission';

/** Keeps the request URL within the length that proxies accept. */
export const maxBackgrounds = 100;

/** A candidate's background is their applications, submissions and interviews across all jobs. */
export const backgroundRoutes = defineRoutes({
  listCandidateApplications: {
    summary: 'Every application of a candidate, with their jobs',
    method: 'GET',
    path: '/candidates/:id/applications',
    access: 'member',
    response: z.object({
      items: z.array(applicationSchema),
      jobs: z.array(jobSchema),
      submissions: z.array(submissionSchema),
      interviews: z.array(interviewSchema),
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

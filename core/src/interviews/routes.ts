import * as z from 'zod';
import { listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { jobSchema } from '../jobs/job';
import { applicationSchema } from '../pipeline/application';
import { overwrittenField } from '../records/record';
import {
  interviewPatchSchema,
  interviewSchema,
  newInterviewSchema,
} from './interview';

export const interviewRoutes = defineRoutes({
  listInterviews: {
    summary:
      'Interviews from 24 hours ago onwards, soonest first, with their applications and jobs',
    method: 'GET',
    path: '/interviews',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(interviewSchema).extend({
      applications: z.array(applicationSchema),
      jobs: z.array(jobSchema),
    }),
  },
  bookInterview: {
    summary: 'Book an interview, and mail each guest a calendar invitation',
    method: 'POST',
    path: '/interviews',
    access: 'member',
    body: newInterviewSchema,
    response: interviewSchema,
    status: 201,
  },
  updateInterview: {
    summary: "Change an interview, and the event in its guests' calendars",
    method: 'PATCH',
    path: '/interviews/:id',
    access: 'member',
    body: interviewPatchSchema,
    response: interviewSchema.extend(overwrittenField),
  },
  cancelInterview: {
    summary: "Cancel an interview, and the event in its guests' calendars",
    method: 'DELETE',
    path: '/interviews/:id',
    access: 'member',
    response: interviewSchema,
  },
});

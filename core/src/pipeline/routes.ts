import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { jobSchema } from '../jobs/job';
import { idField, line, orBlank } from '../records/fields';
import { overwrittenField } from '../records/record';
import { applicationSchema } from './application';

export const pipelineRoutes = defineRoutes({
  getPipeline: {
    summary: 'Every application of a job',
    method: 'GET',
    path: '/jobs/:id/pipeline',
    access: 'member',
    response: z.object({ items: z.array(applicationSchema) }),
  },
  createApplication: {
    summary: "Add a candidate to a job's first stage",
    method: 'POST',
    path: '/applications',
    access: 'member',
    body: z.object({
      id: idField().optional(),
      jobId: idField('Choose a job'),
      candidateId: idField('Choose a candidate'),
    }),
    response: applicationSchema,
    status: 201,
  },
  moveApplication: {
    summary: 'Move an application to a stage',
    method: 'POST',
    path: '/applications/:id/move',
    access: 'member',
    body: z.object({
      stageId: idField('Choose a stage'),
      moveId: idField().optional(),
      reason: orBlank(line()).optional(),
      fillJob: z.boolean().optional(),
    }),
    response: z.object({
      application: applicationSchema,
      job: jobSchema,
      fillsJob: z.boolean(),
      ...overwrittenField,
    }),
  },
});

import * as z from 'zod';
import { defineRoutes } from '../api/route';
import { jobSchema } from '../jobs/job';
import { idField, line, orBlank } from '../records/fields';
import { overwrittenField } from '../records/record';
import { applicationSchema, placementSchema } from './application';

export const maxCardsPerAdd = 500;
export const maxCardsPerMove = 2_000;

const moveIdField = { moveId: idField().optional() };

const destinationFields = {
  stageId: idField('Choose a stage'),
  reason: orBlank(line()).optional(),
  fillJob: z.boolean().optional(),
};

const movesField = z
  .array(z.object({ applicationId: idField(), ...moveIdField }))
  .min(1, 'Choose a candidate')
  .max(maxCardsPerMove, `Move up to ${maxCardsPerMove} candidates at a time`)
  .refine(
    moves =>
      new Set(moves.map(move => move.applicationId)).size === moves.length,
    'Choose each candidate once',
  );

const bulkAnswerFields = {
  applications: z.array(applicationSchema),
  job: jobSchema,
  /** The applications left alone, because they are gone or a teammate moved them later. */
  skippedIds: z.array(z.string()),
};

/** Whether an Undo stopped any trigger mail, and whether any had already gone. */
const undoneMailFields = { mailStopped: z.boolean(), mailSent: z.boolean() };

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
  removeApplication: {
    summary: 'Remove a candidate from a job',
    method: 'DELETE',
    path: '/applications/:id',
    access: 'member',
    response: z.object({
      application: applicationSchema.extend({ deletedAt: z.string() }),
      job: jobSchema,
    }),
  },
  updatePlacement: {
    summary: "Set a placed candidate's start date, pay and fee",
    method: 'PATCH',
    path: '/applications/:id/placement',
    access: 'member',
    body: placementSchema,
    response: applicationSchema.extend(overwrittenField),
  },
  moveApplication: {
    summary: 'Move an application to a stage',
    method: 'POST',
    path: '/applications/:id/move',
    access: 'member',
    body: z.object({ ...destinationFields, ...moveIdField }),
    response: z.object({
      application: applicationSchema,
      job: jobSchema,
      fillsJob: z.boolean(),
      ...overwrittenField,
    }),
  },
  undoMove: {
    summary: "Take back the caller's move, if it is the application's latest",
    method: 'POST',
    path: '/applications/:id/undo-move',
    access: 'member',
    body: z.object(moveIdField),
    response: z.object({
      application: applicationSchema,
      job: jobSchema,
      ...undoneMailFields,
    }),
  },
  moveApplications: {
    summary: "Move several of a job's applications to a stage at once",
    method: 'POST',
    path: '/jobs/:id/moves',
    access: 'member',
    body: z.object({ ...destinationFields, moves: movesField }),
    response: z.object({ ...bulkAnswerFields, fillsJob: z.boolean() }),
  },
  undoMoves: {
    summary: "Take back several of the caller's moves in a job at once",
    method: 'POST',
    path: '/jobs/:id/undo-moves',
    access: 'member',
    body: z.object({ moves: movesField }),
    response: z.object({ ...bulkAnswerFields, ...undoneMailFields }),
  },
});

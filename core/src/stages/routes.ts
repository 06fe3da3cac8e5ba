import * as z from 'zod';
import { listOf, shortListQuerySchema } from '../api/lists';
import { defineRoutes } from '../api/route';
import { newStageSchema, stagePatchSchema, stageSchema } from './stage';

/** Changing one stage can shift the others, so all of them come with it. */
const changedStageSchema = stageSchema.extend({ stages: z.array(stageSchema) });

export const stageRoutes = defineRoutes({
  listStages: {
    summary: "The agency's pipeline stages, in order",
    method: 'GET',
    path: '/stages',
    access: 'member',
    query: shortListQuerySchema,
    response: listOf(stageSchema),
  },
  createStage: {
    summary:
      'Add a stage after the last active one, or if terminal, at the end',
    method: 'POST',
    path: '/stages',
    access: 'manager',
    body: newStageSchema,
    response: changedStageSchema,
    status: 201,
  },
  updateStage: {
    summary: 'Rename a stage, move it to another place, or mark it terminal',
    method: 'PATCH',
    path: '/stages/:id',
    access: 'manager',
    body: stagePatchSchema,
    response: changedStageSchema,
  },
  deleteStage: {
    summary: 'Delete a stage that is not in use',
    method: 'DELETE',
    path: '/stages/:id',
    access: 'manager',
    response: stageSchema.extend({ deletedAt: z.string() }),
  },
});

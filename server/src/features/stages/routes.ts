import type { stageRoutes } from '@deskhand/core';
import { slicePage } from '../../db/paging';
import type { Handlers } from '../../http/handlers';
import { createStage, deleteStage, updateStage } from './editing';
import { listStages } from './service';

export const stageHandlers: Handlers<typeof stageRoutes> = {
  listStages: async ({ db, query }) => slicePage(await listStages(db), query),
  createStage: ({ write, body }) => write(tx => createStage(tx, body)),
  updateStage: ({ write, params, body }) =>
    write(tx => updateStage(tx, params.id, body)),
  deleteStage: ({ write, params }) => write(tx => deleteStage(tx, params.id)),
};

import type { pipelineRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { moveApplication } from './moves';
import { addToJob, listApplications } from './service';

export const pipelineHandlers: Handlers<typeof pipelineRoutes> = {
  getPipeline: async ({ db, params }) => ({
    items: await listApplications(db, params.id),
  }),
  createApplication: ({ write, body }) => write(tx => addToJob(tx, body)),
  moveApplication: ({ write, params, body }) =>
    write(tx => moveApplication(tx, params.id, body)),
};

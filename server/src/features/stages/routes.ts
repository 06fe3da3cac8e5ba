import type { stageRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { listStages } from './service';

export const stageHandlers: Handlers<typeof stageRoutes> = {
  listStages: async ({ db }) => ({
    items: await listStages(db),
    nextCursor: null,
  }),
};

import { listOf } from '../api/lists';
import { defineRoutes } from '../api/route';
import { stageSchema } from './stage';

export const stageRoutes = defineRoutes({
  listStages: {
    summary: "The agency's pipeline stages, in order",
    method: 'GET',
    path: '/stages',
    access: 'member',
    response: listOf(stageSchema),
  },
});

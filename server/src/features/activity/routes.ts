import type { activityRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getTimeline, listActivity } from './service';

export const activityHandlers: Handlers<typeof activityRoutes> = {
  listActivity: ({ db, query }) => listActivity(db, query),
  getTimeline: ({ db, query }) => getTimeline(db, query),
};

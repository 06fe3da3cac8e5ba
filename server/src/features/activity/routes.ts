import type { activityRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getFunnel } from './funnel';
import { listQuietJobs } from './quietJobs';
import { getTimeline, listActivity } from './service';

export const activityHandlers: Handlers<typeof activityRoutes> = {
  listActivity: ({ db, query }) => listActivity(db, query),
  getFunnel: async ({ db, query }) => ({ steps: await getFunnel(db, query) }),
  listQuietJobs: ({ db, services }) => listQuietJobs(db, services.clock.now()),
  getTimeline: ({ db, query }) => getTimeline(db, query),
};

import type { triggerRoutes } from '@deskhand/core';
import { slicePage } from '../../db/paging';
import type { Handlers } from '../../http/handlers';
import { listTriggerLog } from './log';
import {
  createTrigger,
  deleteTrigger,
  listTriggers,
  updateTrigger,
} from './service';

export const triggerHandlers: Handlers<typeof triggerRoutes> = {
  listTriggers: async ({ db, member, query, services }) => {
    const now = services.clock.now().toISOString();
    const triggerList = await listTriggers(db, member.id, now);
    return { ...triggerList, ...slicePage(triggerList.items, query) };
  },
  createTrigger: ({ write, body }) => write(tx => createTrigger(tx, body)),
  updateTrigger: ({ write, params, body }) =>
    write(tx => updateTrigger(tx, params.id, body)),
  deleteTrigger: ({ write, params }) =>
    write(tx => deleteTrigger(tx, params.id)),
  listTriggerLog: ({ db, query }) => listTriggerLog(db, query),
};

import type { triggerRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { listTriggerLog } from './log';
import {
  createTrigger,
  deleteTrigger,
  listTriggers,
  updateTrigger,
} from './service';

export const triggerHandlers: Handlers<typeof triggerRoutes> = {
  listTriggers: ({ db, member, services }) =>
    listTriggers(db, member.id, services.clock.now().toISOString()),
  createTrigger: ({ write, body }) => write(tx => createTrigger(tx, body)),
  updateTrigger: ({ write, params, body }) =>
    write(tx => updateTrigger(tx, params.id, body)),
  deleteTrigger: ({ write, params }) =>
    write(tx => deleteTrigger(tx, params.id)),
  listTriggerLog: ({ db, query }) => listTriggerLog(db, query),
};

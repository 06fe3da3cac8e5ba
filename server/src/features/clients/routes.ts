import { blankClient, type clientRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getRecord } from '../records/lookup';
import { clients } from './keeper';
import { deleteClient, restoreClient } from './service';

export const clientHandlers: Handlers<typeof clientRoutes> = {
  createClient: ({ write, body }) =>
    write(tx => clients.create(tx, { ...blankClient, ...body })),
  getClient: ({ db, params }) => getRecord(db, 'client', params.id),
  updateClient: ({ write, params, body }) =>
    write(async tx =>
      clients.edit(tx, await getRecord(tx, 'client', params.id), body),
    ),
  deleteClient: ({ write, params }) => write(tx => deleteClient(tx, params.id)),
  restoreClient: ({ write, params }) =>
    write(tx => restoreClient(tx, params.id)),
};

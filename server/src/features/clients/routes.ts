import { blankClient, type clientRoutes, type Routes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getRecord } from '../records/lookup';
import { clients } from './repository';
import {
  deleteClient,
  restoreClient,
  restoreContact,
  restoreJob,
} from './service';

/** Handled here because restoring a contact or job also restores its client. */
type RestoreRoutes = Pick<Routes, 'restoreContact' | 'restoreJob'>;

export const clientHandlers: Handlers<typeof clientRoutes & RestoreRoutes> = {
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
  restoreContact: ({ write, params }) =>
    write(tx => restoreContact(tx, params.id)),
  restoreJob: ({ write, params }) => write(tx => restoreJob(tx, params.id)),
};

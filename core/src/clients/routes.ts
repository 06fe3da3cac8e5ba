import { defineRoutes } from '../api/route';
import { recordRoutes } from '../records/recordRoutes';
import { clientPatchSchema, clientSchema, newClientSchema } from './client';

const standard = recordRoutes(
  'client',
  clientSchema,
  newClientSchema,
  clientPatchSchema,
);

export const clientRoutes = defineRoutes({
  createClient: standard.create,
  getClient: standard.get,
  updateClient: standard.update,
  deleteClient: standard.delete,
  restoreClient: standard.restore,
});

import type { templateRoutes } from '@deskhand/core';
import { slicePage } from '../../db/paging';
import type { Handlers } from '../../http/handlers';
import {
  createTemplate,
  deleteTemplate,
  getTemplate,
  listTemplates,
  updateTemplate,
} from './service';

export const templateHandlers: Handlers<typeof templateRoutes> = {
  listTemplates: async ({ db, query }) =>
    slicePage(await listTemplates(db), query),
  getTemplate: ({ db, params }) => getTemplate(db, params.id),
  createTemplate: ({ write, body }) => write(tx => createTemplate(tx, body)),
  updateTemplate: ({ write, params, body }) =>
    write(tx => updateTemplate(tx, params.id, body)),
  deleteTemplate: ({ write, params }) =>
    write(tx => deleteTemplate(tx, params.id)),
};

import * as z from 'zod';
import { listOf, nothingSchema, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { deletionSchema } from './deletion';

const exporting = {
  method: 'GET',
  access: 'manager',
  response: 'file',
} as const;
const erasing = {
  method: 'POST',
  access: 'manager',
  response: nothingSchema,
} as const;

export const deletedRoutes = defineRoutes({
  listDeleted: {
    summary: 'The records that can still be restored, latest first',
    method: 'GET',
    path: '/deleted',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(deletionSchema),
  },
  exportCandidate: {
    ...exporting,
    summary: 'All that is held on a candidate, as a ZIP',
    path: '/candidates/:id/export',
  },
  exportContact: {
    ...exporting,
    summary: 'All that is held on a contact, as a ZIP',
    path: '/contacts/:id/export',
  },
  eraseCandidate: {
    ...erasing,
    summary: 'Erase a candidate for good',
    path: '/candidates/:id/erase',
  },
  eraseContact: {
    ...erasing,
    summary: 'Erase a contact for good',
    path: '/contacts/:id/erase',
  },
});

import * as z from 'zod';
import { listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { recordRoutes } from '../records/recordRoutes';
import { contactPatchSchema, contactSchema, newContactSchema } from './contact';

const standard = recordRoutes(
  'contact',
  contactSchema,
  newContactSchema,
  contactPatchSchema,
);

export const contactRoutes = defineRoutes({
  listClientContacts: {
    summary: "A client's contacts, by first name",
    method: 'GET',
    path: '/clients/:id/contacts',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(contactSchema),
  },
  createContact: standard.create,
  getContact: standard.get,
  updateContact: standard.update,
  deleteContact: standard.delete,
  restoreContact: standard.restore,
});

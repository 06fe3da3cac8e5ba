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
  createContact: standard.create,
  getContact: standard.get,
  updateContact: standard.update,
  deleteContact: standard.delete,
  restoreContact: standard.restore,
});

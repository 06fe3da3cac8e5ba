import * as z from 'zod';
import { clientField } from '../clients/client';
import {
  clearableText,
  distinct,
  emailField,
  idField,
  line,
  orBlank,
  phoneField,
} from '../records/fields';
import {
  newRecordFields,
  ownerField,
  recordFields,
  syncedFields,
} from '../records/record';

export const contactSchema = z.object({
  ...syncedFields('contact'),
  ...recordFields,
  clientId: z.string(),
  clientName: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  position: z.string().nullable(),
});

export type Contact = z.infer<typeof contactSchema>;

/** The contacts that one mail or interview goes to. */
export const contactIdsField = z.array(idField()).max(20).overwrite(distinct);

const contactFieldsSchema = z.object({
  firstName: clearableText(line()),
  lastName: clearableText(line()),
  email: orBlank(emailField),
  phone: orBlank(phoneField),
  position: orBlank(line()),
});

export const blankContact: z.infer<typeof contactFieldsSchema> = {
  firstName: '',
  lastName: '',
  email: null,
  phone: null,
  position: null,
};

export const contactPatchSchema = contactFieldsSchema
  .extend({ clientId: clientField, ownerId: ownerField })
  .partial();

export const newContactSchema = contactPatchSchema.extend({
  ...newRecordFields,
  clientId: clientField,
  sourceEmailId: idField().optional(),
});

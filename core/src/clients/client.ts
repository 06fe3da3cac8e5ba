import * as z from 'zod';
import { idField, line, orBlank, requiredLine } from '../records/fields';
import {
  newRecordFields,
  ownerField,
  recordFields,
  syncedFields,
} from '../records/record';

export const clientSchema = z.object({
  ...syncedFields('client'),
  ...recordFields,
  name: z.string(),
  website: z.string().nullable(),
  industry: z.string().nullable(),
});

export type Client = z.infer<typeof clientSchema>;

export const clientField = idField('Choose a client');

export const clientHasJobs = "Close or move this client's jobs first.";

export const blankClient: Pick<Client, 'website' | 'industry'> = {
  website: null,
  industry: null,
};

const name = requiredLine('Name required');

export const clientPatchSchema = z
  .object({
    name,
    website: orBlank(line(500)),
    industry: orBlank(line()),
    ownerId: ownerField,
  })
  .partial();

export const newClientSchema = clientPatchSchema.extend({
  ...newRecordFields,
  name,
});

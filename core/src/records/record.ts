import * as z from 'zod';
import { idField } from './fields';

export const recordTypes = ['candidate', 'contact', 'client', 'job'] as const;
export const recordTypeSchema = z.enum(recordTypes);
export type RecordType = z.infer<typeof recordTypeSchema>;

export const daysToRestore = 30;

/** What everything in the change feed carries. `entity` lets a phone file it from any answer. */
export function syncedFields<const Name extends string>(
  entity: Name,
): {
  entity: z.ZodDefault<z.ZodLiteral<Name>>;
  id: z.ZodString;
  agencyId: z.ZodString;
  version: z.ZodNumber;
} {
  return {
    entity: z.literal(entity).default(entity as z.util.NoUndefined<Name>),
    id: z.string(),
    agencyId: z.string(),
    version: z.number(),
  };
}

/** What candidates, contacts, clients and jobs share. */
export const recordFields = {
  ownerId: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  deletedAt: z.string().nullable(),
};

export const ownerField = idField('Choose an owner');

export const newRecordFields = {
  id: idField().optional(),
  ownerId: ownerField.optional(),
};

/** The fields of an edit that lost to a teammate's later one. */
export const overwrittenField = { overwritten: z.array(z.string()) };

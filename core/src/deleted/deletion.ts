import * as z from 'zod';
import { recordTypeSchema } from '../records/record';

/** A line of Recently deleted. */
export const deletionSchema = z.object({
  recordType: recordTypeSchema,
  recordId: z.string(),
  name: z.string(),
  deletedAt: z.string(),
  deletedBy: z.string().nullable(),
  daysLeft: z.number(),
  /** The deleted client that a contact or job belongs to, which comes back with it. */
  deletedClientName: z.string().nullable(),
});

export type Deletion = z.infer<typeof deletionSchema>;

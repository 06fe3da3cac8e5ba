import * as z from 'zod';
import { agencySchema } from '../accounts/agency';
import { defineRoutes } from '../api/route';
import { entitySchemas, type EntityName } from './entities';

type EntitySchema = (typeof entitySchemas)[EntityName];

const changeSchema = z.object({
  type: z.string(),
  id: z.string(),
  version: z.number(),
  /** As it is now, or null once deleted. */
  record: z
    .discriminatedUnion(
      'entity',
      Object.values(entitySchemas) as [EntitySchema, ...EntitySchema[]],
    )
    .nullable(),
});

export type Change = z.infer<typeof changeSchema>;

export const syncRoutes = defineRoutes({
  getChanges: {
    summary:
      'What changed since a cursor, waiting up to 10 s for something new',
    method: 'GET',
    path: '/changes',
    access: 'member',
    query: z.object({ since: z.string().max(200).optional() }),
    response: z.object({
      cursor: z.string(),
      changes: z.array(changeSchema),
      /** Present when the agency's own settings have changed. */
      agency: agencySchema.optional(),
    }),
  },
});

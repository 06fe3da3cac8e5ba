import { z } from 'zod';
import { syncedFields } from '../records/record';

export const stageSchema = z.object({
  ...syncedFields('stage'),
  name: z.string(),
  order: z.number(),
  isTerminal: z.boolean(),
  /** What the stage means, whatever it is called. */
  kind: z.enum(['active', 'placed', 'rejected']),
});

export type Stage = z.infer<typeof stageSchema>;

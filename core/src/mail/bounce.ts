import * as z from 'zod';
import { syncedFields } from '../records/record';

/** The flag on an address that mail could not be delivered to. */
export const bounceSchema = z.object({
  ...syncedFields('bounce'),
  address: z.string(),
  reason: z.string(),
});
export type Bounce = z.infer<typeof bounceSchema>;

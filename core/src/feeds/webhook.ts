import * as z from 'zod';
import { webAddressField } from './feedSettings';

export const webhookSchema = z.object({
  id: z.string(),
  agencyId: z.string(),
  url: z.string(),
  secret: z.string(),
  enabled: z.boolean(),
  lastTriedAt: z.string().nullable(),
  /** Why the last try failed, if it did. */
  failure: z.string().nullable(),
  createdAt: z.string(),
});

export type Webhook = z.infer<typeof webhookSchema>;

export const newWebhookSchema = z.object({ url: webAddressField });

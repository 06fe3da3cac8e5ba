import * as z from 'zod';
import { syncedFields } from '../records/record';

/** One trigger going off for one candidate. Its email, if it has one, shares its id. */
export const firingSchema = z.object({
  ...syncedFields('firing'),
  memberId: z.string(),
  applicationId: z.string().nullable(),
  outcome: z.enum(['queued', 'paused', 'skipped', 'cancelled']),
  createdAt: z.string(),
});
export type Firing = z.infer<typeof firingSchema>;

export const triggerLogEntrySchema = z.object({
  id: z.string(),
  memberId: z.string(),
  createdAt: z.string(),
  status: z.enum(['held', 'paused', 'sent', 'failed', 'skipped', 'cancelled']),
  reason: z.string().nullable(),
  templateName: z.string(),
  candidateId: z.string(),
  candidateName: z.string().nullable(),
  jobTitle: z.string().nullable(),
  threadId: z.string().nullable(),
});
export type TriggerLogEntry = z.infer<typeof triggerLogEntrySchema>;

import * as z from 'zod';
import { emailField, paragraphs, requiredLine } from '../records/fields';
import { syncedFields } from '../records/record';

export const roleSchema = z.enum(['manager', 'recruiter']);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  ...syncedFields('member'),
  authUserId: z.string().nullable(),
  /** Empty until an invited member joins. */
  name: z.string(),
  email: z.string(),
  /** Ends every mail that they send. */
  signature: z.string(),
  role: roleSchema,
  status: z.enum(['invited', 'active', 'removed']),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: z.string().nullable(),
});

export type Member = z.infer<typeof memberSchema>;

export const memberNameField = requiredLine('Your name is required');

export const accountEmailSchema = z.object({ email: emailField.toLowerCase() });

export const joinAgencySchema = z.object({
  memberName: memberNameField,
  inviteCode: requiredLine('Invite code required'),
});

export const profilePatchSchema = z
  .object({ name: memberNameField, signature: paragraphs(2_000) })
  .partial();

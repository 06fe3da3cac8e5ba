import { z } from 'zod';
import { listOf, nothingSchema, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { requiredLine } from '../records/fields';
import { agencySchema, newAgencySchema } from './agency';
import {
  accountEmailSchema,
  joinAgencySchema,
  memberSchema,
  roleSchema,
} from './member';

export const signInCodeLength = 6;

const membershipSchema = z.object({
  member: memberSchema,
  agency: agencySchema,
});
export type Membership = z.infer<typeof membershipSchema>;

const accountSchema = z.object({
  member: memberSchema.nullable(),
  agency: agencySchema.nullable(),
});

export const authRoutes = defineRoutes({
  health: {
    summary: 'Check that the server answers',
    method: 'GET',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  requestCode: {
    summary: 'Send a sign-in code',
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    body: accountEmailSchema,
    response: z.object({ delivery: z.enum(['email', 'terminal']) }),
    status: 202,
  },
  createSession: {
    summary: 'Exchange a sign-in code for a session token',
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    body: accountEmailSchema.extend({
      code: requiredLine('Enter the code from the email'),
    }),
    response: accountSchema.extend({ token: z.string() }),
  },
  endSession: {
    summary: 'Sign out',
    method: 'DELETE',
    path: '/auth/session',
    access: 'signedIn',
    response: nothingSchema,
  },
  getMe: {
    summary: "The caller's membership and agency",
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    response: accountSchema,
  },
});

export const agencyRoutes = defineRoutes({
  createAgency: {
    summary: 'Create an agency, with the caller as its manager',
    method: 'POST',
    path: '/agencies',
    access: 'signedIn',
    body: newAgencySchema,
    response: membershipSchema,
    status: 201,
  },
  joinAgency: {
    summary: 'Join an agency with an invite code',
    method: 'POST',
    path: '/agencies/join',
    access: 'signedIn',
    body: joinAgencySchema,
    response: membershipSchema,
  },
});

export const memberRoutes = defineRoutes({
  listMembers: {
    summary: 'The team, past members included',
    method: 'GET',
    path: '/members',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(memberSchema),
  },
  inviteMember: {
    summary: 'Invite a recruiter, or give an invitee a new code',
    method: 'POST',
    path: '/members',
    access: 'manager',
    body: accountEmailSchema,
    response: memberSchema,
    status: 201,
  },
  changeRole: {
    summary: "Change a member's role",
    method: 'PATCH',
    path: '/members/:id',
    access: 'manager',
    body: z.object({ role: roleSchema }),
    response: memberSchema,
  },
  removeMember: {
    summary: 'Remove a member or revoke an invite',
    method: 'DELETE',
    path: '/members/:id',
    access: 'manager',
    response: memberSchema,
  },
});

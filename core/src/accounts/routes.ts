import * as z from 'zod';
import { listOf, nothingSchema, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { idField, line, requiredLine } from '../records/fields';
import {
  agencyPatchSchema,
  agencySchema,
  firstSteps,
  newAgencySchema,
} from './agency';
import {
  accountEmailSchema,
  joinAgencySchema,
  memberSchema,
  profilePatchSchema,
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

const deviceSchema = z.object({
  device: z.string().nullable(),
  current: z.boolean(),
  createdAt: z.string(),
  /** To the hour. */
  lastSeenAt: z.string(),
});

const choicesSchema = z.array(
  z.object({
    value: z.string(),
    label: z.string(),
    detail: z.string().optional(),
  }),
);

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
      /** What the list of signed-in devices calls this one. */
      device: line().optional(),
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
  listSessions: {
    summary: "The caller's signed-in devices, this one first",
    method: 'GET',
    path: '/auth/sessions',
    access: 'signedIn',
    response: z.object({ items: z.array(deviceSchema) }),
  },
  endOtherSessions: {
    summary: "Sign out the caller's other devices",
    method: 'DELETE',
    path: '/auth/other-sessions',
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
  updateAgency: {
    summary: "Change the agency's name, country, time zone or currency",
    method: 'PATCH',
    path: '/agency',
    access: 'manager',
    body: agencyPatchSchema,
    response: membershipSchema,
  },
  getAgencyChoices: {
    summary: 'The countries, time zones and currencies to choose from',
    method: 'GET',
    path: '/agency/choices',
    access: 'member',
    response: z.object({
      country: choicesSchema,
      timeZone: choicesSchema,
      currency: choicesSchema,
    }),
  },
  getFirstSteps: {
    summary: "Which of a new agency's first steps are done",
    method: 'GET',
    path: '/agency/first-steps',
    access: 'manager',
    response: z.record(z.enum(firstSteps), z.boolean()),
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
  updateProfile: {
    summary: "Change the caller's name or mail signature",
    method: 'PATCH',
    path: '/me',
    access: 'member',
    body: profilePatchSchema,
    response: memberSchema,
  },
  inviteMember: {
    summary:
      'Invite a recruiter, or give an invitee a new code. It is mailed only with `sendEmail`',
    method: 'POST',
    path: '/members',
    access: 'manager',
    body: accountEmailSchema.extend({ sendEmail: z.boolean().optional() }),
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
});

const heirField = idField('Choose a teammate').optional();

export const leavingRoutes = defineRoutes({
  removeMember: {
    summary:
      'Revoke an invite, or remove a member and hand their work to `handOverTo` or else the caller',
    method: 'DELETE',
    path: '/members/:id',
    access: 'manager',
    query: z.object({ handOverTo: heirField }),
    response: memberSchema,
  },
  deleteAccount: {
    summary:
      "Delete the caller's account. An agency's only member deletes the agency too, by giving its name",
    method: 'POST',
    path: '/me/delete',
    access: 'signedIn',
    body: z.object({ handOverTo: heirField, agencyName: line().optional() }),
    response: nothingSchema,
  },
});

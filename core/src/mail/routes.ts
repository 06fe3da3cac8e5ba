import * as z from 'zod';
import {
  listOf,
  nothingSchema,
  pageQueryFields,
  shortListQuerySchema,
} from '../api/lists';
import { defineRoutes } from '../api/route';
import { candidateSchema } from '../candidates/candidate';
import { contactSchema } from '../contacts/contact';
import { emailSchema, fullEmailSchema } from '../inbox/email';
import { threadSchema } from '../inbox/thread';
import { emailField } from '../records/fields';
import { bounceSchema } from './bounce';
import { newEmailSchema } from './outgoing';
import {
  newTemplateSchema,
  templateFieldsSchema,
  templateSchema,
} from './template';

export const templateRoutes = defineRoutes({
  listTemplates: {
    summary: "All of the agency's email templates, by name",
    method: 'GET',
    path: '/templates',
    access: 'member',
    query: shortListQuerySchema,
    response: listOf(templateSchema),
  },
  getTemplate: {
    summary: 'One email template',
    method: 'GET',
    path: '/templates/:id',
    access: 'member',
    response: templateSchema,
  },
  createTemplate: {
    summary: 'Add an email template; an unknown placeholder is refused',
    method: 'POST',
    path: '/templates',
    access: 'manager',
    body: newTemplateSchema,
    response: templateSchema,
    status: 201,
  },
  updateTemplate: {
    summary: 'Change an email template',
    method: 'PATCH',
    path: '/templates/:id',
    access: 'manager',
    body: templateFieldsSchema.partial(),
    response: templateSchema,
  },
  deleteTemplate: {
    summary: 'Delete an email template',
    method: 'DELETE',
    path: '/templates/:id',
    access: 'manager',
    response: nothingSchema,
  },
});

/** The whole message, and beside it what a phone keeps of it. */
export const outgoingEmailSchema = fullEmailSchema.extend({
  kept: z.object({ email: emailSchema, thread: threadSchema }),
});

export const outgoingRoutes = defineRoutes({
  sendEmail: {
    summary: "Put a message in the outbox, over the caller's signature",
    method: 'POST',
    path: '/emails',
    access: 'member',
    body: newEmailSchema,
    response: outgoingEmailSchema,
    status: 201,
  },
  retryEmail: {
    summary:
      'Send a failed message to those who lack it; any other is left as it is',
    method: 'POST',
    path: '/emails/:id/retry',
    access: 'member',
    response: outgoingEmailSchema,
  },
  discardEmail: {
    summary:
      'Give up on an unsent message; one that somebody may have stays in its thread',
    method: 'DELETE',
    path: '/outbox/:id',
    access: 'member',
    response: nothingSchema,
  },
  listOutbox: {
    summary: 'The messages that are queued or have failed, latest first',
    method: 'GET',
    path: '/outbox',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(emailSchema).extend({ threads: z.array(threadSchema) }),
  },
  lookUpAddress: {
    summary: 'Who has an email address, and whether mail to it has bounced',
    method: 'GET',
    path: '/addresses',
    access: 'member',
    query: z.object({ email: emailField.toLowerCase() }),
    response: z.object({
      candidates: z.array(candidateSchema),
      contacts: z.array(contactSchema),
      bounce: bounceSchema.nullable(),
    }),
  },
  clearBounce: {
    summary: 'Take the flag off an address that bounced',
    method: 'DELETE',
    path: '/bounces/:id',
    access: 'member',
    response: nothingSchema,
  },
});

export const mailRoutes = { ...templateRoutes, ...outgoingRoutes };

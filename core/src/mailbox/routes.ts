import * as z from 'zod';
import { defineRoutes } from '../api/route';
import { mailboxSchema, mailboxSetupSchema, olderDaysField } from './mailbox';

const managing = {
  access: 'manager',
  response: z.object({ mailbox: mailboxSchema.nullable() }),
} as const;

export const mailboxRoutes = defineRoutes({
  getMailbox: {
    access: 'member',
    summary: "The agency's connected mailbox and its health",
    method: 'GET',
    path: '/mailbox',
    response: managing.response.extend({
      /** Whether mail from outside can reach the inbound address. */
      canForward: z.boolean(),
    }),
  },
  connectMailbox: {
    ...managing,
    summary:
      'Connect a mailbox by IMAP, or change it; another server or user needs the password again',
    method: 'PUT',
    path: '/mailbox',
    body: mailboxSetupSchema,
  },
  checkMailbox: {
    ...managing,
    summary: 'Sign in to the mailbox now; `status` tells how it went',
    method: 'POST',
    path: '/mailbox/check',
  },
  fetchOlderMail: {
    ...managing,
    summary: "Also bring in the mailbox's mail of the last so many days",
    method: 'POST',
    path: '/mailbox/older',
    body: z.object({ olderDays: olderDaysField }),
  },
  dismissOversizedMail: {
    ...managing,
    summary: 'Stop listing the messages that were too large to bring in',
    method: 'DELETE',
    path: '/mailbox/oversized',
  },
  disconnectMailbox: {
    ...managing,
    summary: 'Forget the mailbox and its password; mail brought in stays',
    method: 'DELETE',
    path: '/mailbox',
  },
});

import * as z from 'zod';
import { fileRefSchema } from '../records/fileRef';
import { syncedFields } from '../records/record';

export const personTypeSchema = z.enum(['candidate', 'contact']);
export type PersonType = z.infer<typeof personTypeSchema>;

const automaticKindSchema = z.enum(['auto_reply', 'bounce', 'delay', 'notice']);
export type AutomaticKind = z.infer<typeof automaticKindSchema>;

export const emailSchema = z.object({
  ...syncedFields('email'),
  threadId: z.string(),
  direction: z.enum(['in', 'out']),
  status: z.enum(['queued', 'sent', 'failed', 'received']),
  /** Why an outgoing message did not arrive, or is still waiting. */
  failure: z.string().nullable(),
  /** Set when, for all that, `some` recipients have it, or it is `unknown` whether they do. */
  reached: z.enum(['some', 'unknown']).nullable(),
  /** The member who wrote an outgoing message. */
  authorId: z.string().nullable(),
  /** Addresses are bare and in lower case. Empty if the message names no sender. */
  from: z.string(),
  fromName: z.string(),
  replyTo: z.string().nullable(),
  to: z.array(z.string()),
  cc: z.array(z.string()),
  subject: z.string(),
  bodyText: z.string(),
  /** Set on the copy that a phone keeps, when `bodyText` holds only the start. */
  shortened: z.boolean().optional(),
  attachmentIds: z.array(z.string()),
  /** True for an outgoing message that carries an interview's calendar event. */
  hasInvitation: z.boolean(),
  /** Unless this is `fully`, the original message is the last attachment. */
  decoded: z.enum(['fully', 'partly', 'not']),
  automatic: z.boolean(),
  automaticKind: automaticKindSchema.nullable(),
  /** The main one of its links. The thread lists them all. */
  linkedRecordType: personTypeSchema.nullable(),
  linkedRecordId: z.string().nullable(),
  /** The Message-ID, with its angle brackets. */
  providerId: z.string().nullable(),
  createdAt: z.string(),
  /** Orders the messages of a thread. */
  position: z.number(),
});

export type EmailMessage = z.infer<typeof emailSchema>;

/** With all of its text, and so too large to be an entity. */
export const fullEmailSchema = emailSchema
  .omit({ entity: true, shortened: true })
  .extend({ attachments: z.array(fileRefSchema) });

const keptTextLength = 3_000;

/** What the change feed carries of a message, and a phone keeps. */
export function shortenEmail<Email extends { bodyText: string }>(
  email: Email,
): Email & { shortened: boolean } {
  return {
    ...email,
    bodyText: email.bodyText.slice(0, keptTextLength),
    shortened: email.bodyText.length > keptTextLength,
  };
}

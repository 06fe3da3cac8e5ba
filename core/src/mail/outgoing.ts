import * as z from 'zod';
import { personTypeSchema } from '../inbox/email';
import {
  distinct,
  emailField,
  idField,
  line,
  paragraphs,
} from '../records/fields';
import { findBraces } from './placeholders';

export const mailLimits = {
  recipients: 50,
  subjectLength: 500,
  bodyLength: 100_000,
  attachments: 50,
  attachmentBytes: 25 * 1024 * 1024,
};

export const attachmentsTooLarge = 'Attachments can be at most 25 MB in all.';

export function isEmailAddress(text: string): boolean {
  return emailField.safeParse(text).data === text;
}

/** Mail programs copy a recipient as "Name <address>". */
function bareAddress(text: string): string {
  const typed = text.slice(0, 500).replace(/\s+/g, ' ').trim().toLowerCase();
  return /^[^<>@]*<([^<>]+)>$/.exec(typed)?.[1] ?? typed;
}

const addressList = z
  .array(z.string().overwrite(bareAddress))
  .max(mailLimits.recipients)
  .superRefine((addresses, context) => {
    const wrong = addresses.find(text => text && !isEmailAddress(text));
    if (wrong) {
      context.addIssue(`“${wrong}” isn't a valid email address`);
    }
  })
  .overwrite(distinct);

/** A list, or one address by itself. */
const recipientsField = z.preprocess(
  (given: string | string[] | undefined) => [given ?? []].flat(),
  addressList,
);

export function forbidPlaceholders(text: z.ZodString): z.ZodString {
  return text.refine(written => !findBraces(written), {
    error: ({ input }) => `Fill in or remove ${findBraces(String(input))}`,
  });
}

export const newEmailSchema = z
  .object({
    id: idField().optional(),
    to: recipientsField
      .refine(to => to.length > 0, 'Add a recipient')
      .prefault([]),
    cc: recipientsField.prefault([]),
    subject: forbidPlaceholders(line(mailLimits.subjectLength)).default(''),
    bodyText: forbidPlaceholders(paragraphs(mailLimits.bodyLength)).default(''),
    attachmentIds: z
      .array(idField())
      .max(mailLimits.attachments)
      .overwrite(distinct)
      .default([]),
    /** Answers the thread's latest message. A new thread takes its first message's id. */
    threadId: idField().nullish(),
    /** Answers this message in its thread, and quotes it. */
    replyToId: idField().nullish(),
    /** Passes this message's text on. */
    forwardId: idField().nullish(),
    /** Settles whose record shows it when two people share an address. */
    about: z
      .object({ recordType: personTypeSchema, recordId: idField() })
      .optional(),
  })
  .refine(
    mail => mail.bodyText || mail.forwardId || mail.attachmentIds.length > 0,
    { path: ['bodyText'], error: 'Write a message' },
  );

/** A failed message that is edited and sent again already has it. */
export function withSignature(text: string, signature: string): string {
  return text.includes(`\n\n${signature}\n\n`) ||
    text.endsWith(`\n\n${signature}`)
    ? text
    : [text, signature].filter(Boolean).join('\n\n');
}

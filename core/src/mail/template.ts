import * as z from 'zod';
import { idField, paragraphs, requiredLine } from '../records/fields';
import { syncedFields } from '../records/record';
import {
  fillPlaceholders,
  findUnknownPlaceholder,
  placeholdersIn,
  type MailSubjects,
  type Placeholder,
} from './placeholders';

export const templateSchema = z.object({
  ...syncedFields('template'),
  name: z.string(),
  subject: z.string(),
  body: z.string(),
});
export type Template = z.infer<typeof templateSchema>;

type Wording = Pick<Template, 'subject' | 'body'>;

function withKnownPlaceholders(text: z.ZodString): z.ZodString {
  return text.refine(written => !findUnknownPlaceholder(written), {
    error: ({ input }) =>
      `${findUnknownPlaceholder(String(input))} isn't a placeholder`,
  });
}

export const templateFieldsSchema = z.object({
  name: requiredLine('Name required'),
  subject: withKnownPlaceholders(requiredLine('Subject required')),
  body: withKnownPlaceholders(paragraphs(10_000).min(1, 'Write the message')),
});

export const newTemplateSchema = templateFieldsSchema.extend({
  id: idField().optional(),
});

/** The result is fit to send only when nothing is `missing`. */
export function renderTemplate(
  template: Wording,
  subjects: MailSubjects,
): Wording & { missing: Placeholder[] } {
  const subject = fillPlaceholders(template.subject, subjects);
  const body = fillPlaceholders(template.body, subjects);
  return { subject, body, missing: placeholdersIn(`${subject}\n${body}`) };
}

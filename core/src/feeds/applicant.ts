import * as z from 'zod';
import {
  emailField,
  line,
  orBlank,
  paragraphs,
  phoneField,
  requiredLine,
} from '../records/fields';

export const maxApplicantMessageLength = 5_000;

/** What a visitor types beside their resume. */
export const applicantSchema = z.object({
  firstName: requiredLine('Enter your first name'),
  lastName: line().default(''),
  email: emailField,
  phone: orBlank(phoneField).default(null),
  message: paragraphs(maxApplicantMessageLength).default(''),
  consent: z
    .stringbool('Tick the box to apply')
    .pipe(z.literal(true, 'Tick the box to apply')),
});

export type Applicant = z.infer<typeof applicantSchema>;

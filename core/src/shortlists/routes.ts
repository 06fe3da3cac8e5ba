import * as z from 'zod';
import { defineRoutes } from '../api/route';
import { contactIdsField, contactSchema } from '../contacts/contact';
import { interviewSchema } from '../interviews/interview';
import { mailLimits, forbidPlaceholders } from '../mail/outgoing';
import { outgoingEmailSchema } from '../mail/routes';
import { idField, paragraphs, requiredLine } from '../records/fields';
import { submissionSchema } from './submission';

export const maxShortlistSize = 20;

const shortlistEntrySchema = z.object({
  applicationId: idField(),
  /** The sender's comment, added to the candidate's summary. */
  remark: forbidPlaceholders(paragraphs(2_000)).default(''),
  /** Attaches their current resume, if they have one. */
  attachResume: z.boolean().default(false),
});

export const newShortlistSchema = z.object({
  /** The mail's id. */
  id: idField().optional(),
  contactIds: contactIdsField.min(1, 'Choose a contact'),
  subject: forbidPlaceholders(
    requiredLine('Subject required', mailLimits.subjectLength),
  ),
  bodyText: forbidPlaceholders(paragraphs(10_000)).default(''),
  cards: z
    .array(shortlistEntrySchema)
    .min(1, 'Choose a candidate')
    .max(
      maxShortlistSize,
      `Send up to ${maxShortlistSize} candidates at a time`,
    ),
});

export const shortlistRoutes = defineRoutes({
  sendShortlist: {
    summary:
      "Mail summaries of a job's candidates, without contact details, to its client",
    method: 'POST',
    path: '/jobs/:id/shortlists',
    access: 'member',
    body: newShortlistSchema,
    response: z.object({
      email: outgoingEmailSchema,
      submissions: z.array(submissionSchema),
    }),
    status: 201,
  },
  getClientActivity: {
    summary:
      "List a job's submissions, its upcoming interviews and its client's contacts",
    method: 'GET',
    path: '/jobs/:id/client-activity',
    access: 'member',
    response: z.object({
      submissions: z.array(submissionSchema),
      interviews: z.array(interviewSchema),
      contacts: z.array(contactSchema),
    }),
  },
});

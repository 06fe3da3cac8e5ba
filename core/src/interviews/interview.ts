import * as z from 'zod';
import { contactIdsField } from '../contacts/contact';
import { forbidPlaceholders } from '../mail/outgoing';
import { idField, line, paragraphs } from '../records/fields';
import { syncedFields } from '../records/record';

/** Its id is the UID of its calendar event. */
export const interviewSchema = z.object({
  ...syncedFields('interview'),
  jobId: z.string(),
  candidateId: z.string(),
  /** The member whose Today list shows the interview. */
  ownerId: z.string(),
  startsAt: z.string(),
  durationMinutes: z.number(),
  /** An address or a link. */
  location: z.string(),
  /** Included in every guest's invitation. */
  message: z.string(),
  invitesCandidate: z.boolean(),
  invitesOwner: z.boolean(),
  contactIds: z.array(z.string()),
  /** When it was cancelled. */
  deletedAt: z.string().nullable(),
});

export type Interview = z.infer<typeof interviewSchema>;

const interviewFieldsSchema = z.object({
  // Normalized to UTC, so that timestamps sort lexicographically.
  startsAt: z.iso
    .datetime({ offset: true, error: 'Choose a date and time' })
    .regex(/^2/, 'Choose a date and time')
    .transform(time => new Date(time).toISOString()),
  durationMinutes: z
    .number()
    .int()
    .min(5)
    .max(24 * 60),
  location: forbidPlaceholders(line(1_000)),
  message: forbidPlaceholders(paragraphs(5_000)),
  invitesCandidate: z.boolean(),
  invitesOwner: z.boolean(),
  contactIds: contactIdsField,
});

export const interviewPatchSchema = interviewFieldsSchema.partial();

export const newInterviewSchema = interviewPatchSchema.extend({
  id: idField().optional(),
  applicationId: idField('Choose a candidate'),
  startsAt: interviewFieldsSchema.shape.startsAt,
});

/** Default values for a new interview's optional fields. */
export const blankInterview: Omit<
  z.infer<typeof interviewFieldsSchema>,
  'startsAt'
> = {
  durationMinutes: 60,
  location: '',
  message: '',
  invitesCandidate: false,
  invitesOwner: false,
  contactIds: [],
};

export function getInterviewEnd({
  startsAt,
  durationMinutes,
}: Pick<Interview, 'startsAt' | 'durationMinutes'>): Date {
  return new Date(Date.parse(startsAt) + durationMinutes * 60_000);
}

import * as z from 'zod';
import { candidateSchema } from '../candidates/candidate';
import { jobStatusSchema } from '../jobs/status';
import { dayField, line, orBlank } from '../records/fields';
import { syncedFields } from '../records/record';

/** What a card shows of its candidate. */
export const cardCandidateSchema = candidateSchema.pick({
  id: true,
  firstName: true,
  lastName: true,
  email: true,
  phone: true,
  title: true,
  location: true,
  doNotContact: true,
  noteCount: true,
});

export type CardCandidate = z.infer<typeof cardCandidateSchema>;

export const applicationSchema = z.object({
  ...syncedFields('application'),
  jobId: z.string(),
  candidateId: z.string(),
  stageId: z.string(),
  movedAt: z.string(),
  movedBy: z.string().nullable(),
  /** The move that brought the card to its stage; null while it is where it was added. */
  moveId: z.string().nullable(),
  reason: z.string().nullable(),
  /** Where undoing that move would put the card, so a phone can show it before the server answers. */
  previous: z
    .object({
      stageId: z.string(),
      movedAt: z.string(),
      /** Set when the move filled the job. */
      jobStatus: jobStatusSchema.optional(),
    })
    .nullable(),
  startDate: z.string().nullable(),
  /** Decimal amounts, such as "12.50", in the job's currency. Pay is for its salary period. */
  pay: z.string().nullable(),
  fee: z.string().nullable(),
  candidate: cardCandidateSchema,
});

export type Application = z.infer<typeof applicationSchema>;

// Grouping marks go and a decimal comma becomes a point, so "45,000" and "12,50" both read as meant.
const amount = orBlank(
  line(20)
    .overwrite(text =>
      text.replace(/[ ,.](?=\d{3}(\D|$))/g, '').replace(',', '.'),
    )
    .regex(/^\d{1,12}(\.\d{1,2})?$/, 'Enter an amount, such as 45000 or 12.50'),
);

export const placementSchema = z
  .object({ startDate: orBlank(dayField), pay: amount, fee: amount })
  .partial();

/** What a card holds when its candidate has just been added to the job. */
export const blankApplication = {
  moveId: null,
  reason: null,
  previous: null,
  startDate: null,
  pay: null,
  fee: null,
} satisfies Partial<Application>;

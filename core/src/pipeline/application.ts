import { z } from 'zod';
import { candidateSchema } from '../candidates/candidate';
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
  candidate: cardCandidateSchema,
});

export type Application = z.infer<typeof applicationSchema>;

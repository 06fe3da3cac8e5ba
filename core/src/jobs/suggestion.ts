import * as z from 'zod';
import { candidateSchema } from '../candidates/candidate';

/** A candidate who suits a job, and why. */
export const suggestionSchema = z.object({
  candidate: candidateSchema,
  title: z.enum(['same', 'similar']).nullable(),
  sameLocation: z.boolean(),
  /** The wanted skills that their profile has. */
  skills: z.array(z.string()),
  /** The wanted skills that only their resume has. */
  resumeSkills: z.array(z.string()),
});

export type Suggestion = z.infer<typeof suggestionSchema>;
